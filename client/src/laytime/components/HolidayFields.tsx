import { plainDate } from "@maritime/domain/records/fields";
import { formatDate } from "@maritime/domain/time/wallClock";
import { useController } from "react-hook-form";
import type { LaytimeValues } from "@/laytime/hooks/useLiveLaytime";
import { DateRow } from "@/ui/inputs/dateRows";

interface Props {
  name: "holidays" | `ports.${number}.holidays`;
  /** What one is called, such as "Holiday". */
  label: string;
  hint?: string;
}

/** A browser may put the month first, and a holiday in the wrong month changes the money unseen. */
function inWords(typed: string | null): string | undefined {
  const { data } = plainDate.safeParse(typed);
  return data && formatDate(data);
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
        hint={next ? hint : inWords(date)}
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
