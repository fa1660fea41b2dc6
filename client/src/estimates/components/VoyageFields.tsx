import type { Condition } from "@maritime/domain/bunkers/fuel";
import type { Estimate } from "@maritime/domain/estimates/estimate";
import { useFormContext, useWatch } from "react-hook-form";
import { useLegHandover } from "@/estimates/hooks/useLegHandover";
import { ESTIMATE_FIELDS } from "@/estimates/labels";
import { FieldAction } from "@/fleet/components/FieldAction";
import { NumberField } from "@/forms/fields";
import { Section } from "@/ui/Section";

export function VoyageFields({ restored }: { restored: boolean }) {
  const { control } = useFormContext<Estimate>();
  const askDistance = useLegHandover(restored);
  const [ecaNm, ecaBallastNm] = useWatch({ control, name: ["ecaNm", "ecaBallastNm"] });
  return (
    <Section title="Voyage" footer="ECA miles and days are part of the whole, not added to it.">
      <LegField condition="ballast" onMeasure={askDistance} />
      <LegField condition="laden" onMeasure={askDistance} />
      <NumberField name="ecaNm" {...ESTIMATE_FIELDS.ecaNm} />
      {(Boolean(ecaNm) || ecaBallastNm !== null) && (
        <NumberField name="ecaBallastNm" {...ESTIMATE_FIELDS.ecaBallastNm} placeholder="Pro rata" />
      )}
      <NumberField name="portDays" {...ESTIMATE_FIELDS.portDays} />
      <NumberField name="ecaPortDays" {...ESTIMATE_FIELDS.ecaPortDays} />
    </Section>
  );
}

interface LegProps {
  condition: Condition;
  onMeasure: (condition: Condition) => void;
}

function LegField({ condition, onMeasure }: LegProps) {
  const { control, setValue } = useFormContext<Estimate>();
  const route = useWatch({ control, name: `${condition}Route` });
  return (
    <NumberField
      name={`${condition}Nm`}
      {...ESTIMATE_FIELDS[`${condition}Nm`]}
      // Miles that are only adjusted, as for weather, still belong to their route.
      onChange={(miles) => route && !miles && setValue(`${condition}Route`, null)}
      footer={
        <FieldAction
          note={route ? [route.label, ...route.canals].join(" · ") : undefined}
          label="From Distance"
          accessibleName={`From Distance: ${condition} leg`}
          onPress={() => onMeasure(condition)}
        />
      }
    />
  );
}
