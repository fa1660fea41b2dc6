import { typedPositionSchema } from "@maritime/domain/distance/coordinates";
import type { Position } from "@maritime/domain/ports/port";
import { useState } from "react";
import { Button } from "@/ui/Button";
import { SubmitContext } from "@/ui/inputs/FieldFrame";
import { TextRow } from "@/ui/inputs/TextRow";
import { ScrollBody } from "@/ui/layout";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

const FIELDS = [
  { axis: "lat", label: "Latitude", placeholder: "51 54.0 N" },
  { axis: "lon", label: "Longitude", placeholder: "3 30.0 E" },
] as const;

interface Props {
  onPick: (position: Position) => void;
  onClose: () => void;
}

export function PositionSheet({ onPick, onClose }: Props) {
  const [typed, setTyped] = useState({ lat: "", lon: "" });
  const [submitted, setSubmitted] = useState(false);
  const { data, error } = typedPositionSchema.safeParse(typed);
  const faults = submitted ? (error?.issues ?? []) : [];
  const submit = () => (data ? onPick(data) : setSubmitted(true));

  return (
    <Sheet
      title="Position"
      onClose={onClose}
      action={<Button small kind="primary" label="Done" onPress={submit} />}
    >
      <ScrollBody>
        <SubmitContext value={submit}>
          <Section footer="Degrees and minutes with a letter, or decimal degrees with a minus for south and west.">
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
        </SubmitContext>
      </ScrollBody>
    </Sheet>
  );
}
