import { PASSAGE_IDS } from "@maritime/domain/distance/passages";
import { CANALS, FAIRWAYS } from "./drawn/channels";
import { GATES } from "./drawn/gates";
import { readPoints } from "./drawn/points";
import { mileCost, stepKey, type Flood, type Step } from "./flood";
import { simplifyTrail } from "./simplify";
import type { MappedWater } from "./sources";

/** A fairway's point moves up to this many quarter minutes, to lie on the mapped water. */
const SNAP_STEPS = 5;

export interface Channel {
  name: string;
  /** Every cell along it, and those at which it turns. */
  trail: Step[];
  turns: Step[];
}

export interface Channels {
  plain: Channel[];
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
  return {
    plain: [
      ...Object.entries(CANALS).map(([name, text]) => drawChannel(name, stepsOf(text), straight)),
      ...Object.entries(FAIRWAYS).map(([name, text]) => {
        const points = stepsOf(text).map((point) => snap(water, point));
        return drawChannel(name, points, traced);
      }),
    ],
    gateSides: PASSAGE_IDS.flatMap((id) =>
      GATES[id].sides.map((side) => drawChannel(id, stepsOf(side), straight)),
    ),
  };
}
