import { allowedMinutes } from "@maritime/domain/laytime/calculate";
import type { LiveLaytime } from "@maritime/domain/laytime/live";
import { cargoToDischarge } from "@maritime/domain/laytime/start";
import { warningsFor } from "@maritime/domain/laytime/statement";
import { CALL_KINDS } from "@maritime/domain/laytime/wording";
import { useWatch } from "react-hook-form";
import { FieldAction } from "@/fleet/components/FieldAction";
import { NumberField, SegmentedField } from "@/forms/fields";
import { duration, wholeTime } from "@/laytime/figures";
import { faultAt, useLaytimeForm } from "@/laytime/hooks/useLiveLaytime";
import { plain } from "@/ui/format";
import { SelectRow } from "@/ui/inputs/choiceRows";
import { Section } from "@/ui/Section";
import { EventList } from "./EventList";
import { HolidayFields } from "./HolidayFields";
import { PlaceFields } from "./PlaceFields";
import { RULE_OPTIONS } from "./TermsFields";
import { TimeField } from "./TimeField";

const KINDS = (["load", "discharge"] as const).map((value) => ({
  value,
  label: CALL_KINDS[value],
}));
const BASES = [
  { value: "hours", label: "Hours" },
  { value: "rate", label: "Tonnes and rate" },
];
const CALL_RULES = [{ value: "same" as const, label: "As in the terms" }, ...RULE_OPTIONS];

/** Everything about the one call that is open. */
export function CallFields({ position, live }: { position: number; live: LiveLaytime }) {
  const { control, setValue } = useLaytimeForm();
  const at = `ports.${position}` as const;
  const [zone, basis, rule, nor, commencement, completed, holidays] = useWatch({
    control,
    name: [
      `${at}.tz`,
      `${at}.allowedBasis`,
      `${at}.rule`,
      `${at}.norTendered`,
      `${at}.commencement`,
      `${at}.completed`,
      `${at}.holidays`,
    ],
  });
  const call = live.laytime?.ports[position];
  const minutes = call ? allowedMinutes(call) : null;
  const allowed = minutes === null ? undefined : `Allows ${duration(minutes * 100)}.`;
  const loaded = live.laytime && cargoToDischarge(live.laytime.ports, position);
  const warnings = warningsFor({
    norTendered: wholeTime(nor),
    commencement: wholeTime(commencement),
    completed: wholeTime(completed),
  });
  const times = { zone, faults: live.faults };
  // A field of the other basis stays in view for as long as it would stop a save.
  const atFault = (name: string) => faultAt(live.unreadable, "ports", position, name) !== undefined;

  return (
    <>
      <Section title={`Call ${position + 1}`}>
        <SegmentedField control={control} name={`${at}.kind`} label="Operation" options={KINDS} />
        <PlaceFields position={position} />
        <SegmentedField
          control={control}
          name={`${at}.allowedBasis`}
          label="Allowed as"
          options={BASES}
        />
        {(basis === "rate" || atFault("cargoT") || atFault("rateTpd")) && (
          <>
            <NumberField
              control={control}
              name={`${at}.cargoT`}
              label="Cargo"
              unit="t"
              footer={
                loaded !== null &&
                loaded !== call?.cargoT && (
                  <FieldAction
                    note={`${plain(loaded)} t was loaded.`}
                    label="Use that"
                    accessibleName="Use the quantity loaded"
                    onPress={() => setValue(`${at}.cargoT`, loaded)}
                  />
                )
              }
            />
            <NumberField
              control={control}
              name={`${at}.rateTpd`}
              label="Daily rate"
              unit="t/day"
              hint={allowed}
            />
          </>
        )}
        {(basis !== "rate" || atFault("allowedHours")) && (
          <NumberField
            control={control}
            name={`${at}.allowedHours`}
            label="Allowed laytime"
            unit="h"
            hint={allowed}
          />
        )}
        <TimeField {...times} name={`${at}.norTendered`} label="NOR tendered" />
        <TimeField
          {...times}
          name={`${at}.commencement`}
          label="Commenced"
          follows={nor}
          warning={warnings.join(" ")}
        />
        <TimeField {...times} name={`${at}.completed`} label="Completed" />
      </Section>
      <EventList position={position} live={live} />
      <Section folded={!rule && !holidays?.length} title="This port's own rule and holidays">
        <SelectRow
          label="Rule here"
          value={rule ?? "same"}
          options={CALL_RULES}
          onChange={(chosen) => setValue(`${at}.rule`, chosen === "same" ? null : chosen)}
        />
        <HolidayFields name={`${at}.holidays`} label="Local holiday" />
      </Section>
    </>
  );
}
