import type { RouteChoice } from "@maritime/domain/distance/choice";
import { PASSAGE_IDS, PASSAGES, type PassageId } from "@maritime/domain/distance/passages";
import type { Measuring } from "@/distance/hooks/useSeaRoute";
import { SwitchRow } from "@/ui/inputs/choiceRows";
import { DateRow } from "@/ui/inputs/dateRows";
import { Section } from "@/ui/Section";
import { PlacePicker } from "./PlacePicker";

export interface RouteFieldProps {
  choice: RouteChoice;
  measuring: Measuring;
  onChange: (changes: Partial<RouteChoice>) => void;
}

const END_LABELS = { from: "From", to: "To" } as const;

/** The rows for the two ends and the day, for a Section. */
export function EndFields({ choice, measuring, onChange }: RouteFieldProps) {
  const fault = measuring.status === "refused" ? measuring.fault : null;
  const ashore = fault?.error === "NOT_AT_SEA" ? fault.ends : [];
  return (
    <>
      {(["from", "to"] as const).map((end) => (
        <PlacePicker
          key={end}
          label={END_LABELS[end]}
          value={choice[end]}
          error={ashore.includes(end) ? "Point is not at sea" : undefined}
          onChange={(place) => onChange({ [end]: place })}
        />
      ))}
      <DateRow
        label="ECAs as of"
        hint={choice.date ? undefined : "Today, if left blank"}
        value={choice.date}
        onChange={(date) => onChange({ date })}
      />
    </>
  );
}

/** A switch for each canal and strait. */
export function PassageSwitches(props: RouteFieldProps & { folded?: boolean }) {
  const { choice, measuring, onChange, folded } = props;
  const { closed } = choice;
  const sailed = measuring.status === "measured" ? measuring.route.passages : [];
  const switchFor = (id: PassageId) => (
    <SwitchRow
      key={id}
      label={PASSAGES[id].name}
      accessibleName={`Allow ${PASSAGES[id].name}`}
      hint={sailed.includes(id) ? "On this route" : undefined}
      value={!closed.includes(id)}
      onChange={(allowed) =>
        onChange({ closed: allowed ? closed.filter((other) => other !== id) : [...closed, id] })
      }
    />
  );
  const straits = PASSAGE_IDS.filter((id) => !PASSAGES[id].canal);
  const areUsual = straits.every((id) => closed.includes(id) !== PASSAGES[id].openByDefault);
  return (
    <>
      <Section title="Canals allowed" folded={folded}>
        {PASSAGE_IDS.filter((id) => PASSAGES[id].canal).map(switchFor)}
      </Section>
      <Section title="Straits and Arctic routes allowed" folded={areUsual}>
        {straits.map(switchFor)}
      </Section>
    </>
  );
}
