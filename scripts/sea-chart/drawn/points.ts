import type { Outline } from "../bitmap";

/** Reads "lat,lon lat,lon ...". */
export function readPoints(text: string): Outline {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(",").map(Number).reverse());
}
