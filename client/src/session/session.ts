import axios from "axios";
import { decode } from "base-64";
import { defaultServerUrl } from "@/platform/defaultServer";
import { secrets } from "@/platform/secrets";
import { storage } from "@/platform/storage";
import { tabs } from "@/platform/tabs";
import { createSession } from "./createSession";

// jwt-decode needs it, and not every JavaScript engine on a phone has it.
globalThis.atob ??= decode;

/** The one axios instance. It adds the server, /api and the token: `api.get("/ports")`. */
export const api = axios.create({ timeout: 30_000 });

export const session = createSession({
  http: api,
  clock: () => Date.now(),
  storage,
  secrets,
  tabs,
  defaultServerUrl,
});
