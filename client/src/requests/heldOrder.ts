/**
 * A list that keeps still while it is scrolled. What is shown keeps its place, even once it no longer
 * matches; rows that belong below it are added, and those that belong among it are counted.
 */
export function holdOrder(
  shown: readonly string[],
  latest: readonly string[],
): { ids: readonly string[]; waiting: number } {
  const isShown = new Set(shown);
  let end = latest.length;
  while (end > 0 && !isShown.has(latest[end - 1]!)) end--;
  return {
    ids: end === latest.length ? shown : [...shown, ...latest.slice(end)],
    waiting: latest.slice(0, end).filter((id) => !isShown.has(id)).length,
  };
}
