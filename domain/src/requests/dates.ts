import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

export interface Due {
  label: string;
  overdue: boolean;
}

/** "in 2 days" or "Overdue", for two plain dates. */
export function dueIn(neededBy: string, today: string): Due {
  const days = differenceInCalendarDays(parseISO(neededBy), parseISO(today));
  const label = days < 0 ? "Overdue" : (["Today", "Tomorrow"][days] ?? `in ${days} days`);
  return { label, overdue: days < 0 };
}
