import { storage } from "@/platform/storage";
import { tabs } from "@/platform/tabs";
import { api, session } from "@/session/session";
import { DeviceSync } from "./device";
import { SYSTEM_TIMING } from "@/sync/engine/backoff";

/** The app's one sync, on the device's own storage, clock and session. */
export const deviceSync = new DeviceSync({
  session,
  http: api,
  storage,
  tabs,
  timing: SYSTEM_TIMING,
});
