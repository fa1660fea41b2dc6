import type { SeaChart } from "@maritime/domain/distance/chart/seaChart";
import { findSeaRoute, type RouteQuery, type SeaRoute } from "@maritime/domain/distance/seaRoute";
import { roundTo } from "@maritime/domain/numbers/round";

export type Answer = (Omit<SeaRoute, "crossings"> & { zones: string[] }) | { error: string };

/** One line of the command's output. A zone that is entered twice is named once. */
export function answer(chart: SeaChart, query: RouteQuery): Answer {
  const route = findSeaRoute(chart, query);
  if ("error" in route) return { error: route.error };
  return {
    nm: roundTo(route.nm, 3),
    ecaNm: roundTo(route.ecaNm, 3),
    zones: [...new Set(route.crossings.map(({ zoneId }) => zoneId))],
    passages: route.passages,
    line: route.line.map(([lat, lon]) => [roundTo(lat, 6), roundTo(lon, 6)]),
  };
}
