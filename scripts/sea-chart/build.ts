// Builds domain/data/sea-chart.bin. See docs/distance.md.
import { writeFileSync } from "node:fs";
import { gzipSync } from "node:zlib";
import { encodeChart } from "@maritime/domain/distance/chart/file";
import { gridSpot } from "@maritime/domain/distance/chart/pointSet";
import { SeaMask } from "@maritime/domain/distance/chart/seaMask";
import { catalogue } from "@maritime/domain/ports/catalogue";
import { buildApproaches } from "./approaches";
import { checkChannels, drawChannels } from "./channels";
import { CHART_FILE } from "./chartFile";
import { Flood } from "./flood";
import { buildGraph } from "./graph";
import { coastRunsOf, findOpenWater } from "./openWater";
import { readLand, readMappedWater } from "./sources";

function stage<Result>(name: string, run: () => Result): Result {
  const started = performance.now();
  const result = run();
  console.log(`${name}: ${((performance.now() - started) / 1000).toFixed(1)} s`);
  return result;
}

const water = stage("Mapped water", readMappedWater);
const flood = new Flood();
const drawn = stage("Channels", () => drawChannels(water, flood));
const channels = [...drawn.through, ...drawn.inland, ...drawn.gateSides];
const land = readLand();
const open = stage("Open water", () => {
  const points = channels.flatMap(({ turns }) => turns.map((turn) => gridSpot(...turn)));
  const seeds = points.map(({ lat, lon }) => [lon, lat]);
  return findOpenWater(land, water, seeds);
});
const runs = { openRuns: open.runBounds(), coastRuns: coastRunsOf(open) };
const mask = new SeaMask(runs.openRuns, runs.coastRuns);
checkChannels(drawn, mask);

const graph = stage("Graph", () => buildGraph(open, mask, drawn));
const approaches = stage("Approaches", () =>
  buildApproaches({ water, open, land, channels, flood }, catalogue()),
);
const bytes = encodeChart({ ...runs, ...graph, ...approaches });
writeFileSync(CHART_FILE, bytes);
console.log(
  `${graph.waypointRows.length} waypoints, ${graph.legEnds.length} legs, ` +
    `${approaches.approachRows.length} approach points; ` +
    `${bytes.length} bytes, ${gzipSync(bytes).length} gzipped`,
);
