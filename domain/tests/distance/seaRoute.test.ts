import { readFileSync } from "node:fs";
import { readSeaChart } from "@maritime/domain/distance/chart/seaChart";
import type { PassageId } from "@maritime/domain/distance/passages";
import { positionAlong } from "@maritime/domain/distance/seaRoute";
import { describe, expect, it } from "vitest";
import { CHART_FILE } from "../../../scripts/sea-chart/chartFile";
import { attempt, sail } from "./support";

const port = (lat: number, lon: number) => ({ lat, lon, isPort: true });

describe("passages", () => {
  it.each<[PassageId, [number, number], [number, number]]>([
    ["suez", [32, 32], [28.5, 33]],
    ["panama", [10, -80], [8, -79.5]],
    ["kiel", [54, 7.5], [54.6, 11]],
    ["corinth", [38.2, 22.4], [37.8, 23.4]],
    ["bab-el-mandeb", [14, 42.4], [12, 45]],
    ["torres", [-10.5, 140], [-10, 146]],
    ["magellan", [-50, -66], [-51, -77]],
    ["northern-sea-route", [72, 40], [64, -170]],
    ["northwest-passage", [72, -65], [64, -170]],
  ])("%s shortens its route, and cannot be slipped past when closed", (id, from, to) => {
    const through = sail(from, to, { open: [id] });
    const round = sail(from, to, { closed: [id] });
    expect(through.passages).toEqual([id]);
    expect(round.passages).not.toContain(id);
    expect(round.nm).toBeGreaterThan(through.nm + 100);
  });

  it("shuts the Black Sea with the Bosporus, but not Istanbul", () => {
    expect(attempt([43, 33], "GRPIR", { closed: ["bosporus"] })).toEqual({ error: "NO_ROUTE" });
    expect(sail("TRIST", "GRPIR", { closed: ["bosporus"] }).passages).toEqual([]);
  });

  it("lets a port at a closed canal's mouth out on its own side", () => {
    expect(sail("EGPSD", "GRPIR", { closed: ["suez"] }).nm).toBeLessThan(620);
    expect(sail("PABLB", "PECLL", { closed: ["panama"] }).nm).toBeLessThan(1400);
  });
});

describe("ends", () => {
  it("names the end that is on land", () => {
    expect(attempt([50, -10], [48.85, 2.35])).toEqual({ error: "NOT_AT_SEA", ends: ["to"] });
  });

  it.each<[string, [number, number]]>([
    ["San Francisco Bay", [37.75, -122.35]],
    ["the Great Bahama Bank", [24.5, -78.7]],
    ["the Bosporus", [41.1, 29.06]],
    ["Lake Superior", [47.6, -87]],
    ["the Great Bitter Lake", [30.33, 32.41]],
    ["the 180th meridian", [-30, 180]],
    ["the North Pole", [90, 0]],
  ])("takes a position in %s", (_name, position) => {
    expect(sail(position, "SGSIN").nm).toBeGreaterThan(4000);
  });

  it("takes two ports on one river along it, not out to sea and back", () => {
    expect(sail("USMSY", "USBTR").nm).toBeGreaterThan(90);
    expect(sail("USMSY", "USBTR").nm).toBeLessThan(130);
  });

  it("reaches Duluth through the Seaway, inside the ECA all the way", () => {
    const route = sail("CAMTR", "USDLH");
    expect(route.nm).toBeGreaterThan(1100);
    expect(route.nm).toBeLessThan(1200);
    expect(route.ecaNm).toBeCloseTo(route.nm);
  });

  it("joins an unlisted port to the sea on its own side of an isthmus", () => {
    const westOfKra = port(9.97, 98.63);
    const eastOfKra = port(10.44, 99.23);
    expect(sail(westOfKra, eastOfKra).nm).toBeGreaterThan(1200);
  });

  it("routes within the Caspian, and not out of it or from far inland", () => {
    expect(sail([40.2, 50.6], [43.5, 50.9]).nm).toBeLessThan(210);
    expect(attempt([42, 50.5], "SGSIN")).toEqual({ error: "NO_ROUTE" });
    expect(attempt(port(23, 10), "SGSIN")).toEqual({ error: "NO_ROUTE" });
  });
});

describe("ECA crossings", () => {
  it("gives the entry and exit on the borders", () => {
    const [northSea, mediterranean] = sail("NLRTM", "SGSIN").crossings;
    expect(northSea).toMatchObject({ zoneId: "north-sea", entryNm: 0 });
    expect(northSea!.exit.lon).toBeCloseTo(-5, 2);
    expect(mediterranean!.entry.lon).toBeCloseTo(-6, 0);
    expect(mediterranean!.exit.lon).toBeCloseTo(32.3, 0);
  });

  it("lists a zone twice when the route leaves it and comes back", () => {
    const route = sail("USHOU", "USLAX");
    expect(route.crossings.map(({ zoneId }) => zoneId)).toEqual([
      "north-american",
      "north-american",
    ]);
    expect(route.crossings[1]!.exitNm).toBe(route.nm);
  });

  it("counts each mile once where two zones meet", () => {
    const route = sail("NLRTM", "PLGDN");
    expect(route.crossings.map(({ zoneId }) => zoneId)).toEqual(["north-sea", "baltic"]);
    expect(route.ecaNm).toBeCloseTo(route.nm, 1);
  });

  it("leaves out a zone before its day", () => {
    expect(sail("ITGOA", "GRPIR", { date: "2025-04-30" }).ecaNm).toBe(0);
    expect(sail("ITGOA", "GRPIR", { date: "2025-05-01" }).ecaNm).toBeGreaterThan(900);
  });
});

it("finds the position some miles along a route, also across 180°", () => {
  const route = sail([0, 179], [0, -179]);
  expect(positionAlong(route, route.nm * 0.75).lon).toBeCloseTo(-179.5);
  expect(positionAlong(route, route.nm + 1).lon).toBeCloseTo(-179);
});

it("refuses a chart that was cut short, or a page sent in its place", () => {
  const bytes = readFileSync(CHART_FILE);
  expect(() => readSeaChart(bytes.subarray(0, bytes.length - 100))).toThrow(/damaged/);
  expect(() => readSeaChart(Buffer.from("<!doctype html>"))).toThrow(/damaged/);
});
