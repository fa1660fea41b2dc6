import { freezeVessel } from "@maritime/domain/fleet/frozen";
import { sisterOf, type Vessel } from "@maritime/domain/fleet/vessel";
import { router } from "expo-router";
import { useVessel } from "@/fleet/hooks/useFleet";
import { FormScreen, FormSheet } from "@/forms/FormScreen";
import { useRecordEditor } from "@/forms/useRecordEditor";
import { goBack } from "@/ui/navigation";
import { VesselFields } from "./VesselFields";

const BLANK = { ...freezeVessel(null), imo: null, deletedAt: null };

interface SheetProps {
  initial: Partial<Vessel>;
  onSaved: (vessel: Vessel) => void;
  onCancel: () => void;
}

/** Adds a vessel in a sheet, over a screen that keeps its own form. */
export function VesselForm({ initial, onSaved, onCancel }: SheetProps) {
  const editor = useRecordEditor("vessels", {
    blank: () => ({ ...BLANK, ...initial }),
    draftKey: `vessels/sheet/${initial.name ?? ""}`,
    onSaved,
  });
  return (
    <FormSheet editor={editor} title="New vessel" onClose={onCancel}>
      <VesselFields />
    </FormSheet>
  );
}

export function NewVesselScreen({ sisterOfId }: { sisterOfId?: string }) {
  const elder = useVessel(sisterOfId);
  const editor = useRecordEditor("vessels", {
    blank: () => ({ ...BLANK, ...(elder && sisterOf(elder)) }),
    draftKey: elder && `vessels/sister/${elder.id}`,
    onSaved: ({ id }) => router.replace(`/fleet/${id}`),
  });
  return (
    <FormScreen
      editor={editor}
      kind="sheet"
      title={elder ? "Sister ship" : "New vessel"}
      subtitle={elder && `With the figures of ${elder.name}`}
    >
      <VesselFields />
    </FormScreen>
  );
}

export function EditVesselScreen({ id }: { id: string }) {
  const editor = useRecordEditor("vessels", {
    id,
    blank: () => BLANK,
    onSaved: () => goBack(`/fleet/${id}`),
  });
  return (
    <FormScreen editor={editor} kind="sheet" title="Edit vessel">
      <VesselFields />
    </FormScreen>
  );
}
