import { CLOSED_BY_DEFAULT, type PassageId } from "@maritime/domain/distance/passages";
import { findSeaRoute, type RouteEnd, type SeaRoute } from "@maritime/domain/distance/seaRoute";
import { findCataloguePort } from "@maritime/domain/ports/catalogue";
import { loadSeaChart } from "../../../scripts/sea-chart/chartFile";

export const chart = loadSeaChart();

/** A catalogue port's id, a typed position, or any other end. */
type End = string | [lat: number, lon: number] | RouteEnd;

interface Options {
  closed?: PassageId[];
  open?: PassageId[];
  date?: string;
}

function endOf(end: End): RouteEnd {
  if (Array.isArray(end)) return { lat: end[0], lon: end[1], isPort: false };
  return typeof end === "string" ? { ...findCataloguePort(end)!, isPort: true } : end;
}

export function attempt(from: End, to: End, options: Options = {}) {
  const { closed = [], open = [], date = "2027-01-06" } = options;
  const shut = [...CLOSED_BY_DEFAULT.filter((id) => !open.includes(id)), ...closed];
  return findSeaRoute(chart, { from: endOf(from), to: endOf(to), closed: shut, date });
}

export function sail(from: End, to: End, options?: Options): SeaRoute {
  const route = attempt(from, to, options);
  if ("error" in route) throw new Error(`${route.error}: ${JSON.stringify([from, to])}`);
  return route;
}
