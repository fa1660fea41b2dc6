import { stillNeeded } from "@maritime/domain/laytime/finalise";
import { laytimeTitle } from "@maritime/domain/laytime/wording";
import { useDeferredValue, useMemo, type ReactNode } from "react";
import { FormScreen } from "@/forms/FormScreen";
import type { RecordEditor } from "@/forms/useRecordEditor";
import { balanceOf } from "@/laytime/figures";
import { useExport } from "@/laytime/hooks/useExport";
import { useLiveLaytime } from "@/laytime/hooks/useLiveLaytime";
import { Button } from "@/ui/Button";
import { inform } from "@/ui/dialog";
import { InputsAndResult } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { CallList } from "./CallList";
import { LaytimeResults } from "./LaytimeResults";
import { TermsFields } from "./TermsFields";

interface Props {
  editor: RecordEditor<"laytime">;
  onFinalise: () => void;
  deleteButton: ReactNode;
}

export function DraftLaytime({ editor, onFinalise, deleteButton }: Props) {
  const live = useLiveLaytime(editor.control);
  const { laytime, result } = live;
  // Typing is drawn first, and the time sheets when there is time.
  const shown = useDeferredValue(live);
  const terms = useMemo(() => <TermsFields />, []);
  const { exporting, exportStatement } = useExport();

  const fault = live.faults[0] ?? live.unreadable[0];
  const balance = laytime && balanceOf(result, laytime.currency);
  const finished = laytime && result && stillNeeded(laytime, result).length === 0;

  function exportDraft(): void {
    if (laytime && result) void exportStatement(laytime, result);
    else void inform("Mend the calculation first", fault?.message);
  }

  return (
    <FormScreen
      editor={editor}
      title={editor.record ? laytimeTitle(editor.record) : "New laytime"}
      subtitle={balance ? `${balance.kind} ${balance.amount}` : "Draft"}
      actions={<Button small kind="plain" label="Export" busy={exporting} onPress={exportDraft} />}
    >
      <InputsAndResult
        result={
          <>
            {shown.laytime && shown.result ? (
              <LaytimeResults laytime={shown.laytime} result={shown.result} />
            ) : (
              <Section bare title="Result">
                <Notice>No result until this is mended. {fault?.message}</Notice>
              </Section>
            )}
            <Section
              bare
              footer="A final calculation is frozen, and exports without the DRAFT mark."
            >
              <Button
                icon="lock-outline"
                label="Mark as final"
                disabled={!finished}
                onPress={onFinalise}
              />
            </Section>
            {deleteButton}
          </>
        }
      >
        {terms}
        <CallList live={live} />
      </InputsAndResult>
    </FormScreen>
  );
}
