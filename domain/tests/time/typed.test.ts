import { expect, it } from "vitest";
import { joinDayAndTime } from "../../src/time/typed";

it.each([
  ["2026-06-30", "8:30", "2026-06-30T08:30"],
  ["2026-06-30", "0830", "2026-06-30T08:30"],
  ["2026-06-30", "08.30", "2026-06-30T08:30"],
  ["2026-06-30", "2400", "2026-07-01T00:00"],
  ["2026-06-30", "8", "2026-06-30T8"],
  ["", "0830", "T08:30"],
  ["", " ", null],
])("joins %j and %j", (day, time, joined) => {
  expect(joinDayAndTime(day, time)).toBe(joined);
});
