import { VESSEL_FIGURES } from "@maritime/domain/fleet/figures";
import {
  editedFigures,
  fleetChanges,
  updateFromFleet,
  type VesselLink,
} from "@maritime/domain/fleet/frozen";
import type { Vessel } from "@maritime/domain/fleet/vessel";
import { COLLECTIONS } from "@maritime/domain/records/collections";
import { useState } from "react";
import { useFormContext } from "react-hook-form";
import { fieldsInWords, figureText } from "@/fleet/describe";
import { useVessel } from "@/fleet/hooks/useFleet";
import { Button } from "@/ui/Button";
import { plain } from "@/ui/format";
import { ScrollBody } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { ValueRow } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";
import { type CalculationName, kindOf } from "./kinds";
import { readLive, useChangeFields, useLive } from "./useLive";
import { useVesselLink } from "./useVesselLink";

/** Says that saved work stands on figures that Fleet no longer has, and offers the new ones. */
export function FleetChangeNotice({ collection }: { collection: CalculationName }) {
  const link = useVesselLink();
  const vessel = useVessel(link.vesselId);
  const [comparing, setComparing] = useState(false);
  if (!vessel || fleetChanges(link, vessel, kindOf(collection).figures).length === 0) return null;
  return (
    <>
      <Notice
        status="warning"
        action={{ label: "Update from Fleet", onPress: () => setComparing(true) }}
      >
        {vessel.name} has changed in Fleet. This {COLLECTIONS[collection].noun} keeps her earlier
        figures and its result.
      </Notice>
      {comparing && (
        <Comparison {...{ collection, link, vessel }} onClose={() => setComparing(false)} />
      )}
    </>
  );
}

interface ComparisonProps {
  collection: CalculationName;
  link: VesselLink;
  vessel: Vessel;
  onClose: () => void;
}

function Comparison({ collection, link, vessel, onClose }: ComparisonProps) {
  const { figures, headlines } = kindOf(collection);
  const form = useFormContext();
  const changeFields = useChangeFields();
  const updated = updateFromFleet(link, vessel);
  const edited = editedFigures(link, figures);
  const kept = editedFigures(updated, figures);
  const oldLines = headlines(useLive(collection).value);
  const newLines = headlines(readLive(collection, { ...form.getValues(), ...updated }).value);

  function update(): void {
    onClose();
    changeFields(updated);
  }

  return (
    <Sheet
      title="Update from Fleet"
      onClose={onClose}
      action={<Button small kind="primary" label="Update" onPress={update} />}
    >
      <ScrollBody>
        <Section
          title="Her figures, old and new"
          footer={kept.length > 0 ? `Kept as you edited: ${fieldsInWords(kept)}.` : undefined}
        >
          {fleetChanges(link, vessel, figures).map(({ figure, before, after }) => (
            <ValueRow
              key={figure}
              label={VESSEL_FIGURES[figure].label}
              value={`${typeof before === "string" ? before : plain(before)} → ${figureText(figure, after)}`}
              note={
                edited.includes(figure) ? "Replaces the figure that you typed here." : undefined
              }
            />
          ))}
        </Section>
        <Section title="Effect on the result" footer="The saved result changes only when you save.">
          {newLines.map(({ label, value, bad }) => {
            const old = oldLines.find((line) => line.label === label)?.value;
            return (
              <ValueRow
                key={label}
                strong
                label={label}
                tone={bad ? "danger" : undefined}
                value={old === value ? `${value}, unchanged` : `${old} → ${value}`}
              />
            );
          })}
        </Section>
      </ScrollBody>
    </Sheet>
  );
}
