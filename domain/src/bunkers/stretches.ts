import type { SeaRoute } from "../distance/seaRoute";
import { roundTo } from "../numbers/round";
import type { Condition } from "./fuel";
import type { Stretch } from "./route";

/** A route cut at the ECA borders. The borders are rounded, so the stretches add up to the whole. */
export function stretchesOf({ nm, crossings }: SeaRoute, condition: Condition): Stretch[] {
  const borders = crossings.flatMap(({ entryNm, exitNm }) => [entryNm, exitNm]);
  const marks = [0, ...borders, nm].map((miles) => roundTo(miles, 1));
  return marks
    .slice(1)
    .map((end, index) => ({ condition, nm: roundTo(end - marks[index]!, 1), eca: index % 2 === 1 }))
    .filter((stretch) => stretch.nm > 0);
}
