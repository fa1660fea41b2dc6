import { tidyWallClock } from "./wallClock";

/**
 * Joins a date to a time as people type it: "8:30", "08.30", "0830", "2400". Two blanks give null.
 * What is not yet a time comes back joined as it stands, for a schema to refuse.
 */
export function joinDayAndTime(day: string, time: string): string | null {
  if (day === "" && time.trim() === "") return null;
  const [, hours, minutes] = /^(\d{1,2})[:.,h ]?(\d\d)$/i.exec(time.trim()) ?? [];
  const clock = hours ? `${hours.padStart(2, "0")}:${minutes}` : time;
  return tidyWallClock(`${day}T${clock}`) ?? `${day}T${clock}`;
}
