import type { Kysely } from "kysely";

/**
 * Every table. A feature adds its own beside its migration, with
 * `declare module "../database/tables" { interface Tables { … } }`.
 *
 * Columns are text, integer, bigint or double precision, which both databases read alike:
 * JSON is text, a flag is 0 or 1, and a time is ISO text or bigint milliseconds.
 */
export interface Tables {
  /** Facts about the install as a whole, such as its stored format. */
  install: { name: string; value: string };
}

/** The database or one of its transactions. */
export type Database = Kysely<Tables>;
