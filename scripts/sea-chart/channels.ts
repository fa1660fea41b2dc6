import { gridSpot } from "@maritime/domain/distance/chart/pointSet";
import type { SeaMask } from "@maritime/domain/distance/chart/seaMask";
import { PASSAGE_IDS } from "@maritime/domain/distance/passages";
import { CANALS, DREDGED_WAYS, RIVERS, STRAITS } from "./drawn/channels";
import { GATES } from "./drawn/gates";
import { readPoints } from "./drawn/points";
import { mileCost, stepKey, type Flood, type Step } from "./flood";
import { simplifyTrail } from "./simplify";
import type { MappedWater } from "./sources";

/** A traced channel's point moves up to this many quarter minutes, to lie on the mapped water. */
const SNAP_STEPS = 5;

export interface Channel {
  name: string;
  /** Every cell along it, and those at which it turns. */
  trail: Step[];
  turns: Step[];
}

export interface Channels {
  through: Channel[];
  inland: Channel[];
  /** Two for each of PASSAGE_IDS, each starting at the gate. */
  gateSides: Channel[];
}

function snap({ wet }: MappedWater, [x, y]: Step): Step {
  let best: Step = [x, y];
  let nearest = SNAP_STEPS;
  for (let up = -SNAP_STEPS; up <= SNAP_STEPS; up++) {
    for (let across = -SNAP_STEPS; across <= SNAP_STEPS; across++) {
      const away = Math.hypot(across, up);
      if (away < nearest && wet.has(x + across, y + up)) {
        [best, nearest] = [[x + across, y + up], away];
      }
    }
  }
  return best;
}

function drawChannel(name: string, points: Step[], join: (a: Step, b: Step) => Step[]): Channel {
  const legs = points.slice(1).map((point, index) => join(points[index]!, point));
  return {
    name,
    trail: legs.flat(),
    turns: [points[0]!, ...legs.flatMap((leg) => simplifyTrail(leg).slice(1))],
  };
}

function straight([fromX, fromY]: Step, [toX, toY]: Step): Step[] {
  const steps = Math.max(Math.abs(toX - fromX), Math.abs(toY - fromY), 1);
  return Array.from({ length: steps + 1 }, (_, step) => [
    Math.round(fromX + ((toX - fromX) * step) / steps),
    Math.round(fromY + ((toY - fromY) * step) / steps),
  ]);
}

export function drawChannels(water: MappedWater, flood: Flood): Channels {
  const stepsOf = (text: string) =>
    readPoints(text).map(([lon, lat]): Step => [water.wet.column(lon!), water.wet.row(lat!)]);
  const traced = (from: Step, to: Step) => {
    const costOfMile = (x: number, y: number) => mileCost(water, x, y);
    const isStart = (x: number, y: number) => stepKey([x, y]) === stepKey(from);
    flood.clear().addSource(...to);
    return flood.trail(flood.spread(costOfMile, Infinity, isStart)!);
  };
  const drawAll = (straightWays: typeof CANALS, tracedWays: typeof STRAITS) => [
    ...Object.entries(straightWays).map(([name, text]) =>
      drawChannel(name, stepsOf(text), straight),
    ),
    ...Object.entries(tracedWays).map(([name, text]) => {
      const points = stepsOf(text).map((point) => snap(water, point));
      return drawChannel(name, points, traced);
    }),
  ];
  return {
    through: drawAll(CANALS, STRAITS),
    inland: drawAll(DREDGED_WAYS, RIVERS),
    gateSides: PASSAGE_IDS.flatMap((id) =>
      GATES[id].sides.map((side) => drawChannel(id, stepsOf(side), straight)),
    ),
  };
}

/** A channel whose mouth is ashore would lead nowhere, and a gate in open water could be skirted. */
export function checkChannels({ through, inland, gateSides }: Channels, mask: SeaMask): void {
  const all = [...through, ...inland, ...gateSides];
  const faults: string[] = [];
  const checkMouth = (channel: Channel, end: 0 | -1) => {
    const mouth = channel.turns.at(end)!;
    const isShared = all.some(
      (other) => other !== channel && other.turns.some((turn) => stepKey(turn) === stepKey(mouth)),
    );
    if (isShared || mask.has(gridSpot(...mouth))) return;
    faults.push(`${channel.name} ${end === 0 ? "starts" : "ends"} outside open water`);
  };
  for (const channel of [...through, ...inland]) checkMouth(channel, 0);
  for (const channel of [...through, ...gateSides]) checkMouth(channel, -1);
  for (const { name, turns } of gateSides) {
    if (mask.has(gridSpot(...turns[0]!))) faults.push(`${name} has its gate in open water`);
  }
  if (faults.length > 0) throw new Error(faults.join("; "));
}
