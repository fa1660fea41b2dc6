/** The sections of sea-chart.bin, in order. Each is a list of whole numbers. */
const SECTIONS = [
  /** Runs of one-minute cells that a ship may sail through. */
  "openRuns",
  /** Runs of tiles that hold any other cell. */
  "coastRuns",
  /** Runs of cells that are sea but not sailed through: banks, bays and estuaries. */
  "shelteredRuns",
  "waypointColumns",
  "waypointRows",
  /** For each waypoint, how many of its legs lead to a later one; then those waypoints. */
  "legCounts",
  "legEnds",
  /** The pairs of waypoints that drawn channels join. */
  "channelLegs",
  /** The pair of waypoints, one each side of the gate, for each of PASSAGE_IDS. */
  "gates",
  /** Half miles from each landmark to every waypoint, with the major passages shut. */
  "landmarkTables",
  "approachColumns",
  "approachRows",
  /** How many points back the next one to seaward is; 0 at a mouth. */
  "approachSteps",
] as const;

export type ChartSections<List = Int32Array> = Record<(typeof SECTIONS)[number], List>;

const SIGNATURE = [0x53, 0x45, 0x41, 1];

/** Each number is stored as its difference from the last, zigzagged, seven bits to a byte. */
export function encodeChart(sections: ChartSections<ArrayLike<number>>): Uint8Array {
  const bytes = [...SIGNATURE];
  const write = (value: number) => {
    let rest = ((value << 1) ^ (value >> 31)) >>> 0;
    for (; rest > 127; rest >>>= 7) bytes.push((rest & 127) | 128);
    bytes.push(rest);
  };
  for (const name of SECTIONS) {
    const values = sections[name];
    write(values.length);
    for (let index = 0; index < values.length; index++) {
      write(values[index]! - (values[index - 1] ?? 0));
    }
  }
  return Uint8Array.from(bytes);
}

/** Fills `values` from `offset` on, and returns the offset after them. */
function readInto(values: Int32Array, bytes: Uint8Array, offset: number): number {
  let value = 0;
  for (let index = 0, count = values.length; index < count; index++) {
    let byte = bytes[offset++]!;
    let zigzag = byte & 127;
    for (let shift = 7; byte > 127; shift += 7) {
      byte = bytes[offset++]!;
      zigzag |= (byte & 127) << shift;
    }
    value += (zigzag >>> 1) ^ -(zigzag & 1);
    values[index] = value;
  }
  return offset;
}

export function decodeChart(bytes: Uint8Array): ChartSections {
  const damaged = () => new Error("The sea chart is damaged or of another version.");
  if (SIGNATURE.some((byte, index) => bytes[index] !== byte)) throw damaged();

  const sections: Partial<ChartSections> = {};
  const count = new Int32Array(1);
  let offset = SIGNATURE.length;
  for (const name of SECTIONS) {
    offset = readInto(count, bytes, offset);
    if (count[0]! < 0 || count[0]! > bytes.length - offset) throw damaged();
    const values = new Int32Array(count[0]!);
    offset = readInto(values, bytes, offset);
    sections[name] = values;
  }
  if (offset !== bytes.length) throw damaged();
  return sections as ChartSections;
}
