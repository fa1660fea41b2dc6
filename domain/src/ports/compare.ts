/**
 * Which of a row's values are the best. An unknown or stale value is passed as null, and never
 * wins. Ties are all marked, unless every port has the same value.
 */
export function bestOf(values: readonly (number | null)[], better: "lower" | "higher"): boolean[] {
  const known = values.filter((value) => value !== null);
  const best = better === "lower" ? Math.min(...known) : Math.max(...known);
  const marks = values.map((value) => value === best);
  return marks.every(Boolean) ? marks.map(() => false) : marks;
}
