import { eventDefaults } from "@maritime/domain/laytime/start";
import {
  EVENT_TERMS,
  EVENT_TYPES,
  lockedPct,
  type EventType,
} from "@maritime/domain/laytime/terms";
import type { Fault } from "@maritime/domain/laytime/timeline";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { FieldAction } from "@/fleet/components/FieldAction";
import { NumberField, SelectField, TextField } from "@/forms/fields";
import { useLaytimeForm } from "@/laytime/hooks/useLiveLaytime";
import { Button } from "@/ui/Button";
import { SwitchRow } from "@/ui/inputs/choiceRows";
import { ValueRow } from "@/ui/Row";
import { Hairline } from "@/ui/Section";
import { themed } from "@/ui/theme";
import { TimeField } from "./TimeField";

const TYPES = EVENT_TYPES.map((value) => ({
  value,
  label: value === "breakdown" ? "Breakdown of the ship's gear" : EVENT_TERMS[value].label,
}));

interface Props {
  position: number;
  index: number;
  faults: readonly Fault[];
  onRemove: () => void;
  onDone: () => void;
}

export function EventFields({ position, index, faults, onRemove, onDone }: Props) {
  const styles = useStyles();
  const { control, setValue } = useLaytimeForm();
  const at = `ports.${position}.events.${index}` as const;
  const [event, zone, callRule, mainRule] = useWatch({
    control,
    name: [at, `ports.${position}.tz`, `ports.${position}.rule`, "rule"],
  });
  const type = event?.type;
  const rule = callRule ?? mainRule;
  if (!type || !rule) return null;
  const defaults = EVENT_TERMS[type];
  const rainCounts = type === "rain" && (event.pct ?? defaults.pct) !== 0;

  function takeDefaults(chosen: EventType): void {
    const { pct, appliesOnDemurrage } = eventDefaults(chosen);
    setValue(`${at}.pct`, pct);
    setValue(`${at}.appliesOnDemurrage`, appliesOnDemurrage);
  }

  return (
    <View role="group" aria-label={`Event ${index + 1}`}>
      <SelectField
        control={control}
        name={`${at}.type`}
        label="Event"
        options={TYPES}
        onChange={takeDefaults}
      />
      <TimeField name={`${at}.from`} label="From" {...{ zone, faults }} />
      <TimeField name={`${at}.to`} label="To" follows={event.from} {...{ zone, faults }} />
      {lockedPct(type, rule) === null ? (
        <NumberField
          control={control}
          name={`${at}.pct`}
          label="% to count"
          unit="%"
          placeholder={String(defaults.pct)}
          footer={
            rainCounts && (
              <FieldAction
                note={`Rain counts under ${rule}.`}
                label={`Exclude it: WWD ${rule}`}
                accessibleName={`Exclude it: WWD ${rule}`}
                onPress={() => setValue(`${at}.pct`, 0)}
              />
            )
          }
        />
      ) : (
        <ValueRow label="% to count" value="0 %" />
      )}
      <SwitchRow
        label="Also applies on demurrage"
        value={event.appliesOnDemurrage ?? defaults.appliesOnDemurrage}
        onChange={(applies) => setValue(`${at}.appliesOnDemurrage`, applies)}
      />
      <TextField control={control} name={`${at}.remark`} label="Remark" limit={120} />
      <View style={styles.actions}>
        <Hairline />
        <Button small kind="danger" label="Remove event" onPress={onRemove} />
        <Button small label="Done" onPress={onDone} />
      </View>
      <View style={styles.openMark} />
    </View>
  );
}

const useStyles = themed((theme) => ({
  openMark: { position: "absolute", top: 0, bottom: 0, width: 3, backgroundColor: theme.accent },
  actions: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingVertical: 8,
    paddingRight: 16,
  },
}));
