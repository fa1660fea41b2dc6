/** Builds domain/data/coastline.json, the outline that maps draw when there is no Google view. */
import { writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { geoMercator, geoPath } from "d3-geo";
import type { GeometryCollection, MultiPolygon } from "geojson";
import { feature } from "topojson-client";

/** Mercator, with a hundredth of a degree of longitude as its unit. */
const projection = geoMercator()
  .scale(18_000 / Math.PI)
  .translate([0, 0])
  .precision(0);
/** Lakes narrower than this many units are left out. */
const SMALLEST_LAKE = 120;

type Ring = [x: number, y: number][];

const load = createRequire(import.meta.url);

function land(): Ring[] {
  const world = load("world-atlas/land-50m.json");
  const rings: Ring[] = [];
  const lineTo = (x: number, y: number): void => void rings.at(-1)?.push([x, y]);
  const moveTo = (x: number, y: number): void => void rings.push([[x, y]]);
  const pen = { moveTo, lineTo, beginPath() {}, closePath() {}, arc() {} };
  geoPath(projection, pen)(feature(world, world.objects.land));
  return rings;
}

function lakes(): Ring[] {
  const all: GeometryCollection<MultiPolygon> = load("@geo-maps/earth-lakes-2km5/map.geo.json");
  const span = (values: number[]): number => Math.max(...values) - Math.min(...values);
  return all.geometries
    .flatMap(({ coordinates }) => coordinates)
    .map(([shore = []]) => shore.map((point) => projection(point as [number, number])!))
    .filter((ring) => [0, 1].every((axis) => span(ring.map((p) => p[axis]!)) > SMALLEST_LAKE));
}

/** Whole units, each point as its step from the one before. */
function steps(ring: Ring): number[] {
  const whole = ring.flat().map(Math.round);
  return whole.map((value, index) => value - (whole[index - 2] ?? 0));
}

writeFileSync(
  new URL("../../domain/data/coastline.json", import.meta.url),
  `${JSON.stringify({ land: land().map(steps), lakes: lakes().map(steps) })}\n`,
);
