import { findCandidates, MAX_SUGGESTIONS } from "@maritime/domain/bunkers/candidates";
import type { Candidate } from "@maritime/domain/bunkers/route";
import { stretchesOf } from "@maritime/domain/bunkers/stretches";
import { catalogue, findCataloguePort } from "@maritime/domain/ports/catalogue";
import { expect, it } from "vitest";
import { chart, sail } from "../distance/support";

const portsOf = (...ids: string[]) =>
  ids.map((id) => ({ ...findCataloguePort(id)!, sellsFuel: null }));
const idsOf = (candidates: Candidate[]) => candidates.map(({ portId }) => portId);

it("places a port by its miles along and off the route", () => {
  const route = sail([0, -30], [0, -20]);
  const near = { id: "near", lat: 1, lon: -25, sellsFuel: true };
  const far = { id: "far", lat: 2.6, lon: -25, sellsFuel: true };
  expect(findCandidates(chart, route, [near, far])).toEqual([
    { portId: "near", alongNm: 300.2, offRouteNm: 60.1 },
  ]);
});

it("places a port across 180°", () => {
  const port = { id: "beyond", lat: 10.5, lon: -179.5, sellsFuel: null };
  const [placed] = findCandidates(chart, sail([10, 178], [10, -178]), [port]);
  expect(placed!.alongNm).toBeCloseTo(148, 0);
});

it("counts the departure port, unless it is known to sell no fuel", () => {
  const route = sail("NLRTM", "SGSIN");
  const [rotterdam] = portsOf("NLRTM");
  expect(findCandidates(chart, route, [rotterdam!])).toEqual([
    { portId: "NLRTM", alongNm: 0, offRouteNm: 0 },
  ]);
  expect(findCandidates(chart, route, [{ ...rotterdam!, sellsFuel: false }])).toEqual([]);
});

it("drops ports across Panama and the Kra isthmus", () => {
  const gulfOfPanama = sail([7, -80], [8.4, -79.3]);
  expect(idsOf(findCandidates(chart, gulfOfPanama, portsOf("PABLB", "PAONX")))).toEqual(["PABLB"]);
  const malacca = sail([7, 98], [4.5, 100]);
  expect(idsOf(findCandidates(chart, malacca, portsOf("MYPEN", "THSGZ")))).toEqual(["MYPEN"]);
});

it("gives a port up a river its miles by water", () => {
  const [hamburg] = findCandidates(chart, sail([53.9, 6], [55, 7.5]), portsOf("DEHAM"));
  expect(hamburg!.offRouteNm).toBeGreaterThan(115);
});

it("keeps the best suggestions for every ROB, though it leaves most ports out", () => {
  const route = sail("NLRTM", "SGSIN");
  const ports = portsOf(...catalogue().map(({ id }) => id));
  const kept = findCandidates(chart, route, ports);
  const all = ports.flatMap((port) => findCandidates(chart, route, [port]));
  const best = (candidates: Candidate[], rangeNm: number) =>
    candidates
      .filter(({ alongNm, offRouteNm }) => alongNm + offRouteNm <= rangeNm)
      .sort((a, b) => a.offRouteNm - b.offRouteNm || b.alongNm - a.alongNm)
      .slice(0, MAX_SUGGESTIONS);

  expect(kept.length).toBeLessThan(all.length / 2);
  for (let rangeNm = 0; rangeNm < route.nm; rangeNm += 50) {
    expect(best(kept, rangeNm)).toEqual(best(all, rangeNm));
  }
});

it("cuts a route into stretches that add up to its miles and its ECA miles", () => {
  const route = sail("NLRTM", "SGSIN");
  const stretches = stretchesOf(route, "ballast");
  const total = (parts: typeof stretches) => parts.reduce((sum, { nm }) => sum + nm, 0);
  expect(stretches.map(({ eca }) => eca)).toEqual([true, false, true, false]);
  expect(total(stretches)).toBeCloseTo(route.nm, 0);
  expect(total(stretches.filter(({ eca }) => eca))).toBeCloseTo(route.ecaNm, 0);
});
