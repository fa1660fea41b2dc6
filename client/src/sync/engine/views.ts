import { type Collection, COLLECTIONS, type RecordOf } from "@maritime/domain/records/collections";
import { isSameJson } from "@maritime/domain/records/content";
import { type Content, counterOf } from "@maritime/domain/records/wire";
import { type Row, shownValue } from "./row";
import type { RowIndex } from "./rowIndex";

interface Entry<Item> {
  id: string;
  source: Content;
  /** Undefined when this build's schema refuses it. */
  item: Item | undefined;
  recency: number;
}

/** Drafts are newer than anything that the server holds. Device time orders nothing. */
function recencyOf({ draft, server }: Row): number {
  return draft ? 2 ** 52 + draft.queue : counterOf(server?.version ?? null);
}

function mergeByRecency<Item>(a: Entry<Item>[], b: Entry<Item>[]): Entry<Item>[] {
  const merged: Entry<Item>[] = [];
  let at = 0;
  for (const entry of a) {
    for (let next = b[at]; next && next.recency > entry.recency; next = b[++at]) merged.push(next);
    merged.push(entry);
  }
  return merged.concat(b.slice(at));
}

/** One collection, parsed on first use. An unchanged record stays the same object. */
class CollectionView<Item> {
  private readonly entries = new Map<string, Entry<Item>>();
  private ordered: Entry<Item>[] = [];
  private items: readonly Item[] = [];
  private readonly stale: Set<string>;

  constructor(
    private readonly kind: Collection,
    private readonly index: RowIndex,
  ) {
    this.stale = new Set(index.ofKind(kind).map(({ id }) => id));
  }

  touch(id: string): void {
    this.stale.add(id);
  }

  one(id: string): Item | undefined {
    return this.entry(id)?.item;
  }

  list(): readonly Item[] {
    if (this.stale.size === 0) return this.items;
    const fresh = Array.from(this.stale).flatMap((id) => this.entry(id) ?? []);
    this.ordered = mergeByRecency(
      this.ordered.filter(({ id }) => !this.stale.has(id)),
      fresh.sort((a, b) => b.recency - a.recency),
    );
    this.stale.clear();
    const items = this.ordered.map(({ item }) => item).filter((item) => item !== undefined);
    const isSame =
      items.length === this.items.length && items.every((item, at) => item === this.items[at]);
    return isSame ? this.items : (this.items = items);
  }

  unreadableCount(): number {
    return -this.list().length + this.ordered.length;
  }

  private entry(id: string): Entry<Item> | undefined {
    const row = this.index.get({ kind: this.kind, id });
    const source = shownValue(row);
    if (!row || !source) return void this.entries.delete(id);
    const known = this.entries.get(id);
    const item =
      known && isSameJson(known.source, source)
        ? known.item
        : (COLLECTIONS[this.kind].schema.safeParse(source).data as Item | undefined);
    const entry = { id, source, item, recency: recencyOf(row) };
    this.entries.set(id, entry);
    return entry;
  }
}

/** The records as screens read them: parsed with defaults, most recently changed first. */
export class RecordViews {
  private readonly views = new Map<string, CollectionView<unknown>>();

  constructor(private readonly index: RowIndex) {
    index.subscribe((changed) => {
      for (const { kind, id } of changed) this.views.get(kind)?.touch(id);
    });
  }

  of<Name extends Collection>(collection: Name): CollectionView<RecordOf<Name>> {
    const view = this.views.get(collection) ?? new CollectionView(collection, this.index);
    this.views.set(collection, view);
    return view as CollectionView<RecordOf<Name>>;
  }
}
