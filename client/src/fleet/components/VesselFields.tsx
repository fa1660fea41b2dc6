import { type FigureName, VESSEL_FIGURES } from "@maritime/domain/fleet/figures";
import { vesselSchema } from "@maritime/domain/fleet/vessel";
import { vesselWarnings } from "@maritime/domain/fleet/warnings";
import { readAsTyped } from "@maritime/domain/records/asTyped";
import { useWatch } from "react-hook-form";
import { useFleet } from "@/fleet/hooks/useFleet";
import { NumberField, TextField } from "@/forms/fields";
import { ScrollBody } from "@/ui/layout";
import { Section } from "@/ui/Section";
import { CapacityFields } from "./CapacityFields";

/** The fields of the enclosing vessel form. */
export function VesselFields() {
  const { value: vessel } = readAsTyped(vesselSchema, useWatch());
  const warnings = vesselWarnings(vessel, useFleet());
  const warningOn = (name: string) => warnings.find(({ field }) => field === name)?.message;
  const figure = (name: FigureName) => (
    <NumberField name={name} {...VESSEL_FIGURES[name]} warning={warningOn(name)} />
  );

  return (
    <ScrollBody>
      <Section footer="A name and two speeds are enough to save. Leave blank what you do not know: 0 means none.">
        <TextField
          name="name"
          label="Name"
          placeholder="Required"
          limit={80}
          autoCapitalize="words"
          autoCorrect={false}
        />
        {figure("ladenKts")}
        {figure("ballastKts")}
      </Section>
      <Section
        title="Consumption"
        footer="IFO stands for VLSFO or HSFO. Inside an ECA the main engine is taken to burn MGO at its IFO rate."
      >
        {figure("ifoSeaLadenTpd")}
        {figure("ifoSeaBallastTpd")}
        {figure("mgoSeaTpd")}
        {figure("ifoPortTpd")}
        {figure("mgoPortTpd")}
      </Section>
      <Section title="Capacity">
        {figure("dwt")}
        {figure("constantsT")}
        <CapacityFields dwt={vessel.dwt} warningOn={warningOn} />
      </Section>
      <Section title="Particulars">
        <TextField
          name="imo"
          label="IMO number"
          placeholder="Seven digits"
          inputMode="numeric"
          blankAsNull
          warning={warningOn("imo")}
        />
        {figure("summerDraftM")}
        {figure("loaM")}
      </Section>
    </ScrollBody>
  );
}
