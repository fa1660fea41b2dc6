import { roundTo } from "../numbers/round";
import { allowedMinutes, calculateLaytime } from "./calculate";
import type { Laytime } from "./laytime";
import type { LaytimeResult } from "./result";

/** What must still be entered before the balance is known. */
export function stillNeeded(laytime: Laytime, result: LaytimeResult): string[] {
  const needs = result.calls
    .filter(({ lacks }) => lacks.length > 0)
    .map(({ call, lacks }) => `Call ${call + 1} needs ${lacks.join(", ")}.`);
  if (result.calls.length === 0) needs.push("Add a port call.");
  if (laytime.demurrageRate === null) needs.push("Enter the demurrage rate.");
  return needs;
}

/** The calculation with its result frozen, or null while it is unfinished. */
export function finalised(laytime: Laytime): Laytime | null {
  const { result } = calculateLaytime(laytime);
  if (result === null || stillNeeded(laytime, result).length > 0) return null;
  return { ...asDraft(laytime), status: "final", result };
}

/** A draft as it is stored: nothing frozen, and `allowedHours` filled in for readers of the API. */
export function asDraft(laytime: Laytime): Laytime {
  const ports = laytime.ports.map((call) => {
    const minutes = call.allowedBasis === "rate" ? allowedMinutes(call) : null;
    return minutes === null ? call : { ...call, allowedHours: roundTo(minutes / 60, 4) };
  });
  return { ...laytime, ports, status: "draft", result: null };
}
