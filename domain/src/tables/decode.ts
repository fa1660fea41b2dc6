import { SAVE_AS_CSV, TableError } from "./error";

// Node, browsers and Expo all have it, but the language's own types do not.
declare const TextDecoder: new (
  label: string,
  options: { fatal: boolean },
) => { decode(bytes: Uint8Array): string };

/** A file's text. Only UTF-8 is read, because a guess at another encoding can garble a name. */
export function decodeText(bytes: Uint8Array): string {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new TableError(
      "NOT_UTF8",
      `This file is not UTF-8 text: it may be a workbook, or a CSV in an older encoding. ${SAVE_AS_CSV}`,
    );
  }
}
