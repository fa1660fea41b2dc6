import { REASON_LABELS } from "@maritime/domain/requests/labels";
import { MAX_REPORT_NOTE, type Report, reportSchema } from "@maritime/domain/requests/report";
import { useState } from "react";
import { SelectField, TextField } from "@/forms/fields";
import { FormSheet } from "@/forms/FormScreen";
import { useEditor } from "@/forms/useEditor";
import { newId } from "@/platform/ids";
import { callServer } from "@/requests/actions";
import { optionsOf } from "@/requests/wording";
import { ScrollBody } from "@/ui/layout";
import { Section } from "@/ui/Section";
import { toast } from "@/ui/Toast";

export type ReportTarget = Pick<Report, "targetType" | "targetId">;

const REASONS = optionsOf(REASON_LABELS);

export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose: () => void }) {
  const [initial] = useState(() => ({ id: newId(), ...target, reason: null, note: "" }));
  const editor = useEditor<Report>({
    schema: reportSchema,
    initial,
    draftKey: `report:${target.targetId}`,
    onSave: (report) => callServer((board) => board.parts.api.report(report)),
    onSaved() {
      toast("Reported");
      onClose();
    },
  });
  const { control } = editor;
  return (
    <FormSheet
      editor={editor}
      title={`Report ${target.targetType}`}
      saveLabel="Send"
      onClose={onClose}
    >
      <ScrollBody>
        <Section footer="The server's operator reads this, with the words that you report. The other member is not told.">
          <SelectField control={control} name="reason" label="Reason" options={REASONS} />
          <TextField
            control={control}
            name="note"
            label="What happened (optional)"
            limit={MAX_REPORT_NOTE}
            multiline
          />
        </Section>
      </ScrollBody>
    </FormSheet>
  );
}
