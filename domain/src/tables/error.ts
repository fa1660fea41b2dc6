export type TableErrorCode =
  | "NOT_UTF8"
  | "NOT_TEXT"
  | "EMPTY"
  | "TOO_LARGE"
  | "TOO_MANY_ROWS"
  | "TOO_MANY_COLUMNS"
  | "BAD_QUOTES"
  | "BAD_LAYOUT";

/** A file that cannot be read as a table. The message gives the cause and the cure. */
export class TableError extends Error {
  constructor(
    readonly code: TableErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export const SAVE_AS_CSV = "In your spreadsheet, choose Save As and the type “CSV UTF-8”.";
