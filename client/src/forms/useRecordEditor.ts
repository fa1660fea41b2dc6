import { COLLECTIONS, type Collection, type RecordOf } from "@maritime/domain/records/collections";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import type * as z from "zod";
import { newId } from "@/platform/ids";
import { deleteRecord, editBaseOf, saveRecord, useRecord } from "@/sync/hooks/useRecords";
import { attempt, confirm } from "@/ui/dialog";
import { toast } from "@/ui/Toast";
import type { Typed } from "./typed";
import { useEditor, type Editor } from "./useEditor";

interface Options<Name extends Collection> {
  /** The record to edit. Nothing, or "new", starts a fresh one. */
  id?: string;
  /** A fresh record's starting values. Its id is made here. */
  blank: () => Partial<Typed<RecordOf<Name>>>;
  /** A stricter schema than the collection's, such as one that needs a name. */
  schema?: z.ZodType<RecordOf<Name>, FieldValues>;
  /** Adds what is derived on saving, such as a frozen result. */
  beforeSave?: (value: RecordOf<Name>) => RecordOf<Name>;
  onSaved?: (value: RecordOf<Name>) => void;
  /** Keeps this form's unsaved typing apart from that of the collection's usual form. */
  draftKey?: string;
}

export interface RecordEditor<Name extends Collection> extends Editor<RecordOf<Name>> {
  /** The stored record; none until a fresh one is saved. */
  record: RecordOf<Name> | undefined;
  /** An id was given, but the device has no such record. */
  missing: boolean;
  /** The record is gone, and the form still holds changes to it. */
  orphaned: boolean;
  /** Confirms by name, deletes, and says whether it did. */
  remove: (name: string, message?: string) => Promise<boolean>;
}

/** An editor over one private record, saved on the device first. */
export function useRecordEditor<Name extends Collection>(
  collection: Name,
  options: Options<Name>,
): RecordEditor<Name> {
  type Value = RecordOf<Name>;
  const givenId = options.id === "new" ? undefined : options.id;
  const [fresh] = useState(() => ({ ...options.blank(), id: newId() }));
  const [savedId, setSavedId] = useState<string>();
  const id = givenId ?? savedId;
  const record = useRecord(collection, id ?? fresh.id);
  const [lastSeen, setLastSeen] = useState(record);
  if (record && record !== lastSeen) setLastSeen(record);

  const editor = useEditor({
    schema:
      options.schema ??
      (COLLECTIONS[collection].schema as unknown as z.ZodType<Value, FieldValues>),
    initial: (record ?? lastSeen ?? fresh) as Partial<Typed<Value>>,
    base: editBaseOf(collection, id ?? fresh.id),
    draftKey: `${options.draftKey ?? collection}:${id ?? "new"}`,
    onSave: (value, base) => saveRecord(collection, options.beforeSave?.(value) ?? value, base),
    onSaved(value) {
      setSavedId(value.id);
      toast("Saved");
      options.onSaved?.(value);
    },
  });

  async function remove(name: string, message?: string): Promise<boolean> {
    const title = `Delete “${name}”?`;
    if (!id || !(await confirm({ title, message, confirmLabel: "Delete", destructive: true })))
      return false;
    const deleted = await attempt("Not deleted", () => deleteRecord(collection, id));
    if (deleted) editor.revert();
    return deleted;
  }

  const gone = givenId !== undefined && !record;
  return {
    ...editor,
    record,
    missing: gone && !editor.dirty,
    orphaned: gone && editor.dirty,
    remove,
  };
}
