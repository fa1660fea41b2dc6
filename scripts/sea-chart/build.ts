// Builds domain/data/sea-chart.bin. See docs/distance.md.
import { writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { encodeChart } from "@maritime/domain/distance/chart/file";
import { gridSpot } from "@maritime/domain/distance/chart/pointSet";
import { SeaMask } from "@maritime/domain/distance/chart/seaMask";
import { catalogue } from "@maritime/domain/ports/catalogue";
import { buildApproaches } from "./approaches";
import { drawChannels, type Channels } from "./channels";
import { CHART_FILE } from "./chartFile";
import { Flood, stepKey } from "./flood";
import { buildGraph } from "./graph";
import { coastRunsOf, drawBarriers, findOpenWater } from "./openWater";
import { readLand, readMappedWater } from "./sources";

function stage<Result>(name: string, run: () => Result): Result {
  const started = performance.now();
  const result = run();
  console.log(`${name}: ${((performance.now() - started) / 1000).toFixed(1)} s`);
  return result;
}

/** A channel that starts ashore would lead nowhere, and a gate in open water could be passed by. */
function checkChannels({ plain, gateSides }: Channels, mask: SeaMask): void {
  const all = [...plain, ...gateSides];
  const faults = all.flatMap((channel) => {
    const isGated = gateSides.includes(channel);
    const mouth = channel.turns.at(isGated ? -1 : 0)!;
    const isShared = all.some(
      (other) => other !== channel && other.turns.some((turn) => stepKey(turn) === stepKey(mouth)),
    );
    if (!isShared && !mask.has(gridSpot(...mouth))) return [`${channel.name} starts ashore`];
    const isLeaky = isGated && mask.has(gridSpot(...channel.turns[0]!));
    return isLeaky ? [`${channel.name} has its gate in open water`] : [];
  });
  if (faults.length > 0) throw new Error(faults.join("; "));
}

const water = stage("Mapped water", readMappedWater);
const flood = new Flood();
const drawn = stage("Channels", () => drawChannels(water, flood));
const channels = [...drawn.plain, ...drawn.gateSides];
const barriers = drawBarriers();
const open = stage("Open water", () => {
  const points = channels.flatMap(({ turns }) => turns.map((turn) => gridSpot(...turn)));
  const seeds = points.map(({ lat, lon }) => [lon, lat]);
  return findOpenWater(readLand(), barriers, water, seeds);
});
const runs = { openRuns: open.runBounds(), coastRuns: coastRunsOf(open) };
const mask = new SeaMask(runs.openRuns, runs.coastRuns);
checkChannels(drawn, mask);

const graph = stage("Graph", () => buildGraph(open, mask, drawn));
const approaches = stage("Approaches", () =>
  buildApproaches({ water, open, barriers, channels, flood }, catalogue()),
);
const bytes = encodeChart({ ...runs, ...graph, ...approaches });
writeFileSync(CHART_FILE, bytes);
console.log(
  `${graph.waypointRows.length} waypoints, ${graph.legEnds.length} legs, ` +
    `${approaches.approachRows.length} approach points; ` +
    `${bytes.length} bytes, ${gzipSync(bytes).length} gzipped`,
);
