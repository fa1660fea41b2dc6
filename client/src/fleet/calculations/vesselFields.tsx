import { type FigureName, VESSEL_FIGURES } from "@maritime/domain/fleet/figures";
import { generatorWarning } from "@maritime/domain/fleet/warnings";
import { useFormContext } from "react-hook-form";
import { FieldAction } from "@/fleet/components/FieldAction";
import { VesselPicker } from "@/fleet/components/VesselPicker";
import { figureText } from "@/fleet/describe";
import { useVessel } from "@/fleet/hooks/useFleet";
import { NumberField } from "@/forms/fields";
import { Section } from "@/ui/Section";
import { useSwitchVessel, useVesselLink } from "./useVesselLink";

/** The picker of a calculator's form: choosing a vessel copies her figures into it. */
export function VesselField({ optional }: { optional?: boolean }) {
  const { vesselId, vessel } = useVesselLink();
  const switchVessel = useSwitchVessel();
  return (
    <VesselPicker
      value={vesselId}
      savedName={vessel?.name}
      optional={optional}
      onChange={switchVessel}
    />
  );
}

/** One of the record's own copies of her figures. Once edited, it shows Fleet's and a reset. */
export function FigureField({ name }: { name: FigureName }) {
  const form = useFormContext();
  const { vesselId, vessel, vesselAsTaken } = useVesselLink();
  const inFleet = useVessel(vesselId) ?? vesselAsTaken;
  if (!vessel) return null;

  const { label, unit } = VESSEL_FIGURES[name];
  const edited =
    inFleet && vessel[name] !== inFleet[name] && vessel[name] !== vesselAsTaken?.[name];
  const reset = edited && (
    <FieldAction
      note={`Edited here. Fleet: ${inFleet[name] === null ? "blank" : figureText(name, inFleet[name])}`}
      label="Reset"
      accessibleName={`Reset ${label}`}
      onPress={() => {
        if (vesselAsTaken) form.setValue(`vesselAsTaken.${name}`, inFleet[name]);
        form.setValue(`vessel.${name}`, inFleet[name]);
      }}
    />
  );
  const warning = name === "mgoSeaTpd" ? generatorWarning(vessel) : null;
  return (
    <NumberField
      name={`vessel.${name}`}
      {...{ label, unit }}
      warning={warning ?? undefined}
      footer={reset}
    />
  );
}

export function VesselAndSpeeds() {
  return (
    <Section>
      <VesselField />
      <FigureField name="ladenKts" />
      <FigureField name="ballastKts" />
    </Section>
  );
}

export function ConsumptionFields() {
  return (
    <Section
      title="Consumption"
      footer="Inside an ECA the main engine burns MGO at its IFO rate. Edits here never change Fleet."
    >
      <FigureField name="ifoSeaLadenTpd" />
      <FigureField name="ifoSeaBallastTpd" />
      <FigureField name="mgoSeaTpd" />
      <FigureField name="ifoPortTpd" />
      <FigureField name="mgoPortTpd" />
    </Section>
  );
}
