import { CBM_PER_CUBIC_FOOT, cubicMetres, VESSEL_FIGURES } from "@maritime/domain/fleet/figures";
import { looksLikeCubicFeet } from "@maritime/domain/fleet/warnings";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { figureText } from "@/fleet/describe";
import { useField } from "@/forms/fields";
import { SegmentedRow } from "@/ui/inputs/choiceRows";
import { NumberRow, type TypedNumber } from "@/ui/inputs/NumberRow";
import { FieldAction } from "./FieldAction";

const UNITS = [
  { value: "m³", label: "m³" },
  { value: "ft³", label: "ft³" },
] as const;

type Unit = (typeof UNITS)[number]["value"];

interface Props {
  dwt: number | null;
  warningOn: (name: string) => string | undefined;
}

/** Grain and bale, typed in either unit and always stored in m³. */
export function CapacityFields({ dwt, warningOn }: Props) {
  const [unit, setUnit] = useState<Unit>("m³");
  return (
    <>
      <SegmentedRow label="Holds in" options={UNITS} value={unit} onChange={setUnit} />
      <CapacityField name="grainCbm" {...{ unit, dwt }} warning={warningOn("grainCbm")} />
      <CapacityField name="baleCbm" {...{ unit, dwt }} warning={warningOn("baleCbm")} />
    </>
  );
}

const toMetres = (feet: TypedNumber) => (typeof feet === "number" ? cubicMetres(feet, 0) : feet);

const toFeet = (metres: TypedNumber) =>
  typeof metres === "number" ? Math.round(metres / CBM_PER_CUBIC_FOOT) : metres;

interface FieldProps {
  name: "grainCbm" | "baleCbm";
  unit: Unit;
  dwt: number | null;
  warning: string | undefined;
}

function CapacityField({ name, unit, dwt, warning }: FieldProps) {
  const field = useField<FieldValues, TypedNumber>({ name }, null);
  // A round trip through whole m³ would change the digits under the member's fingers.
  const [typedFeet, setTypedFeet] = useState<TypedNumber>(null);
  const { label } = VESSEL_FIGURES[name];
  const metres = typeof field.value === "number" ? field.value : null;

  function takeFeet(feet: TypedNumber): void {
    setTypedFeet(feet);
    field.onChange(toMetres(feet));
  }

  if (unit === "ft³") {
    return (
      <NumberRow
        {...field}
        {...{ label, unit, warning }}
        value={toMetres(typedFeet) === field.value ? typedFeet : toFeet(field.value)}
        hint={metres === null ? undefined : `Saved as ${figureText(name, metres)}.`}
        onChange={takeFeet}
      />
    );
  }
  const convert = looksLikeCubicFeet(metres, dwt) && (
    <FieldAction
      label="Convert from ft³"
      accessibleName={`Convert from ft³: ${label}`}
      onPress={() => takeFeet(metres)}
    />
  );
  return <NumberRow {...field} {...{ label, unit, warning }} footer={convert} />;
}
