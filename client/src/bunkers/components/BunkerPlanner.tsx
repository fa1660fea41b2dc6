import { BUNKER_FIELDS } from "@/bunkers/labels";
import { CalculatorScreen } from "@/fleet/calculations/CalculatorScreen";
import { type CalculatorRoute, useCalculation } from "@/fleet/calculations/useCalculation";
import { ConsumptionFields, VesselAndSpeeds } from "@/fleet/calculations/vesselFields";
import { NumberField } from "@/forms/fields";
import { Section } from "@/ui/Section";
import { BunkerResult } from "./BunkerResult";
import { LegFields } from "./LegFields";

export function BunkerPlanner(route: CalculatorRoute) {
  const editor = useCalculation("bunker-plans", route, { start: { legs: [{}] } });
  return (
    <CalculatorScreen editor={editor} result={<BunkerResult />}>
      <VesselAndSpeeds />
      <LegFields />
      <Section
        title="Remaining on board (ROB)"
        footer="The margin is the share of ROB that is held back."
      >
        <NumberField name="robIfo" {...BUNKER_FIELDS.robIfo} />
        <NumberField name="robMgo" {...BUNKER_FIELDS.robMgo} />
        <NumberField name="marginPct" {...BUNKER_FIELDS.marginPct} />
      </Section>
      <ConsumptionFields />
    </CalculatorScreen>
  );
}
