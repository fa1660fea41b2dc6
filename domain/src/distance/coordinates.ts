import { CoordinateFormat } from "coordinate-format";
import * as z from "zod";
import type { Position } from "../ports/port";

const AXES = {
  lat: { letters: "NS", limit: 90, examples: "51.9 or 51 54.0 N" },
  lon: { letters: "EW", limit: 180, examples: "-4.5 or 4 30.0 W" },
} as const;

type Axis = keyof typeof AXES;

const LAYOUT = /^([NSEW]?) *([-+]?) *(\d[\d. -]*?) *([NSEW]?)$/;
const FIGURE = /^\d+(\.\d+)?$/;
/** Degrees and minutes run together, as in a noon report: 5154.0N, 00428E. */
const PACKED = /^(\d{2,3})(\d{2}(?:\.\d+)?)$/;

/** Degrees from decimal degrees, or from degrees, minutes and seconds; otherwise what is wrong. */
function readCoordinate(typed: string, axis: Axis): number | string {
  const { letters, limit, examples } = AXES[axis];
  const plain = typed
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/(\d),(\d)/g, "$1.$2")
    .replace(/[°º˚'′’´"″”:\s]+/g, " ")
    .trim();
  const [, before = "", sign, figures = "", after = ""] = LAYOUT.exec(plain) ?? [];
  const letter = before + after;
  const parts = (letter && PACKED.exec(figures)?.slice(1)) || figures.split(/[ -]+/);
  const isWellFormed =
    parts.length <= 3 &&
    parts.every((part, index) => FIGURE.test(part) && (!part.includes(".") || !parts[index + 1]));
  if (!isWellFormed || letter.length > 1) return `Type one figure, such as ${examples}.`;
  if (!letters.includes(letter)) return `Use ${letters[0]} or ${letters[1]} here.`;
  if (letter && sign) return "Use a sign or a letter, not both.";

  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60) return "Minutes and seconds must be below 60.";
  const size = degrees + minutes / 60 + seconds / 3600;
  if (size > limit) return `Must be ${limit}° or less.`;
  return sign === "-" || letter === letters[1] ? -size : size;
}

function coordinate(axis: Axis) {
  return z.string().transform((typed, context) => {
    const reading = readCoordinate(typed, axis);
    if (typeof reading === "number") return reading;
    context.addIssue({ code: "custom", message: reading });
    return z.NEVER;
  });
}

export const typedPositionSchema = z.object({ lat: coordinate("lat"), lon: coordinate("lon") });

const MINUTES = new CoordinateFormat("minutes", { precision: 1 });

/** Degrees and decimal minutes, latitude first. */
export function formatPosition({ lat, lon }: Position): string {
  // Rounded first, so that 59.96 minutes carries into the next degree.
  const toTenths = (degrees: number) => Math.round(degrees * 600) / 600;
  return `${MINUTES.latitude(toTenths(lat))} ${MINUTES.longitude(toTenths(lon))}`;
}
