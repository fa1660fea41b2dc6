import { isContent } from "@maritime/domain/records/content";
import type { Content } from "@maritime/domain/records/wire";
import type { KeyValueStorage } from "@/platform/keyValueStorage";
import type { Row, RowName } from "./row";

/** Turns a stored row of one format into the next. */
export type RowUpgrade = (stored: Content, name: RowName) => Content;

/**
 * The step from format 1 to 2 comes first. Each row names its own format and is upgraded as it is
 * read, so a start that is cut short leaves nothing half migrated.
 */
export const ROW_UPGRADES: readonly RowUpgrade[] = [];

const FORMAT_KEY = "format";

export class NewerFormatError extends Error {
  constructor() {
    super(
      "This device's records were saved by a newer version of the app. Update it to open them.",
    );
  }
}

const isBase = (base: unknown) => base === null || typeof base === "string";
const hasValue = (part: Content) => part.value === null || isContent(part.value);
const isEdit = (part: Content) => hasValue(part) && isBase(part.base);
const isNullOr = (part: unknown, isWhole: (part: Content) => boolean) =>
  part === null || (isContent(part) && isWhole(part));

/** Checked by hand: a schema library would add seconds to a phone's start at 20,000 rows. */
function isWholeRow({ server, draft, sent, problem, line }: Content): boolean {
  return (
    isNullOr(server, (copy) => hasValue(copy) && typeof copy.version === "string") &&
    isNullOr(draft, (edit) => isEdit(edit) && typeof edit.queue === "number") &&
    isNullOr(sent, (edit) => isEdit(edit) && draft !== null) &&
    isNullOr(problem, (refusal) => typeof refusal.message === "string") &&
    Array.isArray(line)
  );
}

export function parseJson(text: string | null): unknown {
  try {
    return text === null ? null : JSON.parse(text);
  } catch {
    return null;
  }
}

export class RowFormat {
  readonly current: number;

  constructor(private readonly upgrades: readonly RowUpgrade[] = ROW_UPGRADES) {
    this.current = upgrades.length + 1;
  }

  /** Marks the storage before any row of this format is written, so that older builds keep out. */
  async claim(storage: KeyValueStorage): Promise<void> {
    const stored = Number(await storage.get(FORMAT_KEY));
    if (stored > this.current) throw new NewerFormatError();
    // A full disk must not keep the member from reading. Each row names its format anyway.
    if (stored !== this.current) await storage.set(FORMAT_KEY, `${this.current}`).catch(() => {});
  }

  encode({ kind, id, ...stored }: Row): string {
    return JSON.stringify({ ...stored, format: this.current });
  }

  /** Null if the text is not a row. */
  decode({ kind, id }: RowName, text: string): Row | null {
    const parsed = parseJson(text);
    if (!isContent(parsed) || typeof parsed.format !== "number" || parsed.format < 1) return null;
    if (parsed.format > this.current) throw new NewerFormatError();
    const stored = this.upgrades
      .slice(parsed.format - 1)
      .reduce((row, upgrade) => upgrade(row, { kind, id }), parsed);
    return isWholeRow(stored) ? (Object.assign(stored, { kind, id }) as unknown as Row) : null;
  }
}
