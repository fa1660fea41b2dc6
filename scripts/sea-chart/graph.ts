import type { ChartSections } from "@maritime/domain/distance/chart/file";
import { PointSet, STEPS_PER_DEGREE } from "@maritime/domain/distance/chart/pointSet";
import { joinLegs } from "@maritime/domain/distance/chart/seaChart";
import type { SeaMask } from "@maritime/domain/distance/chart/seaMask";
import { RADIANS, spotAt } from "@maritime/domain/distance/sphere";
import type { Bitmap } from "./bitmap";
import type { Channels } from "./channels";
import { coastalRings } from "./coastline";
import { ICE_LAT } from "./drawn/shoals";
import { stepKey, type Step } from "./flood";
import { landmarkTables } from "./landmarks";
import { pruneLegs, sightLines, type Pair } from "./legs";

const OCEAN_SPACING_DEGREES = 2.5;
const OCEAN_CLEARANCE_NM = 20;

type GraphSections = Omit<ChartSections, `approach${string}` | `${string}Runs`>;

/** Evenly spread waypoints for open ocean, where no coast is in sight. */
function oceanLattice(mask: SeaMask, coastal: PointSet): Step[] {
  const lattice: Step[] = [];
  for (let lat = -75, row = 0; lat < ICE_LAT; lat += OCEAN_SPACING_DEGREES, row++) {
    const count = Math.ceil((360 * Math.cos(lat * RADIANS)) / OCEAN_SPACING_DEGREES);
    for (let index = 0; index < count; index++) {
      const lon = ((index + (row % 2) / 2 + 0.25) * 360) / count - 180;
      const spot = spotAt(lat, lon);
      if (!mask.has(spot) || coastal.around(spot, OCEAN_CLEARANCE_NM).length > 0) continue;
      lattice.push([Math.floor((lon + 180) * STEPS_PER_DEGREE), (lat + 90) * STEPS_PER_DEGREE]);
    }
  }
  return lattice;
}

function pointSetOf(steps: Step[]): PointSet {
  return new PointSet(
    Int32Array.from(steps, (step) => step[0]),
    Int32Array.from(steps, (step) => step[1]),
  );
}

function chain(waypoints: number[]): Pair[] {
  return waypoints.slice(1).map((to, index) => [waypoints[index]!, to]);
}

function listLegs(pairs: Pair[], size: number): Pick<ChartSections, "legCounts" | "legEnds"> {
  const later = Array.from({ length: size }, () => new Set<number>());
  for (const [a, b] of pairs) if (a !== b) later[Math.min(a, b)]!.add(Math.max(a, b));
  return {
    legCounts: Int32Array.from(later, (ends) => ends.size),
    legEnds: Int32Array.from(later.flatMap((ends) => [...ends].sort((a, b) => a - b))),
  };
}

export function buildGraph(open: Bitmap, mask: SeaMask, channels: Channels): GraphSections {
  const steps: Step[] = [];
  const numbers = new Map<number, number>();
  const waypointAt = (step: Step) => {
    if (!numbers.has(stepKey(step))) numbers.set(stepKey(step), steps.push(step) - 1);
    return numbers.get(stepKey(step))!;
  };

  const shoreLegs = coastalRings(open, mask).flatMap((ring) =>
    chain([...ring, ring[0]!].map(waypointAt)),
  );
  oceanLattice(mask, pointSetOf(steps)).forEach(waypointAt);
  // The two sides of a gate share a place but not a waypoint.
  const gates = channels.gateSides.map(({ turns }) => steps.push(turns[0]!) - 1);
  const channelLegs = [
    ...[...channels.through, ...channels.inland].flatMap(({ turns }) =>
      chain(turns.map(waypointAt)),
    ),
    ...channels.gateSides.flatMap(({ turns }, side) =>
      chain([gates[side]!, ...turns.slice(1).map(waypointAt)]),
    ),
  ];
  const gateLegs = gates.map((waypoint, side): Pair => [waypoint, gates[side ^ 1]!]);

  const waypoints = pointSetOf(steps);
  const spots = steps.map((_, waypoint) => waypoints.spot(waypoint));
  const seaLegs = pruneLegs([...shoreLegs, ...sightLines({ mask, waypoints, spots })], spots);
  const legs = listLegs([...seaLegs, ...channelLegs, ...gateLegs], steps.length);
  return {
    waypointColumns: waypoints.columns,
    waypointRows: waypoints.rows,
    ...legs,
    channelLegs: Int32Array.from(channelLegs.flat()),
    gates: Int32Array.from(gates),
    landmarkTables: landmarkTables(spots, joinLegs(legs, spots), gates),
  };
}
