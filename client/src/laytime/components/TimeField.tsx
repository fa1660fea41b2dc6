import type { Fault } from "@maritime/domain/laytime/timeline";
import { useWatch } from "react-hook-form";
import { DateTimeField } from "@/forms/fields";
import { portTimeHint, wholeTime } from "@/laytime/figures";
import { useLaytimeForm } from "@/laytime/hooks/useLiveLaytime";

interface Props {
  name:
    | `ports.${number}.${"norTendered" | "commencement" | "completed"}`
    | `ports.${number}.events.${number}.${"from" | "to"}`;
  label: string;
  zone: string | null;
  /** The time before this one, whose day is offered. */
  follows?: string | null;
  warning?: string;
  /** Shown as soon as they arise, though another field's change may have caused them. */
  faults: readonly Fault[];
}

/** A moment in port time, with the offset that it has there. */
export function TimeField({ name, zone, follows, faults, ...field }: Props) {
  const { control } = useLaytimeForm();
  return (
    <DateTimeField
      {...field}
      control={control}
      name={name}
      likelyDay={wholeTime(follows)?.slice(0, 10)}
      hint={portTimeHint(useWatch({ control, name }), zone)}
      error={faults.find(({ path }) => path.join(".") === name)?.message}
    />
  );
}
