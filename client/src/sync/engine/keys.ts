import type { AccountRef } from "@/session/state";

export interface AccountKeys {
  /** Starts every key below but `owner`. */
  all: string;
  /** Followed by `<kind>/<id>`. */
  rows: string;
  /** Unreadable rows, kept as they were found. */
  aside: string;
  cache: string;
  marks: string;
  /** Holds the account's e-mail address, for as long as the device holds rows of it. */
  owner: string;
}

/** Followed by an account's id. */
export function ownersPrefix(serverUrl: string): string {
  return `owner/${encodeURIComponent(serverUrl)}/`;
}

export function accountKeys({ serverUrl, accountId }: AccountRef): AccountKeys {
  const all = `account/${encodeURIComponent(serverUrl)}/${accountId}/`;
  return {
    all,
    rows: `${all}row/`,
    aside: `${all}aside/`,
    cache: `${all}cache/`,
    marks: `${all}marks`,
    owner: ownersPrefix(serverUrl) + accountId,
  };
}

export function rowNameIn(keys: AccountKeys, key: string): { kind: string; id: string } {
  const [kind = "", id = ""] = key.slice(keys.rows.length).split("/");
  return { kind, id };
}
