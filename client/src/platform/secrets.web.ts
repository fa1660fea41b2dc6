import type { SecretStorage } from "./secrets";
import { storage } from "./storage";

/** A browser has no keychain. The server's content policy keeps foreign scripts away from this. */
export const secrets: SecretStorage = storage;
