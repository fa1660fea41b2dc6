import { cellCentre, cellOf, MASK_WIDTH } from "@maritime/domain/distance/chart/seaMask";
import { CLOSED_BY_DEFAULT, PASSAGE_IDS } from "@maritime/domain/distance/passages";
import { findPath } from "@maritime/domain/distance/router/findPath";
import { findWayOut, isAtSea } from "@maritime/domain/distance/router/wayOut";
import {
  arcNm,
  densify,
  footOn,
  pathNm,
  spotAt,
  type Spot,
} from "@maritime/domain/distance/sphere";
import { zoneAt } from "@maritime/domain/eca/zones";
import { catalogue } from "@maritime/domain/ports/catalogue";
import type { Position } from "@maritime/domain/ports/port";
import fc from "fast-check";
import { expect, it } from "vitest";
import { readLand } from "../../../scripts/sea-chart/sources";
import { attempt, chart, sail } from "./support";

const SEEDED = { seed: 151, numRuns: 300, endOnFailure: true };

const isOnCaspian = ({ lat, lon }: Position) => lat > 36 && lat < 48 && lon > 46 && lon < 55;
const seagoing = catalogue().filter((port) => !isOnCaspian(port));
const spotOf = ({ lat, lon }: Position) => spotAt(lat, lon);

const ports = fc.constantFrom(...seagoing).map(({ lat, lon }) => ({ lat, lon, isPort: true }));
const offset = fc.integer({ min: -300, max: 300 }).map((thousandths) => thousandths / 1000);
const coastal = fc
  .tuple(fc.noBias(fc.nat(chart.spots.length - 1)), fc.noBias(offset), fc.noBias(offset))
  .map(([waypoint, north, east]) => {
    const { lat, lon } = chart.spots[waypoint]!;
    return { lat: lat + north, lon: ((lon + east + 540) % 360) - 180, isPort: false };
  })
  .filter((end) => !isOnCaspian(end) && isAtSea(chart, spotOf(end)));
const ends = fc.noBias(fc.oneof(ports, coastal));

it("joins every seagoing catalogue port to Singapore", () => {
  const cutOff = seagoing.filter(({ id }) => "error" in attempt(id, "SGSIN"));
  expect(cutOff.map(({ id, name }) => `${id} ${name}`)).toEqual([]);
});

it("joins every position at sea to Singapore, however close inshore", () => {
  fc.assert(
    fc.property(coastal, (end) => !("error" in attempt(end, "SGSIN"))),
    { ...SEEDED, numRuns: 3000 },
  );
});

it("gives the length of the line, never less than the great circle, and the same reversed", () => {
  fc.assert(
    fc.property(ends, ends, (from, to) => {
      const [out, back] = [sail(from, to), sail(to, from)];
      expect(out.nm).toBeCloseTo(pathNm(out.line.map(([lat, lon]) => spotAt(lat, lon))), 3);
      expect(out.nm).toBeGreaterThanOrEqual(arcNm(spotOf(from), spotOf(to)) - 1e-6);
      expect(back.nm).toBeCloseTo(out.nm, 3);
      expect(back.ecaNm).toBeCloseTo(out.ecaNm, 1);
      expect(back.passages).toEqual([...out.passages].reverse());
    }),
    SEEDED,
  );
});

it("keeps off Natural Earth's land outside its approaches and channels", () => {
  const land = readLand();
  const isOnLand = (spot: Spot) => {
    const cell = cellOf(spot);
    return land.has(cell % MASK_WIDTH, Math.floor(cell / MASK_WIDTH));
  };
  // Natural Earth counts the Great Lakes as land.
  const isOnLakes = ({ lat, lon }: Spot) => lat > 41 && lat < 49.2 && lon > -93 && lon < -76;
  const isInChannel = (spot: Spot) =>
    chart.waypoints.around(spot, 9).some((from) =>
      chart.channels.get(from)?.some((to) => {
        return arcNm(spot, footOn(chart.spots[from]!, chart.spots[to]!, spot)) < 0.01;
      }),
    );
  /** The line may shave a cell's corner by a few yards where the grid and the great circle part. */
  const isShaving = (spot: Spot) =>
    [-1, 1].some((north) =>
      [-1, 1].some((east) => !isOnLand(spotAt(spot.lat + north / 1200, spot.lon + east / 1200))),
    );

  fc.assert(
    fc.property(ends, ends, (from, to) => {
      const [start, end] = [spotOf(from), spotOf(to)];
      const { turns } = findPath(chart, start, end, { closed: CLOSED_BY_DEFAULT })!;
      const approaches = [start, end].flatMap((spot) => findWayOut(chart, spot)!.path);
      const isApproach = (spot: Spot) => approaches.some((point) => arcNm(point, spot) < 1e-6);
      const aground = turns.slice(1).flatMap((turn, index) => {
        if (isApproach(turn) && isApproach(turns[index]!)) return [];
        return densify([turns[index]!, turn], 0.5).filter(
          (spot) => isOnLand(spot) && !isOnLakes(spot) && !isShaving(spot) && !isInChannel(spot),
        );
      });
      expect(aground.map((spot) => cellCentre(cellOf(spot))).slice(0, 1)).toEqual([]);
    }),
    SEEDED,
  );
});

it("never uses a closed passage, and is no shorter for closing one", () => {
  fc.assert(
    fc.property(ends, ends, fc.subarray(PASSAGE_IDS), (from, to, closed) => {
      const free = sail(from, to, { open: PASSAGE_IDS });
      const bound = attempt(from, to, { open: PASSAGE_IDS, closed });
      if ("error" in bound) return void expect(closed.length).toBeGreaterThan(0);
      expect(bound.passages.filter((id) => closed.includes(id))).toEqual([]);
      expect(bound.nm).toBeGreaterThan(free.nm * 0.99 - 2);
    }),
    SEEDED,
  );
});

it("is no longer than the two routes through any third place", () => {
  fc.assert(
    fc.property(ends, ends, ends, (from, via, to) => {
      expect(sail(from, to).nm).toBeLessThan((sail(from, via).nm + sail(via, to).nm) * 1.005 + 5);
    }),
    SEEDED,
  );
});

it("counts the ECA miles that sampling the line finds", () => {
  const date = "2029-01-01";
  fc.assert(
    fc.property(ends, ends, (from, to) => {
      const route = sail(from, to, { date });
      const samples = densify(
        route.line.map(([lat, lon]) => spotAt(lat, lon)),
        1,
      );
      const sampledNm = samples
        .slice(1)
        .reduce((nm, spot, at) => nm + (zoneAt(spot, date) ? arcNm(samples[at]!, spot) : 0), 0);
      expect(Math.abs(route.ecaNm - sampledNm)).toBeLessThan(2 + 3 * route.crossings.length);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});
