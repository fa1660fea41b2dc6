import { FIGURE_NAMES } from "@maritime/domain/fleet/figures";
import { editedFigures, takeFigures, type VesselLink } from "@maritime/domain/fleet/frozen";
import type { Vessel } from "@maritime/domain/fleet/vessel";
import { useFormContext, useWatch } from "react-hook-form";
import { fieldsInWords } from "@/fleet/describe";
import { rememberVessel } from "@/fleet/hooks/useFleet";
import { confirm } from "@/ui/dialog";
import { useChangeFields } from "./useLive";

const NO_VESSEL: VesselLink = { vesselId: null, vessel: null, vesselAsTaken: null };

/** The enclosing form's vessel and its copies of her figures, as typed. */
export function useVesselLink(): VesselLink {
  const { control } = useFormContext<VesselLink>();
  const [vesselId, vessel, vesselAsTaken] = useWatch({
    control,
    name: ["vesselId", "vessel", "vesselAsTaken"],
  });
  return { vesselId, vessel, vesselAsTaken };
}

/** Gives the enclosing form another vessel's figures, asking first if that would drop edits. */
export function useSwitchVessel(): (vessel: Vessel | null) => Promise<void> {
  const form = useFormContext<VesselLink>();
  const changeFields = useChangeFields();
  return async (vessel) => {
    const edited = editedFigures(form.getValues(), FIGURE_NAMES);
    const agreed =
      edited.length === 0 ||
      (await confirm({
        title: vessel ? `Switch to ${vessel.name}?` : "Clear the vessel?",
        message: `What you typed here for ${fieldsInWords(edited)} will be dropped.`,
        confirmLabel: vessel ? "Switch" : "Clear",
        cancelLabel: "Keep my figures",
        destructive: true,
      }));
    if (!agreed) return;
    if (vessel) rememberVessel(vessel.id);
    changeFields(vessel ? takeFigures(vessel) : NO_VESSEL);
  };
}
