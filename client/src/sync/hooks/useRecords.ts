import type { Collection, RecordOf } from "@maritime/domain/records/collections";
import { useSyncExternalStore } from "react";
import { deviceSync } from "@/sync/deviceSync";
import type { EditBase } from "@/sync/engine/edits";
import { shownBase } from "@/sync/engine/row";

export type { EditBase };

type MaybeId = string | null | undefined;

const NONE: readonly never[] = [];

/** Most recently changed first. The array and each record stay the same object until they change. */
export function readRecords<Name extends Collection>(collection: Name): readonly RecordOf<Name>[] {
  return deviceSync.engine?.views.of(collection).list() ?? NONE;
}

export function readRecord<Name extends Collection>(
  collection: Name,
  id: MaybeId,
): RecordOf<Name> | undefined {
  return id ? deviceSync.engine?.views.of(collection).one(id) : undefined;
}

export function useRecords<Name extends Collection>(collection: Name): readonly RecordOf<Name>[] {
  return useSyncExternalStore(deviceSync.subscribe, () => readRecords(collection));
}

export function useRecord<Name extends Collection>(
  collection: Name,
  id: MaybeId,
): RecordOf<Name> | undefined {
  return useSyncExternalStore(deviceSync.subscribe, () => readRecord(collection, id));
}

/** Take it with the record when a form opens, and hand it to `saveRecord`. */
export function editBaseOf(collection: Collection, id: string): EditBase {
  return { version: shownBase(deviceSync.engine?.index.get({ kind: collection, id })) };
}

/**
 * Resolves once the device has stored it, with the base for the form's next save.
 * Without a base it replaces whatever the device shows at this moment.
 */
export async function saveRecord<Name extends Collection>(
  collection: Name,
  value: RecordOf<Name>,
  base: EditBase = editBaseOf(collection, value.id),
): Promise<EditBase> {
  const [next = base] = await deviceSync.requireEngine().edits.save(collection, [{ value, base }]);
  return next;
}

/** Many records in one write. None is stored unless all are valid. */
export async function saveRecords<Name extends Collection>(
  collection: Name,
  values: readonly RecordOf<Name>[],
): Promise<void> {
  const saves = values.map((value) => ({ value, base: editBaseOf(collection, value.id) }));
  await deviceSync.requireEngine().edits.save(collection, saves);
}

/** A vessel is only marked as deleted, so that saved work still opens and she can be restored. */
export async function deleteRecord(collection: Collection, id: string): Promise<void> {
  const vessel = collection === "vessels" && readRecord(collection, id);
  if (vessel) await saveRecord("vessels", { ...vessel, deletedAt: new Date().toISOString() });
  else await deviceSync.requireEngine().edits.remove(collection, id, editBaseOf(collection, id));
}
