import {
  EMPTY_PASTE,
  PROPOSED_FIELDS,
  propose,
  type Paste,
  type Proposal,
} from "@maritime/domain/fleet/description/proposal";
import { vesselSchema, type Vessel } from "@maritime/domain/fleet/vessel";
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import * as z from "zod";
import { useFleet } from "@/fleet/hooks/useFleet";
import { useEditor, type Editor } from "@/forms/useEditor";
import { newId } from "@/platform/ids";
import { readRecord, saveRecord } from "@/sync/hooks/useRecords";
import { toast } from "@/ui/Toast";

/** The text rides in the form beside the vessel's fields, so that the form's draft keeps both. */
const pasteFormSchema = vesselSchema.safeExtend({ paste: z.custom<Paste>() });

export type PasteForm = z.output<typeof pasteFormSchema>;

export interface PasteEditor {
  editor: Editor<PasteForm>;
  paste: Paste;
  proposal: Proposal;
  /** Refills the fields that the change bears on, and leaves the user's other edits alone. */
  change: (changes: Partial<Paste>) => void;
}

/** A vessel form that fills itself from a pasted description. Nothing is stored until it is saved. */
export function usePaste(draftKey: string, onSaved: (vessel: Vessel) => void): PasteEditor {
  const fleet = useFleet();
  const [initial] = useState(() => ({
    id: newId(),
    ...propose(EMPTY_PASTE, []).values,
    paste: EMPTY_PASTE,
  }));
  const editor = useEditor({
    schema: pasteFormSchema,
    initial,
    draftKey,
    async onSave({ paste, ...vessel }) {
      await saveRecord("vessels", { ...readRecord("vessels", vessel.id), ...vessel });
    },
    onSaved({ paste, ...vessel }) {
      toast("Saved");
      onSaved(vessel);
    },
  });
  const paste = useWatch({ control: editor.control, name: "paste" }) as Paste;
  const proposal = useMemo(() => propose(paste, fleet), [paste, fleet]);

  function change(changes: Partial<Paste>): void {
    const next = { ...paste, ...changes };
    const { values, known } = propose(next, fleet);
    const { setValue, clearErrors } = editor.form;
    setValue("paste", next);
    setValue("id", known && !next.asNew ? known.id : newId());
    for (const field of PROPOSED_FIELDS) {
      if (values[field] === proposal.values[field]) continue;
      setValue(field, values[field]);
      clearErrors(field);
    }
  }

  return { editor, paste, proposal, change };
}
