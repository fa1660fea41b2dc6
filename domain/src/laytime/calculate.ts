import { exact, sum } from "../numbers/exact";
import { MINUTES_PER_DAY } from "../time/wallClock";
import { clockChanges, offsetAt } from "../time/zone";
import type { Laytime, LaytimeCall } from "./laytime";
import type { CallResult, LaytimeResult, TimeSheet } from "./result";
import { sharesOf, sweep, type Interruption, type SweepTerms } from "./sweep";
import { placeCalls, type Fault, type PlacedCall } from "./timeline";

export type LaytimeInput = Pick<
  Laytime,
  "rule" | "reversible" | "demurrageRate" | "despatchRate" | "holidays" | "ports"
>;

/** A result, or the faults that stand in its way. */
export interface LaytimeOutcome {
  result: LaytimeResult | null;
  faults: Fault[];
}

type Allowance = Pick<LaytimeCall, "allowedBasis" | "allowedHours" | "cargoT" | "rateTpd">;

/** The time allowed at a call, to the whole minute. */
export function allowedMinutes(call: Allowance): number | null {
  const minutes =
    call.allowedBasis === "hours"
      ? exact(call.allowedHours).times(exact(60))
      : exact(call.cargoT).times(exact(MINUTES_PER_DAY)).over(exact(call.rateTpd));
  return minutes.round(0);
}

/** Hundredths of a minute at a daily rate, to the cent. No time needs no rate. */
function price(time: number, dailyRate: number | null): number | null {
  return exact(time)
    .at(exact(dailyRate))
    .over(exact(MINUTES_PER_DAY * 100))
    .round(2);
}

function lacksOf(call: LaytimeCall, allowed: number | null): string[] {
  const needs: [string, boolean][] = [
    [call.portId === null && call.portName === "" ? "the port" : "the time zone", !call.tz],
    ["the time allowed", allowed === null],
    ["commencement", call.commencement === null],
    ["completion", call.completed === null],
    ["an event's times", call.events.some(({ from, to }) => from === null || to === null)],
  ];
  return needs.filter(([, missing]) => missing).map(([name]) => name);
}

function sweepTerms(
  laytime: LaytimeInput,
  call: LaytimeCall,
  { from, to, events }: PlacedCall,
  available: number,
): SweepTerms | null {
  if (from === null || to === null || call.tz === null) return null;
  const rule = call.rule ?? laytime.rule;
  const interruptions: Interruption[] = [];
  call.events.forEach((event, index) => {
    const period = events[index];
    if (period?.from == null || period.to === null) return;
    const { inLaytime, onDemurrage } = sharesOf(event, rule);
    interruptions.push({ event: index, from: period.from, to: period.to, inLaytime, onDemurrage });
  });
  const holidays = [...laytime.holidays, ...call.holidays];
  return { from, to, zone: call.tz, rule, holidays, interruptions, available };
}

function totalOf(calls: CallResult[]): LaytimeResult["total"] {
  const sheets = calls.flatMap(({ sheet }) => sheet ?? []);
  if (sheets.length === 0 || sheets.length < calls.length) return null;
  const time = (key: "used" | "onDemurrage" | "saved") =>
    sheets.reduce((all, sheet) => all + sheet[key], 0);
  const demurrage = sum(sheets.map((sheet) => exact(sheet.demurrage)));
  const despatch = sum(sheets.map((sheet) => exact(sheet.despatch)));
  return {
    allowed: calls.reduce((all, call) => all + (call.allowed ?? 0), 0),
    used: time("used"),
    onDemurrage: time("onDemurrage"),
    saved: time("saved"),
    demurrage: demurrage.round(2),
    despatch: despatch.round(2),
    net: demurrage.minus(despatch).round(2),
  };
}

/** Works out every call that is finished. The fields must each have passed their own schema. */
export function calculateLaytime(laytime: LaytimeInput): LaytimeOutcome {
  const { placed, faults } = placeCalls(laytime);
  if (faults.length > 0) return { result: null, faults };

  const { reversible, demurrageRate } = laytime;
  const despatchRate = laytime.despatchRate ?? (demurrageRate === null ? null : demurrageRate / 2);
  const allowances = laytime.ports.map(allowedMinutes).map((min) => min && min * 100);
  // What is left of the pool; unknown from the first allowance or call that is unfinished.
  let pool = allowances.reduce(
    (all, next) => (all === null || next === null ? null : all + next),
    0,
  );
  let poolRanOut = false;

  const calls = placed.map((place, order): CallResult => {
    const call = laytime.ports[place.position] as LaytimeCall;
    const allowed = allowances[place.position] ?? null;
    const lacks = lacksOf(call, allowed);
    const available = reversible ? pool : allowed;
    if (lacks.length === 0 && available === null) lacks.push("the other calls in the pool");
    const terms = lacks.length === 0 ? sweepTerms(laytime, call, place, available ?? 0) : null;
    if (terms === null) {
      pool = null;
      return { call: place.position, allowed, sheet: null, lacks };
    }

    const { rows, expiredAt } = sweep(terms);
    const used = rows[rows.length - 1]?.used ?? 0;
    const left = Math.max(0, terms.available - used);
    const onDemurrage = Math.max(0, used - terms.available);
    const saved = reversible && order < placed.length - 1 ? 0 : left;
    const noneAllowed = terms.available === 0 && rows.length > 0 && !poolRanOut;
    const sheet: TimeSheet = {
      rows,
      offset: offsetAt(terms.from, terms.zone),
      clockChanges: clockChanges(terms.from, terms.to, terms.zone),
      available: terms.available,
      expiredAt: noneAllowed ? terms.from : expiredAt,
      used,
      onDemurrage,
      saved,
      demurrage: price(onDemurrage, demurrageRate),
      despatch: price(saved, despatchRate),
    };
    pool = left;
    poolRanOut ||= reversible && sheet.expiredAt !== null;
    return { call: place.position, allowed, sheet, lacks };
  });

  return { result: { calls, despatchRate, total: totalOf(calls) }, faults };
}

/** The result to show: the frozen one of a final calculation, otherwise worked out now. */
export function resultOf(laytime: Laytime): LaytimeResult | null {
  const frozen = laytime.status === "final" ? laytime.result : null;
  return frozen ?? calculateLaytime(laytime).result;
}
