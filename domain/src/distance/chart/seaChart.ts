import { arcNm, type Spot } from "../sphere";
import { decodeChart, type ChartSections } from "./file";
import { PointSet } from "./pointSet";
import { SeaMask, Waters } from "./seaMask";

/** No leg of a channel or an approach is longer, so its ends lead a search to it. */
export const LONGEST_INSHORE_LEG_NM = 8;

/** A landmark table counts in these, and gives UNREACHED where no way exists. */
export const TABLE_UNIT_NM = 0.5;
export const UNREACHED = 65_535;

/** The legs from waypoint `w` are numbered from `starts[w]` up to `starts[w + 1]`. */
export interface Legs {
  starts: Int32Array;
  ends: Int32Array;
  nm: Float32Array;
}

export interface SeaChart {
  mask: SeaMask;
  sheltered: Waters;
  waypoints: PointSet;
  spots: readonly Spot[];
  legs: Legs;
  /** The waypoints that a drawn channel joins to each of its own. */
  channels: ReadonlyMap<number, readonly number[]>;
  /** Two waypoints for each of PASSAGE_IDS. They share a place, and only the gate joins them. */
  gates: Int32Array;
  /**
   * Each waypoint's distances to the landmarks, side by side. The first landmarks are the two sides
   * of each of MAJOR_PASSAGES.
   */
  landmarks: { count: number; table: Uint16Array };
  /** Trees of river and harbour approaches, each rooted in open water or on a channel. */
  approaches: PointSet;
  approachSteps: Int32Array;
}

/** The file lists each leg once. The search needs it from both ends, with its length. */
export function joinLegs(
  { legCounts, legEnds }: Pick<ChartSections, "legCounts" | "legEnds">,
  spots: readonly Spot[],
): Legs {
  const size = spots.length;
  const starts = new Int32Array(size + 1);
  starts.set(legCounts);
  for (let leg = 0; leg < legEnds.length; leg++) starts[legEnds[leg]!]!++;
  for (let waypoint = 1; waypoint <= size; waypoint++) starts[waypoint]! += starts[waypoint - 1]!;

  const ends = new Int32Array(2 * legEnds.length);
  const nm = new Float32Array(ends.length);
  for (let from = 0, leg = 0; from < size; from++) {
    for (const last = leg + legCounts[from]!; leg < last; leg++) {
      const to = legEnds[leg]!;
      const out = --starts[from]!;
      const back = --starts[to]!;
      ends[out] = to;
      ends[back] = from;
      nm[out] = nm[back] = arcNm(spots[from]!, spots[to]!);
    }
  }
  return { starts, ends, nm };
}

function joinChannels(pairs: Int32Array): Map<number, number[]> {
  const channels = new Map<number, number[]>();
  pairs.forEach((waypoint, index) => {
    channels.set(waypoint, [...(channels.get(waypoint) ?? []), pairs[index ^ 1]!]);
  });
  return channels;
}

/** Table by table compresses better; waypoint by waypoint is what the search reads. */
function interleave(tables: Int32Array, size: number): SeaChart["landmarks"] {
  const count = tables.length / size;
  const table = new Uint16Array(tables.length);
  for (let landmark = 0, read = 0; landmark < count; landmark++) {
    for (let at = landmark, end = table.length; at < end; at += count) table[at] = tables[read++]!;
  }
  return { count, table };
}

/** Reads the bytes of data/sea-chart.bin. */
export function readSeaChart(bytes: Uint8Array): SeaChart {
  const file = decodeChart(bytes);
  const waypoints = new PointSet(file.waypointColumns, file.waypointRows);
  const { size } = waypoints;
  const spots = Array.from({ length: size }, (_, waypoint) => waypoints.spot(waypoint));
  return {
    mask: new SeaMask(file.openRuns, file.coastRuns),
    sheltered: new Waters(file.shelteredRuns),
    waypoints,
    spots,
    legs: joinLegs(file, spots),
    channels: joinChannels(file.channelLegs),
    gates: file.gates,
    landmarks: interleave(file.landmarkTables, size),
    approaches: new PointSet(file.approachColumns, file.approachRows),
    approachSteps: file.approachSteps,
  };
}
