import { vesselsToSave, type PlannedRow, type RowStatus } from "@maritime/domain/fleet/import/plan";
import { namesVessels, previewImport, type FleetSheet } from "@maritime/domain/fleet/import/sheet";
import { useMemo, useState } from "react";
import { useFleet } from "@/fleet/hooks/useFleet";
import { newId } from "@/platform/ids";
import { saveRecords } from "@/sync/hooks/useRecords";
import { confirm, reasonOf } from "@/ui/dialog";
import { counted } from "@/ui/format";
import { goBack } from "@/ui/navigation";
import { toast } from "@/ui/Toast";

export interface FleetImport {
  rows: Record<RowStatus | "all", PlannedRow[]>;
  saving: boolean;
  failure: string | null;
  /** Saves the new and updated vessels. Stays on the preview while any row is refused. */
  save: () => Promise<void>;
}

export function useFleetImport(sheet: FleetSheet, onImported: () => void): FleetImport {
  const fleet = useFleet();
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  // A second try reuses the first one's ids, so that a write which failed halfway leaves no twins.
  const [ids] = useState(() => new Map<number, string>());

  const rows = useMemo(() => {
    const all = namesVessels(sheet) ? previewImport(sheet, fleet) : [];
    const having = (wanted: RowStatus) => all.filter(({ status }) => status === wanted);
    return {
      all,
      new: having("new"),
      update: having("update"),
      unchanged: having("unchanged"),
      error: having("error"),
    };
  }, [sheet, fleet]);

  function idFor(line: number): string {
    const id = ids.get(line) ?? newId();
    ids.set(line, id);
    return id;
  }

  async function save(): Promise<void> {
    const vessels = vesselsToSave(rows.all, idFor);
    const leftOut = rows.error.length;
    const question = {
      title: `Leave out ${counted(leftOut, "row")}?`,
      message:
        "Rows with errors are not imported. You can mend them and import the file again: nothing is added twice.",
      confirmLabel: `Import ${counted(vessels.length, "vessel")}`,
    };
    if (leftOut > 0 && !(await confirm(question))) return;

    setSaving(true);
    setFailure(null);
    try {
      await saveRecords("vessels", vessels);
      ids.clear();
      toast(`${counted(vessels.length, "vessel")} imported`);
      if (leftOut === 0) {
        onImported();
        goBack("/fleet");
      }
    } catch (error) {
      setFailure(reasonOf(error));
    }
    setSaving(false);
  }

  return { rows, saving, failure, save };
}
