import type { ReadToken } from "../accounts/authenticate";
import type { Database } from "../database/tables";
import type { Settings } from "../settings";
import { hashToken, openKeys } from "./keys";
import type { Provider } from "./provider";
import { createTokenReader } from "./tokens";

/** All that a process holds in memory about sign-in. */
export interface SignInService {
  readToken: ReadToken;
  /** better-auth is loaded at the first sign-in or refresh, which keeps the start quick. */
  provider(): Promise<Provider>;
  /** A hash that cannot be reversed by trying every input, without the install's secret. */
  disguise(text: string): string;
  /** After a restore, whose backup may have come from an install with other keys. */
  reload(): Promise<void>;
}

export async function openSignIn(db: Database, settings: Settings): Promise<SignInService> {
  let keys = await openKeys(db);
  let read = createTokenReader(keys);
  let provider: Promise<Provider> | undefined;

  return {
    readToken: (token) => read(token),
    disguise: (text) => hashToken(keys.secret + text),
    provider: () =>
      (provider ??= import("./provider")
        .then(({ createProvider }) => createProvider(db, settings, keys))
        .catch((error: unknown) => {
          provider = undefined;
          throw error;
        })),
    async reload() {
      keys = await openKeys(db);
      read = createTokenReader(keys);
      provider = undefined;
    },
  };
}
