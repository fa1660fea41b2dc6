import { type Directory, directoryOf } from "@maritime/domain/ports/directory";
import type { Database } from "../database/tables";
import { latestCursor, readImportedPorts } from "./store";

let kept: { cursor: string; directory: Directory } | undefined;

/** Every port. It is rebuilt only after an import, which another process may have made. */
export async function readDirectory(db: Database): Promise<Directory> {
  const cursor = await latestCursor(db);
  if (kept?.cursor !== cursor) {
    const directory = directoryOf(await readImportedPorts(db));
    kept = { cursor, directory };
  }
  return kept.directory;
}
