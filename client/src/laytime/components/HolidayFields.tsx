import { useController } from "react-hook-form";
import type { LaytimeValues } from "@/laytime/hooks/useLiveLaytime";
import { DateRow } from "@/ui/inputs/dateRows";

interface Props {
  name: "holidays" | `ports.${number}.holidays`;
  /** What one is called, such as "Holiday". */
  label: string;
  hint?: string;
}

/** A row a date, and always a blank one after them for the next. */
export function HolidayFields({ name, label, hint }: Props) {
  const { field, fieldState } = useController<LaytimeValues, Props["name"]>({ name });
  const dates = field.value;
  return [...dates, null].map((date, index) => {
    const next = index === dates.length;
    return (
      <DateRow
        key={index}
        label={next ? `Add a ${label.toLowerCase()}` : `${label} ${index + 1}`}
        hint={next ? hint : undefined}
        error={next ? fieldState.error?.message : undefined}
        value={date}
        onChange={(picked) =>
          field.onChange([
            ...dates.slice(0, index),
            ...(picked ? [picked] : []),
            ...dates.slice(index + 1),
          ])
        }
      />
    );
  });
}
