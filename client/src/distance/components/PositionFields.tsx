import { typedPositionSchema } from "@maritime/domain/distance/coordinates";
import type { Position } from "@maritime/domain/ports/port";
import { useState } from "react";
import { Button } from "@/ui/Button";
import { SubmitContext } from "@/ui/inputs/FieldFrame";
import { TextRow } from "@/ui/inputs/TextRow";
import { Section } from "@/ui/Section";

const FIELDS = [
  { axis: "lat", label: "Latitude", placeholder: "51 54.0 N" },
  { axis: "lon", label: "Longitude", placeholder: "3 30.0 E" },
] as const;

export function PositionFields({ onPick }: { onPick: (position: Position) => void }) {
  const [typed, setTyped] = useState({ lat: "", lon: "" });
  const [submitted, setSubmitted] = useState(false);
  const { data, error } = typedPositionSchema.safeParse(typed);
  const faults = submitted ? (error?.issues ?? []) : [];
  const submit = () => (data ? onPick(data) : setSubmitted(true));

  return (
    <SubmitContext value={submit}>
      <Section footer="Or decimal degrees, with a minus for south and west.">
        {FIELDS.map(({ axis, ...field }) => (
          <TextRow
            key={axis}
            {...field}
            autoFocus={axis === "lat"}
            autoCapitalize="characters"
            autoCorrect={false}
            value={typed[axis]}
            error={faults.find(({ path }) => path[0] === axis)?.message}
            onChange={(text) => setTyped({ ...typed, [axis]: text })}
          />
        ))}
      </Section>
      <Button kind="primary" label="Use this position" onPress={submit} />
    </SubmitContext>
  );
}
