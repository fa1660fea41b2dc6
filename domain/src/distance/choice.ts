import * as z from "zod";
import { blankable, openObject, plainDate, recordId, text } from "../records/fields";
import { CLOSED_BY_DEFAULT, isPassageId } from "./passages";
import type { RouteQuery } from "./seaRoute";

/** An end of a route: a listed port, or else a position. */
const placeSchema = openObject({
  portId: blankable(recordId),
  name: text(200),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** What a member has chosen of a route so far. */
export const routeChoiceSchema = openObject({
  from: blankable(placeSchema),
  to: blankable(placeSchema),
  closed: z.array(text(40)).max(40).default(CLOSED_BY_DEFAULT),
  /** The day whose ECAs apply. Blank is the day of measuring. */
  date: blankable(plainDate),
});

export type Place = z.output<typeof placeSchema>;
export type RouteChoice = z.output<typeof routeChoiceSchema>;

export const NO_ROUTE_CHOSEN: RouteChoice = {
  from: null,
  to: null,
  closed: CLOSED_BY_DEFAULT,
  date: null,
};

/** The question for the router, once both ends are chosen. */
export function queryOf({ from, to, closed, date }: RouteChoice, today: string): RouteQuery | null {
  if (!from || !to) return null;
  const endAt = ({ lat, lon, portId }: Place) => ({ lat, lon, isPort: portId !== null });
  return {
    from: endAt(from),
    to: endAt(to),
    closed: closed.filter(isPassageId),
    date: date ?? today,
  };
}

/** Such as "Santos to Qingdao". */
export function routeLabel({ from, to }: RouteChoice): string | null {
  return from && to && `${from.name} to ${to.name}`;
}
