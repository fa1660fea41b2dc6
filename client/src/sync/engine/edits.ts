import { type Collection, COLLECTIONS } from "@maritime/domain/records/collections";
import { isSameJson } from "@maritime/domain/records/content";
import { type Content, contentOf, MAX_RECORD_BYTES } from "@maritime/domain/records/wire";
import { messageSchema } from "@maritime/domain/requests/message";
import { requestSchema } from "@maritime/domain/requests/request";
import { type BoardKind, isBoardKind, type Row, type RowName, shownBase, shownValue } from "./row";
import { NewerFormatError } from "./rowFormat";
import { byQueue } from "./rowIndex";
import type { RowChange, RowStore } from "./rowStore";
import { discarded, edited, rebased, retried } from "./transitions";

/** The version that a form opened with. It survives JSON, so a form's draft can keep it. */
export interface EditBase {
  version: string | null;
}

export interface Save {
  value: unknown;
  base: EditBase;
}

/** Its message is written for the member. */
class EditError extends Error {}

const BOARD_SCHEMAS = { requests: requestSchema, messages: messageSchema };
const CHANGED_MEANWHILE = "It has just been changed in another tab. Look at it again.";
const MAY_HAVE_LANDED = "It is already on its way, so it can no longer be changed.";

function utf8Length(text: string): number {
  return encodeURIComponent(text).replace(/%[0-9A-F]{2}/g, "_").length;
}

/** The value as it will read back from storage. */
function checked(kind: Collection | BoardKind, value: unknown): Content & { id: string } {
  const schema = isBoardKind(kind) ? BOARD_SCHEMAS[kind] : COLLECTIONS[kind].schema;
  const { data, error } = schema.safeParse(value);
  if (!data) throw new EditError(error?.issues[0]?.message);
  const text = JSON.stringify(contentOf(data));
  if (text.length * 3 > MAX_RECORD_BYTES && utf8Length(text) > MAX_RECORD_BYTES) {
    throw new EditError("This record is larger than the limit of 1 MB.");
  }
  return JSON.parse(text) as Content & { id: string };
}

/** All that a member does to rows. Each resolves once the device has stored it. */
export class Edits {
  constructor(
    private readonly store: RowStore,
    private readonly loaded: () => Promise<void>,
    private readonly afterEach: () => void,
  ) {}

  async save(kind: Collection | "requests", saves: readonly Save[]): Promise<EditBase[]> {
    const changes = saves.map(({ value, base }) => {
      const content = checked(kind, value);
      return { kind, id: content.id, apply: (row: Row) => this.edit(row, content, base) };
    });
    return (await this.apply(changes)).map((row) => ({ version: shownBase(row) }));
  }

  async remove(kind: Collection, id: string, base: EditBase): Promise<void> {
    await this.apply([{ kind, id, apply: (row) => this.edit(row, null, base) }]);
  }

  /** Queues a message, or changes one that `isQueued` and has not been attempted. */
  async saveMessage(message: unknown, isQueued: boolean): Promise<void> {
    const value = checked("messages", message);
    const apply = (row: Row) => {
      if (row.sent || (isQueued && !row.draft)) throw new EditError(MAY_HAVE_LANDED);
      return edited(row, { value, base: null }, row.draft?.queue ?? this.store.index.nextQueue());
    };
    await this.apply([{ kind: "messages", id: value.id, apply }]);
  }

  /** Withdraws the draft that the member was shown, or takes the other side of its conflict. */
  async discard({ kind, id, draft: shown }: Pick<Row, "kind" | "id" | "draft">): Promise<void> {
    const apply = (row: Row) => {
      if (row.sent || !row.draft) throw new EditError(MAY_HAVE_LANDED);
      if (!isSameJson(row.draft.value, shown?.value)) throw new EditError(CHANGED_MEANWHILE);
      return discarded(row);
    };
    await this.apply([{ kind, id, apply }]);
  }

  async retry({ kind, id }: RowName): Promise<void> {
    await this.apply([{ kind, id, apply: retried }]);
  }

  /** Settles a conflict in favour of the draft, over the version that the member was shown. */
  async keepMine({ kind, id }: RowName, shownVersion: string): Promise<void> {
    const apply = (row: Row) => (row.problem ? rebased(row, shownVersion) : row);
    await this.apply([{ kind, id, apply }]);
  }

  /** Keeps the draft as a record of its own. The copy is stored first, so a crash loses neither. */
  async keepBoth(shown: Row, copy: Content): Promise<void> {
    await this.save(shown.kind as Collection, [{ value: copy, base: { version: null } }]);
    await this.discard(shown);
  }

  /** Takes over another account's rows as new drafts. One that this account holds too is flagged. */
  async adopt(rows: readonly Row[]): Promise<void> {
    const changes = [...rows].sort(byQueue).flatMap((from) => {
      const value = shownValue(from);
      const apply = (row: Row) => (row.draft ? row : this.edit(row, value, { version: null }));
      return value ? [{ kind: from.kind, id: from.id, apply }] : [];
    });
    await this.apply(changes);
  }

  private edit(row: Row, value: Content | null, base: EditBase): Row {
    return edited(row, { value, base: base.version }, this.store.index.nextQueue());
  }

  private async apply(changes: RowChange[]): Promise<Row[]> {
    try {
      await this.loaded();
      return await this.store.locked((writer) => writer.change(changes));
    } catch (cause) {
      if (cause instanceof EditError || cause instanceof NewerFormatError) throw cause;
      const message = "This device could not store it. Free some space, then try again.";
      throw new Error(message, { cause });
    } finally {
      this.afterEach();
    }
  }
}
