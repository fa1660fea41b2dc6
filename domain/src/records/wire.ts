/** What device and server agree on when they sync private records. */

/** A record's own fields, known to this build or not. */
export type Content = Record<string, unknown>;

/** A record as REST carries it. A deleted one is `{ id, version, deleted: true }`. */
export interface FlatRecord extends Content {
  id: string;
  version: string;
}

export interface RecordChange {
  collection: string;
  id: string;
  version: string;
  /** Null when the record was deleted. */
  value: Content | null;
}

/** The answer of `GET /api/changes`. */
export interface ChangesPage {
  changes: RecordChange[];
  /** The `after` of the next call. */
  cursor: string | null;
  /** How many changes follow this page. */
  remaining: number;
}

/** Names the newest version that the caller holds, so that the server notices its own restore. */
export const KNOWN_VERSION_HEADER = "known-version";

/** The socket event that tells a member's devices of a write. It carries the new version. */
export const RECORDS_CHANGED = "records:changed";

export const CONFLICT = "CONFLICT";
export const RESTORED = "RESTORED";

export const MAX_PAGE_CHANGES = 500;
export const MAX_RECORD_BYTES = 1024 * 1024;

/** A version is the owner's counter and a random suffix: `42-9f3c01ab77d2`. */
export const VERSION_PATTERN = /^\d{1,15}-[0-9a-f]{1,32}$/;

export function counterOf(version: string | null): number {
  return version === null ? 0 : Number.parseInt(version, 10);
}

const DERIVED_FIELDS = ["version", "deleted", "ownerId", "userId", "laytimeIds", "sortOrder"];

/** A record without the fields that the server adds. */
export function contentOf(record: Content): Content {
  const content = { ...record };
  for (const field of DERIVED_FIELDS) delete content[field];
  return content;
}
