import { calculateLaytime } from "./calculate";
import type { Laytime } from "./laytime";
import type { LaytimeResult } from "./result";
import { callTitle } from "./wording";

/** What must still be entered before the balance is known. */
export function stillNeeded(laytime: Laytime, result: LaytimeResult): string[] {
  const needs = result.calls.flatMap(({ call, lacks }) => {
    const entered = laytime.ports[call];
    return entered && lacks.length > 0 ? `${callTitle(entered)} needs ${lacks.join(", ")}.` : [];
  });
  if (result.calls.length === 0) needs.push("Add a port call.");
  if (laytime.demurrageRate === null) needs.push("Enter the demurrage rate.");
  return needs;
}

/** The calculation with its result frozen, or null while it is unfinished. */
export function finalised(laytime: Laytime): Laytime | null {
  const { result } = calculateLaytime(laytime);
  if (result === null || stillNeeded(laytime, result).length > 0) return null;
  return { ...laytime, status: "final", result };
}

export function reopened(laytime: Laytime): Laytime {
  return { ...laytime, status: "draft", result: null };
}
