import type { Migration } from "kysely";
import { accountsMigration } from "../accounts/tables";
import { boardMigration } from "../requests/tables";
import { recordsMigration } from "../records/tables";
import { signInMigration } from "../sign-in/tables";
import { coreMigration } from "./core-tables";
import { portsMigration } from "../ports/tables";

/** Raised by each release that adds a migration. An older build refuses a newer database. */
export const STORED_FORMAT = 1;

/** They run in the order of their names. One that has been released is never changed. */
export const MIGRATIONS: Record<string, Migration> = {
  "001-core": coreMigration,
  "002-accounts": accountsMigration,
  "003-sign-in": signInMigration,

  // Private records: 010
  "010-records": recordsMigration,

  // The board: 020
  "020-board": boardMigration,

  // Ports: 030
  "030-ports": portsMigration,
};
