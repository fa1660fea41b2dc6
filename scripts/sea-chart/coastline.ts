import { gridSpot } from "@maritime/domain/distance/chart/pointSet";
import type { SeaMask } from "@maritime/domain/distance/chart/seaMask";
import type { Spot } from "@maritime/domain/distance/sphere";
import { Bitmap, SIDES } from "./bitmap";
import type { Step } from "./flood";
import { CELL_STEPS } from "./openWater";
import { simplify } from "./simplify";

/** Waypoints stand this many cells further off the coast, where there is room. */
const OFFING_CELLS = 3;
const TOLERANCE_NM = 2.5;
const NORTH = 3;

/** Whether a cell can become land without closing a strait or joining two shores. */
function isSpare(water: Bitmap, x: number, y: number): boolean {
  let openings = 0;
  for (let side = 0; side < 4; side++) {
    const a = SIDES[side]!;
    const b = SIDES[(side + 1) % 4]!;
    const joinsNext = water.has(x + b[0], y + b[1]) && water.has(x + a[0] + b[0], y + a[1] + b[1]);
    if (water.has(x + a[0], y + a[1]) && !joinsNext) openings++;
  }
  return openings === 1;
}

/** The open water less a strip along each shore. A narrow strait keeps its middle. */
function standOff(open: Bitmap): Bitmap {
  const water = open.copy();
  for (let round = 0; round < OFFING_CELLS; round++) {
    const rim = water.rim();
    // Cells go by turns, like the squares of a chessboard, or one sweep would fill a whole fjord.
    for (let turn = 0; turn < 4; turn++) {
      rim.forEach((x, y) => {
        if ((x & 1) + 2 * (y & 1) === turn && isSpare(water, x, y)) water.remove(x, y);
      });
    }
  }
  return water;
}

/** Walks once round a shore with the land on the left, from a cell with land to its north. */
function walkShore(water: Bitmap, startX: number, startY: number, walked: Bitmap): Step[] {
  const centre = (x: number, y: number): Step => [x * CELL_STEPS + 2, y * CELL_STEPS + 2];
  const ring = [centre(startX, startY)];
  let [x, y, landward] = [startX, startY, NORTH];
  const moveIfWater = (side: number) => {
    const [dx, dy] = SIDES[side]!;
    if (!water.has(x + dx, y + dy)) return false;
    [x, y] = [water.wrap(x + dx), y + dy];
    ring.push(centre(x, y));
    return true;
  };
  do {
    if (landward === NORTH) walked.add(x, y);
    const ahead = (landward + 1) % 4;
    if (!moveIfWater(ahead)) landward = ahead;
    else if (moveIfWater(landward)) landward = (landward + 3) % 4;
  } while (x !== startX || y !== startY || landward !== NORTH);
  return ring;
}

function turnsRight(a: Spot, b: Spot, c: Spot): boolean {
  const volume =
    a.x * (b.y * c.z - b.z * c.y) + a.y * (b.z * c.x - b.x * c.z) + a.z * (b.x * c.y - b.y * c.x);
  return volume < -1e-12;
}

/** The ring's headlands, and only those of its bays that the next headland is hidden without. */
function pickCorners(ring: Step[], mask: SeaMask): Step[] {
  const spots = ring.map((step) => gridSpot(...step));
  const corners = simplify(spots, TOLERANCE_NM, (from, to) => mask.isClear(from, to));
  const kept = [0];
  for (let index = 1; index < corners.length - 1; index++) {
    const [before, here, after] = corners.slice(index - 1, index + 2).map((at) => spots[at]!);
    const isBay = turnsRight(before!, here!, after!) && mask.isClear(spots[kept.at(-1)!]!, after!);
    if (!isBay) kept.push(corners[index]!);
  }
  return kept.map((index) => ring[index]!);
}

/** For each shore, a ring of waypoints in which each sees the next, so it can be sailed round. */
export function coastalRings(open: Bitmap, mask: SeaMask): Step[][] {
  const water = standOff(open);
  const walked = new Bitmap(open.perDegree);
  const rings: Step[][] = [];
  water.rim().forEach((x, y) => {
    if (water.has(x, y + 1) || walked.has(x, y)) return;
    rings.push(pickCorners(walkShore(water, x, y, walked), mask));
  });
  return rings;
}
