import { serverAddress } from "@maritime/domain/accounts/serverAddress";
import { canChooseServer } from "@/platform/defaultServer";

/** A phone's release build takes only https. A browser is held to it by the server. */
export const allowedServer = serverAddress(__DEV__ || !canChooseServer);
