import { skippedTimeMessage, toInstant } from "../time/zone";
import { MAX_CALLS, MAX_EVENTS, MAX_SPAN_YEARS } from "./terms";

/** A broken rule, at the field where the user can mend it. */
export interface Fault {
  path: (string | number)[];
  code: string;
  message: string;
}

interface EventTimes {
  from: string | null;
  to: string | null;
}

interface CallTimes {
  tz: string | null;
  norTendered: string | null;
  commencement: string | null;
  completed: string | null;
  events: readonly EventTimes[];
}

export interface Period {
  from: number | null;
  to: number | null;
}

/** A call's times as instants, from commencement to completion. Null where one is not known. */
export interface PlacedCall extends Period {
  position: number;
  events: Period[];
}

const CALL_TIMES = ["norTendered", "commencement", "completed"] as const;

function checkSize(calls: readonly CallTimes[]): Fault | null {
  if (calls.length > MAX_CALLS) {
    const message = `A calculation holds at most ${MAX_CALLS} port calls.`;
    return { path: ["ports"], code: "TOO_MANY_CALLS", message };
  }
  if (calls.reduce((count, call) => count + call.events.length, 0) > MAX_EVENTS) {
    const message = `A calculation holds at most ${MAX_EVENTS} events.`;
    return { path: ["ports"], code: "TOO_MANY_EVENTS", message };
  }
  return null;
}

/** Comes before any zone is asked, so that a mistyped year is refused at once. */
function checkSpan(calls: readonly CallTimes[]): Fault | null {
  let first = "9999";
  let last = "";
  const stretchesTooFar = (time: string | null) => {
    if (time === null || (time >= first && time <= last)) return false;
    if (time < first) first = time;
    if (time > last) last = time;
    return last > `${Number(first.slice(0, 4)) + MAX_SPAN_YEARS}${first.slice(4)}`;
  };
  const fault = (...path: Fault["path"]) => ({
    path: ["ports", ...path],
    code: "SPAN_TOO_LONG",
    message: `A calculation spans at most ${MAX_SPAN_YEARS} years, and this one runs from ${first.slice(0, 10)} to ${last.slice(0, 10)}.`,
  });

  for (const [position, call] of calls.entries()) {
    const field = CALL_TIMES.find((name) => stretchesTooFar(call[name]));
    if (field) return fault(position, field);
    const start = call.events.findIndex(({ from }) => stretchesTooFar(from));
    if (start >= 0) return fault(position, "events", start, "from");
    const end = call.events.findIndex(({ to }) => stretchesTooFar(to));
    if (end >= 0) return fault(position, "events", end, "to");
  }
  return null;
}

function placeCall(call: CallTimes, position: number, faults: Fault[]): PlacedCall {
  const report = (path: Fault["path"], code: string, message: string) =>
    faults.push({ path: ["ports", position, ...path], code, message });

  // Until a zone is chosen the times can still be put in order, as any one clock would show them.
  const zone = call.tz ?? "UTC";
  const place = (time: string | null, field: string, event?: number) => {
    if (time === null) return null;
    const instant = toInstant(time, zone);
    if (instant === null) {
      const path = event === undefined ? [field] : ["events", event, field];
      report(path, "NO_SUCH_LOCAL_TIME", skippedTimeMessage(time, zone));
    }
    return instant;
  };

  const nor = place(call.norTendered, "norTendered");
  const from = place(call.commencement, "commencement");
  const to = place(call.completed, "completed");
  if (nor !== null && to !== null && nor >= to) {
    report(["norTendered"], "NOR_NOT_BEFORE_COMPLETION", "NOR must be tendered before completion.");
  }

  const events = call.events.map((event, index) => {
    const period = { from: place(event.from, "from", index), to: place(event.to, "to", index) };
    if (period.from !== null && period.to !== null && period.to <= period.from) {
      report(
        ["events", index, "to"],
        "EVENT_ENDS_BEFORE_START",
        "An event must end after it starts.",
      );
    }
    return period;
  });
  return { position, from, to, events };
}

function checkOverlaps(placed: PlacedCall[], calls: readonly CallTimes[], faults: Fault[]): void {
  let latest: PlacedCall | null = null;
  for (const call of placed) {
    if (call.from === null || calls[call.position]?.tz === null) continue;
    if (latest?.to != null && call.from < latest.to) {
      faults.push({
        path: ["ports", call.position, "commencement"],
        code: "PORT_CALLS_OVERLAP",
        message: `Reversible calls cannot overlap: this one commences before call ${latest.position + 1} is completed.`,
      });
    }
    if (call.to !== null && call.to > (latest?.to ?? 0)) latest = call;
  }
}

/**
 * Puts the calls in order of commencement, those without one last, and checks every rule that
 * spans fields. The schema and the engine both stand on it.
 */
export function placeCalls(laytime: { reversible: boolean; ports: readonly CallTimes[] }): {
  placed: PlacedCall[];
  faults: Fault[];
} {
  const overLimit = checkSize(laytime.ports) ?? checkSpan(laytime.ports);
  if (overLimit) return { placed: [], faults: [overLimit] };

  const faults: Fault[] = [];
  const start = (call: PlacedCall) => call.from ?? Number.MAX_SAFE_INTEGER;
  const placed = laytime.ports
    .map((call, position) => placeCall(call, position, faults))
    .sort((a, b) => start(a) - start(b) || a.position - b.position);
  if (laytime.reversible) checkOverlaps(placed, laytime.ports, faults);
  return { placed, faults };
}
