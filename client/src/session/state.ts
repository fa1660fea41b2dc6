import type { Profile } from "@maritime/domain/accounts/profile";

/**
 * - `needsProfile`: signed in for the first time, and not yet asked for a name.
 * - `refused`: the server refused the sign-in. The token is gone and the account's work is kept.
 * - `offline`: refused, and the member chose "Continue offline".
 */
export type SessionStatus =
  "loading" | "signedOut" | "needsProfile" | "signedIn" | "refused" | "offline";

export interface AccountRef {
  serverUrl: string;
  accountId: string;
}

/** What a device remembers, besides the tokens. */
export interface StoredSession {
  serverUrl: string;
  accountId: string | null;
  email: string | null;
  profile: Profile | null;
  continuedOffline: boolean;
}

export interface SessionState extends StoredSession {
  status: SessionStatus;
  hasToken: boolean;
  /** The server's last word on the account, while it is worth saying. */
  notice: "deleted" | "suspended" | null;
}

export const NO_ACCOUNT = { accountId: null, email: null, profile: null, continuedOffline: false };

/** No clock has a say in this: only the server's refusal takes a token away. */
export function statusOf(stored: StoredSession, hasToken: boolean): SessionStatus {
  if (!stored.accountId) return "signedOut";
  if (hasToken) return stored.profile ? "signedIn" : "needsProfile";
  if (!stored.profile) return "signedOut";
  return stored.continuedOffline ? "offline" : "refused";
}

export function isSameAccount(
  account: AccountRef,
  other: Pick<StoredSession, "serverUrl" | "accountId">,
): boolean {
  return account.serverUrl === other.serverUrl && account.accountId === other.accountId;
}

/** A call was not sent, because the account that it belongs to holds no token on this device. */
export class NotSignedInError extends Error {
  constructor() {
    super("Sign in again to reach the server.");
  }
}
