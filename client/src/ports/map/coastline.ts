import { type Frame, WORLD_WIDTH } from "./frame";

/** A closed shore on the Mercator sheet, as x, y, x, y…, with its bounds. */
export interface Shore {
  points: Int32Array;
  west: number;
  east: number;
  north: number;
  south: number;
}

export interface Coastline {
  land: Shore[];
  lakes: Shore[];
}

/** Shores are cut this many points outside the map, where the cut cannot be seen. */
const OVERHANG = 60;

function shoreFrom(steps: number[]): Shore {
  const points = new Int32Array(steps.length);
  const shore = { points, west: Infinity, east: -Infinity, north: Infinity, south: -Infinity };
  for (let index = 0, x = 0, y = 0; index < steps.length; index += 2) {
    points[index] = x += steps[index]!;
    points[index + 1] = y += steps[index + 1]!;
    if (x < shore.west) shore.west = x;
    if (x > shore.east) shore.east = x;
    if (y < shore.north) shore.north = y;
    if (y > shore.south) shore.south = y;
  }
  return shore;
}

let loaded: Coastline | undefined;

export async function loadCoastline(): Promise<Coastline> {
  const { default: data } = await import("@maritime/domain/data/coastline.json");
  return (loaded ??= { land: data.land.map(shoreFrom), lakes: data.lakes.map(shoreFrom) });
}

function outline({ points }: Shore, left: number, { top, scale, width, height }: Frame): string {
  const corners: string[] = [];
  let lastX = Infinity;
  let lastY = Infinity;
  for (let index = 0; index < points.length; index += 2) {
    const x = Math.max(-OVERHANG, Math.min(width + OVERHANG, (points[index]! - left) / scale));
    const y = Math.max(-OVERHANG, Math.min(height + OVERHANG, (points[index + 1]! - top) / scale));
    const unseen =
      x <= -OVERHANG || y <= -OVERHANG || x >= width + OVERHANG || y >= height + OVERHANG;
    if (Math.abs(x - lastX) + Math.abs(y - lastY) < (unseen ? OVERHANG / 4 : 1.5)) continue;
    corners.push(`${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`);
    lastX = x;
    lastY = y;
  }
  return corners.length > 2 ? `M${corners.join(" ")}Z` : "";
}

/** The SVG path of the shores in a frame, from every copy of the world that it shows. */
export function shorePath(shores: readonly Shore[], frame: Frame): string {
  const right = frame.left + frame.width * frame.scale;
  const bottom = frame.top + frame.height * frame.scale;
  let path = "";
  const lastCopy = Math.round(right / WORLD_WIDTH);
  for (let copy = Math.round(frame.left / WORLD_WIDTH); copy <= lastCopy; copy++) {
    const shift = copy * WORLD_WIDTH;
    for (const shore of shores) {
      if (shore.east + shift < frame.left || shore.west + shift > right) continue;
      if (shore.south < frame.top || shore.north > bottom) continue;
      path += outline(shore, frame.left - shift, frame);
    }
  }
  return path;
}
