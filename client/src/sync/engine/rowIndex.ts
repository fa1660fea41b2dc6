import { isEmptyRow, nameOf, type Row, type RowName } from "./row";

export type RowListener = (changed: readonly RowName[]) => void;

/** The stored rows, in memory. No step of a save here depends on how many there are. */
export class RowIndex {
  private readonly kinds = new Map<string, Map<string, Row>>();
  private readonly outbox = new Map<string, Row>();
  private readonly listeners = new Set<RowListener>();
  private lastQueue = 0;
  private problems = 0;

  get({ kind, id }: RowName): Row | undefined {
    return this.kinds.get(kind)?.get(id);
  }

  ofKind(kind: string): Row[] {
    return Array.from(this.kinds.get(kind)?.values() ?? []);
  }

  all(): Row[] {
    return Array.from(this.kinds.keys()).flatMap((kind) => this.ofKind(kind));
  }

  /** The rows that have a draft, in no order. */
  drafts(): Row[] {
    return Array.from(this.outbox.values());
  }

  get draftCount(): number {
    return this.outbox.size;
  }

  get problemCount(): number {
    return this.problems;
  }

  nextQueue(): number {
    return ++this.lastQueue;
  }

  subscribe(listener: RowListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  put(rows: readonly Row[]): void {
    for (const row of rows) {
      const ofKind = this.kinds.get(row.kind) ?? new Map<string, Row>();
      this.kinds.set(row.kind, ofKind);
      const before = ofKind.get(row.id);
      this.problems += (row.problem ? 1 : 0) - (before?.problem ? 1 : 0);
      if (isEmptyRow(row)) ofKind.delete(row.id);
      else ofKind.set(row.id, row);
      if (row.draft) this.outbox.set(nameOf(row), row);
      else if (before?.draft) this.outbox.delete(nameOf(row));
      this.lastQueue = Math.max(this.lastQueue, row.draft?.queue ?? 0);
    }
    for (const listener of this.listeners) listener(rows);
  }
}

export function byQueue(a: Row, b: Row): number {
  return (a.draft?.queue ?? 0) - (b.draft?.queue ?? 0);
}
