import type { ChartSections } from "@maritime/domain/distance/chart/file";
import type { Position } from "@maritime/domain/ports/port";
import { Bitmap, SIDES } from "./bitmap";
import type { Channel } from "./channels";
import { MILE_COSTS, mileCost, stepKey, type Flood, type Step } from "./flood";
import { Forest } from "./forest";
import { CELL_STEPS, countSteps } from "./openWater";
import type { MappedWater } from "./sources";

/** A port whose way to the sea costs more than this is on no navigable water. */
const PORT_COST_LIMIT = 1200;
/** Inshore water gets approaches this far in from the open sea, and between these latitudes. */
const INSHORE_COST_LIMIT = 150;
const INSHORE_LATS = [-57, 72] as const;
/** Inshore water has an approach, or open water, within this many cells. */
const SERVED_CELLS = 3;
/** Of a cell's 16 steps, how many must be afloat for it to be a waterway, and to be sea. */
const WATERWAY_STEPS = 3;
const SEA_STEPS = 7;

interface Surroundings {
  water: MappedWater;
  open: Bitmap;
  land: Bitmap;
  channels: Channel[];
  flood: Flood;
}

const cellOf = (step: number) => Math.floor(step / CELL_STEPS);

function addSquare(cells: Bitmap, x: number, y: number, radius: number): void {
  for (let row = y - radius; row <= y + radius; row++)
    cells.addRun(row, x - radius, x + radius + 1);
}

/** The cheapest way from each port to open water or a channel, bridging gaps in its river. */
function portTrails({ water, open, channels, flood }: Surroundings, ports: Position[]): Step[][] {
  const onChannel = new Bitmap(water.wet.perDegree);
  for (const [x, y] of channels.flatMap(({ trail }) => trail)) onChannel.addRun(y, x, x + 2);
  const isOut = (x: number, y: number) => open.has(cellOf(x), cellOf(y)) || onChannel.has(x, y);
  return ports.flatMap(({ lat, lon }) => {
    flood.clear().addSource(water.wet.column(lon), water.wet.row(lat));
    const mouth = flood.spread((x, y) => mileCost(water, x, y), PORT_COST_LIMIT, isOut);
    return mouth ? [flood.trail(mouth).reverse()] : [];
  });
}

/** Floods the mapped water inwards from open water and channels. Returns the cells it enters. */
function floodInshore({ water, open, channels, flood }: Surroundings): Bitmap {
  const costOfMile = (x: number, y: number) => {
    const cost = open.has(cellOf(x), cellOf(y)) ? MILE_COSTS.dry : mileCost(water, x, y);
    return cost === MILE_COSTS.dry ? Infinity : cost;
  };
  flood.clear();
  for (const step of channels.flatMap(({ trail }) => trail)) flood.addSource(...step);
  open.rim().forEach((x, y) => {
    if (y < open.row(INSHORE_LATS[0]) || y > open.row(INSHORE_LATS[1])) return;
    for (let step = 0; step < CELL_STEPS ** 2; step++) {
      const column = x * CELL_STEPS + (step % CELL_STEPS);
      const row = y * CELL_STEPS + cellOf(step);
      const leadsIn = SIDES.some((side) => costOfMile(column + side[0], row + side[1]) < Infinity);
      if (leadsIn) flood.addSource(column, row);
    }
  });
  const entered = new Bitmap(open.perDegree);
  flood.spread(costOfMile, INSHORE_COST_LIMIT, (x, y) => {
    entered.add(cellOf(x), cellOf(y));
    return false;
  });
  return entered;
}

/**
 * The approaches of the catalogue's ports, then enough others to serve all inshore water, where
 * ports that are imported later and typed positions may lie.
 */
export function buildApproaches(
  surroundings: Surroundings,
  ports: Position[],
): Pick<ChartSections, "shelteredRuns" | `approach${"Columns" | "Rows" | "Steps"}`> {
  const { water, open, land, channels, flood } = surroundings;
  const forest = new Forest();
  const served = open.copy();
  const serve = (trail: Step[]) => {
    for (const [x, y] of trail) addSquare(served, cellOf(x), cellOf(y), SERVED_CELLS);
  };
  const byOpen = open.copy();
  open.rim().forEach((x, y) => {
    addSquare(served, x, y, SERVED_CELLS - 1);
    addSquare(byOpen, x, y, 1);
  });
  for (const { trail } of channels) serve(trail);
  for (const trail of portTrails(surroundings, ports)) serve(forest.add(trail));

  const sheltered = new Bitmap(open.perDegree);
  sheltered.words.set(land.words.map((word, index) => ~(word | byOpen.words[index]!)));
  const heads: { step: Step; cost: number }[] = [];
  floodInshore(surroundings).forEach((x, y) => {
    if (byOpen.has(x, y)) return;
    let head: (typeof heads)[number] | undefined;
    const afloat = countSteps(x, y, (column, row) => {
      const cost = flood.costAt(column, row);
      if (cost > INSHORE_COST_LIMIT || !water.wet.has(column, row)) return false;
      if (!head || cost < head.cost) head = { step: [column, row], cost };
      return true;
    });
    if (afloat >= SEA_STEPS) sheltered.add(x, y);
    if (head && afloat >= WATERWAY_STEPS) heads.push(head);
  });
  heads.sort((a, b) => b.cost - a.cost || stepKey(a.step) - stepKey(b.step));
  for (const { step } of heads) {
    if (!served.has(cellOf(step[0]), cellOf(step[1]))) serve(forest.add(flood.trail(step)));
  }
  return { shelteredRuns: sheltered.runBounds(), ...forest.toSections() };
}
