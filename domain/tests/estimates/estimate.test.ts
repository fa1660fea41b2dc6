import { estimateSchema } from "@maritime/domain/estimates/estimate";
import type { Condition } from "@maritime/domain/bunkers/fuel";
import { NO_ROUTE_CHOSEN } from "@maritime/domain/distance/choice";
import { choiceForLeg, replaceLeg } from "@maritime/domain/estimates/legs";
import { rankVessels } from "@maritime/domain/estimates/ranking";
import { calculateEstimate } from "@maritime/domain/estimates/result";
import { estimateWarnings } from "@maritime/domain/estimates/warnings";
import { refusalFrom } from "@maritime/domain/records/refusal";
import { describe, expect, it } from "vitest";
import { sampleEstimate, sampleVessel } from "../fleet/samples";

describe("an unfinished estimate", () => {
  const blank = estimateSchema.parse({ id: "e" });

  it("shows sea days from miles and speed alone, and names what the rest lack", () => {
    const { result, lacks } = calculateEstimate({
      ...blank,
      ladenNm: 10000,
      vessel: { ladenKts: 12 },
    });
    expect(result).toMatchObject({ seaDays: 34.72, ifoT: null, revenue: null, tcePerDay: null });
    expect(lacks.sort()).toEqual([
      "cargoT",
      "freightRate",
      "ifoPrice",
      "ifoSeaLadenTpd",
      "mgoPrice",
      "mgoSeaTpd",
    ]);
  });

  it("needs no price for a fuel that is not burnt, and no tonnes for a lumpsum", () => {
    const { result, lacks } = calculateEstimate({
      ...sampleEstimate({
        freightBasis: "lumpsum",
        freightRate: 1e6,
        cargoT: null,
        mgoPrice: null,
      }),
      vessel: sampleVessel({ mgoSeaTpd: 0, mgoPortTpd: 0 }),
    });
    expect(lacks).toEqual([]);
    expect(result.tcePerDay).toBe(7862.5);
  });
});

describe("the ECA figures of an estimate", () => {
  it.each([
    [{ ecaNm: 100, ecaBallastNm: 101 }, "ecaBallastNm"],
    [{ ecaNm: 4000, ecaBallastNm: 3001 }, "ecaBallastNm"],
    [{ ecaNm: 6000, ecaBallastNm: 0 }, "ecaBallastNm"],
    [{ ecaPortDays: 10.5 }, "ecaPortDays"],
  ])("refuse %j", (changes, field) => {
    const { error } = estimateSchema.safeParse({ ...sampleEstimate(), ...changes });
    expect(error && refusalFrom(error).field).toBe(field);
  });

  it("may be the whole voyage, whatever floating point makes of the sum", () => {
    const estimate = sampleEstimate({ ladenNm: 0.7, ballastNm: 0.1, ecaNm: 0.8, portDays: 0 });
    expect(calculateEstimate({ ...estimate, ifoPrice: null }).result.ifoCost).toBe(0);
  });
});

describe("warnings on an estimate", () => {
  const viaSuez = { label: "", canals: ["Suez Canal"], nm: 5760, choice: null };

  it.each([
    [{ cargoT: 58000 }, []],
    [{ cargoT: 58000.5 }, ["cargoT"]],
    [{ ifoPrice: 0, mgoPrice: 0 }, ["ifoPrice", "mgoPrice"]],
    [{ ladenRoute: viaSuez }, ["canalCosts"]],
    [{ ladenRoute: viaSuez, canalCosts: 1 }, []],
    [{ ladenRoute: viaSuez, ladenNm: 900 }, []],
  ])("for %j name %j", (changes, fields) => {
    expect(estimateWarnings(sampleEstimate(changes)).map(({ field }) => field)).toEqual(fields);
  });
});

describe("a leg from Distance", () => {
  const place = (name: string) => ({ portId: null, name, lat: 0, lon: 0 });
  const choice = { ...NO_ROUTE_CHOSEN, from: place("A"), to: place("B") };
  const leg = { nm: 4000, ecaNm: 250.5, label: "A to B", canals: [], choice };

  it("opens on its own route, or else meets the other leg at the load port", () => {
    const after = (condition: Condition) =>
      sampleEstimate(replaceLeg(sampleEstimate(), { ...leg, condition }));
    expect(choiceForLeg(after("laden"), "laden")).toEqual(choice);
    expect(choiceForLeg(after("ballast"), "laden")).toMatchObject({ from: choice.to, to: null });
    expect(choiceForLeg(after("laden"), "ballast")).toMatchObject({ from: null, to: choice.from });
    expect(choiceForLeg({ ...after("laden"), ladenNm: 900 }, "ballast")).toBeNull();
  });

  it("leaves the other leg its miles and its share of the ECA miles", () => {
    const estimate = sampleEstimate({ ecaNm: 1752 });
    expect(replaceLeg(estimate, { ...leg, condition: "laden" })).toEqual({
      ladenNm: 4000,
      ladenRoute: { label: "A to B", canals: [], nm: 4000, choice },
      ecaNm: 850.5,
      ecaBallastNm: 600,
    });
    expect(replaceLeg(estimate, { ...leg, condition: "ballast" })).toMatchObject({
      ballastNm: 4000,
      ecaNm: 1402.5,
      ecaBallastNm: 250.5,
    });
  });

  it("changes nothing when taken twice", () => {
    const once = {
      ...sampleEstimate(),
      ...replaceLeg(sampleEstimate(), { ...leg, condition: "laden" }),
    };
    expect({ ...once, ...replaceLeg(once, { ...leg, condition: "laden" }) }).toEqual(once);
  });
});

describe("which ship for this cargo", () => {
  it("prices the estimate's own ship on the figures that were typed into it", () => {
    const [row] = rankVessels(sampleEstimate(), [sampleVessel({ ladenKts: 9, mgoPortTpd: null })]);
    expect(row).toMatchObject({ tcePerDay: 16785.94, lacks: [] });
  });

  it("ranks by TCE, with those that cannot lift it and those that lack figures after", () => {
    const ranked = rankVessels(sampleEstimate(), [
      sampleVessel({ id: "bare", ifoSeaLadenTpd: null }),
      sampleVessel({ id: "small", dwt: 38000, ifoSeaLadenTpd: 15 }),
      sampleVessel({ id: "base" }),
      sampleVessel({ id: "eco", ifoSeaLadenTpd: 24, dwt: null }),
    ]);
    expect(ranked.map((row) => [row.vessel.id, row.tcePerDay, row.excessT, row.lacks])).toEqual([
      ["eco", 18585.94, null, ["dwt"]],
      ["base", 16785.94, null, []],
      ["small", 21285.94, 17328, []],
      ["bare", null, null, ["ifoSeaLadenTpd"]],
    ]);
  });
});
