import type { Position } from "../ports/port";

/** The mean radius of the Earth, at 1,852 metres to the mile. */
export const EARTH_RADIUS_NM = 3440.065;
export const RADIANS = Math.PI / 180;

/** A position with its unit vector, so that neither 180° nor a pole is a special case. */
export interface Spot extends Position {
  x: number;
  y: number;
  z: number;
}

export function spotAt(lat: number, lon: number): Spot {
  const girth = Math.cos(lat * RADIANS);
  const x = girth * Math.cos(lon * RADIANS);
  const y = girth * Math.sin(lon * RADIANS);
  return { lat, lon, x, y, z: Math.sin(lat * RADIANS) };
}

/** The spot in the direction of `a × weightA + b × weightB`. */
function blend(a: Spot, weightA: number, b: Spot, weightB: number): Spot {
  const sumX = a.x * weightA + b.x * weightB;
  const sumY = a.y * weightA + b.y * weightB;
  const sumZ = a.z * weightA + b.z * weightB;
  const length = Math.sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ);
  const z = sumZ / length;
  const lon = Math.atan2(sumY, sumX) / RADIANS;
  return { lat: Math.asin(z) / RADIANS, lon, x: sumX / length, y: sumY / length, z };
}

export function midway(a: Spot, b: Spot): Spot {
  return blend(a, 1, b, 1);
}

/** Great-circle miles. */
export function arcNm(a: Spot, b: Spot): number {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  const dz = a.z - b.z;
  const halfChord = Math.sqrt(dx * dx + dy * dy + dz * dz) / 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(halfChord < 1 ? halfChord : 1);
}

export function pathNm(path: readonly Spot[]): number {
  let nm = 0;
  for (let index = 1; index < path.length; index++) nm += arcNm(path[index - 1]!, path[index]!);
  return nm;
}

/** The spot that lies a share of the way along the great circle from `a` to `b`. */
export function between(a: Spot, b: Spot, share: number): Spot {
  const angle = arcNm(a, b) / EARTH_RADIUS_NM;
  if (angle === 0) return a;
  return blend(a, Math.sin((1 - share) * angle), b, Math.sin(share * angle));
}

/** The spot of a short leg that is nearest to `spot`. */
export function footOn(a: Spot, b: Spot, spot: Spot): Spot {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const dz = b.z - a.z;
  const reach = (spot.x - a.x) * dx + (spot.y - a.y) * dy + (spot.z - a.z) * dz;
  const square = dx * dx + dy * dy + dz * dz;
  if (reach <= 0) return a;
  return reach >= square ? b : blend(a, square - reach, b, reach);
}

/** The same path with points added along its great circles, so that no leg exceeds `stepNm`. */
export function densify(path: readonly Spot[], stepNm: number): Spot[] {
  const dense = path.slice(0, 1);
  for (let index = 1; index < path.length; index++) {
    const from = path[index - 1]!;
    const to = path[index]!;
    const steps = Math.ceil(arcNm(from, to) / stepNm);
    for (let step = 1; step < steps; step++) dense.push(between(from, to, step / steps));
    if (steps > 0) dense.push(to);
  }
  return dense;
}

/** Which of `count` equal sectors around `origin` holds the course to `spot`. */
export function sectorOf(origin: Spot, spot: Spot, count: number): number {
  const east = origin.x * spot.y - origin.y * spot.x;
  const north = spot.z - origin.z * (origin.x * spot.x + origin.y * spot.y + origin.z * spot.z);
  return Math.floor((Math.atan2(east, north) / (2 * Math.PI) + 1) * count) % count;
}
