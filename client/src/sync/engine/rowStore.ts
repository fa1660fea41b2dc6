import { isContent } from "@maritime/domain/records/content";
import { counterOf } from "@maritime/domain/records/wire";
import type { KeyValueStorage, StorageEntry } from "@/platform/keyValueStorage";
import type { TabLink } from "@/platform/tabLink";
import { type AccountKeys, rowNameIn } from "./keys";
import { emptyRow, isBoardKind, isEmptyRow, nameOf, type Row, type RowName } from "./row";
import { parseJson, type RowFormat } from "./rowFormat";
import { RowIndex } from "./rowIndex";

export interface RowChange extends RowName {
  apply(row: Row): Row;
}

export interface Marks {
  /** How far the changes have been pulled. */
  cursor: string | null;
  /** No row holds a newer version than this. */
  newest: string | null;
}

/** What may be done while holding the account's storage lock. */
export interface Writer {
  change(changes: readonly RowChange[]): Promise<Row[]>;
  readMarks(): Promise<Marks>;
  writeMarks(marks: Marks): Promise<void>;
  reload(): Promise<void>;
  /** Sets aside the unreadable rows that a full disk left in place. */
  retrySetAside(): Promise<void>;
}

const reread = (name: RowName): RowChange => ({ ...name, apply: (row) => row });
const textOrNull = (value: unknown) => (typeof value === "string" ? value : null);

/**
 * One account's rows. Every change reads the stored row under a lock that all tabs share, and
 * shows in `index` only after it is written.
 */
export class RowStore {
  readonly index = new RowIndex();
  private closed = false;
  private unreadable: RowName[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly tabs: TabLink,
    private readonly keys: AccountKeys,
    private readonly format: RowFormat,
    private readonly onSetAside: () => void,
  ) {}

  async load(): Promise<void> {
    await this.format.claim(this.storage);
    await this.locked((writer) => writer.reload());
  }

  /** Nothing is written after this, so an answer that comes after a sign-out goes nowhere. */
  close(): void {
    this.closed = true;
  }

  locked<Result>(task: (writer: Writer) => Promise<Result>): Promise<Result> {
    return this.tabs.exclusive(this.keys.all, async () => {
      if (this.closed) throw new Error("This account is no longer open on this device.");
      return task(this.writer);
    });
  }

  async change({ kind, id }: RowName, apply: RowChange["apply"]): Promise<Row> {
    const [row] = await this.locked((writer) => writer.change([{ kind, id, apply }]));
    return row ?? emptyRow({ kind, id });
  }

  /** Follows what other tabs write. */
  followTabs(afterEach: (rows: Row[]) => void): () => void {
    return this.tabs.listen(this.keys.rows, (names) => {
      this.locked((writer) => writer.change((names as RowName[]).map(reread))).then(
        afterEach,
        () => {},
      );
    });
  }

  /** The versions that the server issued for private rows, oldest first. */
  heldVersions(): string[] {
    return this.index
      .all()
      .flatMap(({ kind, server }) => (server && !isBoardKind(kind) ? [server.version] : []))
      .sort((a, b) => counterOf(a) - counterOf(b));
  }

  private readonly writer: Writer = {
    change: async (changes) => {
      const texts = await this.storage.getMany(changes.map((name) => this.keyOf(name)));
      const before: Row[] = [];
      for (const [at, name] of changes.entries()) {
        const text = texts[at] ?? null;
        const row = text === null ? emptyRow(name) : this.format.decode(name, text);
        before.push(row ?? (await this.setAside(name, text ?? "")));
      }
      const after = before.map((row, at) => changes[at]?.apply(row) ?? row);
      await this.write(after.filter((row, at) => row !== before[at]));
      this.index.put(after);
      return after;
    },

    readMarks: async () => {
      const marks = parseJson(await this.storage.get(this.keys.marks));
      return isContent(marks)
        ? { cursor: textOrNull(marks.cursor), newest: textOrNull(marks.newest) }
        : { cursor: null, newest: this.heldVersions().at(-1) ?? null };
    },

    writeMarks: (marks) => this.storage.set(this.keys.marks, JSON.stringify(marks)),

    reload: async () => {
      const found: Row[] = [];
      this.unreadable = [];
      for (const [key, text] of await this.storage.entries(this.keys.rows)) {
        const name = rowNameIn(this.keys, key);
        const row = this.format.decode(name, text);
        if (row) found.push(row);
        else this.unreadable.push(name);
      }
      this.index.put([...this.index.all().map(emptyRow), ...found]);
      // A full disk must not keep the member from the other rows.
      await this.writer.retrySetAside().catch(() => {});
    },

    retrySetAside: async () => {
      if (this.unreadable.length > 0) await this.writer.change(this.unreadable.map(reread));
      this.unreadable = [];
    },
  };

  private keyOf(name: RowName): string {
    return this.keys.rows + nameOf(name);
  }

  private async write(rows: Row[]): Promise<void> {
    if (rows.length === 0) return;
    const kept = rows.filter((row) => !isEmptyRow(row));
    const entries = kept.map((row): StorageEntry => [this.keyOf(row), this.format.encode(row)]);
    const gone = rows.filter(isEmptyRow).map((row) => this.keyOf(row));
    // Told first, in case this tab closes just after the write. The others read under the lock.
    const names = rows.map(({ kind, id }) => ({ kind, id }));
    this.tabs.tell(this.keys.rows, names);
    try {
      if (entries.length > 0) await this.storage.setMany(entries);
      if (gone.length > 0) await this.storage.removeMany(gone);
    } catch (error) {
      await this.showWhatWasWritten(names).catch(() => {});
      throw error;
    }
  }

  /** A batch that fails may be written in part. */
  private async showWhatWasWritten(names: RowName[]): Promise<void> {
    const texts = await this.storage.getMany(names.map((name) => this.keyOf(name)));
    this.index.put(
      names.map((name, at) => this.format.decode(name, texts[at] ?? "") ?? emptyRow(name)),
    );
  }

  /** Keeps the text under a key of its own, and has the server's copy pulled again. */
  private async setAside(name: RowName, text: string): Promise<Row> {
    const prefix = `${this.keys.aside}${nameOf(name)}/`;
    const earlier = await this.storage.entries(prefix);
    if (!earlier.some(([, kept]) => kept === text)) {
      await this.storage.set(prefix + earlier.length, text);
    }
    const marks = parseJson(await this.storage.get(this.keys.marks));
    if (isContent(marks)) {
      await this.writer.writeMarks({ cursor: null, newest: textOrNull(marks.newest) });
    }
    await this.storage.remove(this.keyOf(name));
    this.onSetAside();
    return emptyRow(name);
  }
}
