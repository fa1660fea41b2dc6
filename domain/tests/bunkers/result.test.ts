import { type BunkerPlan, bunkerPlanSchema } from "@maritime/domain/bunkers/plan";
import { calculateBunkers } from "@maritime/domain/bunkers/result";
import { calculateEstimate } from "@maritime/domain/estimates/result";
import { freezeVessel } from "@maritime/domain/fleet/frozen";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { sampleEstimate, sampleVessel } from "../fleet/samples";

function plan(changes: Partial<Record<keyof BunkerPlan, unknown>>) {
  const vessel = freezeVessel(sampleVessel());
  return calculateBunkers(bunkerPlanSchema.parse({ id: "p", vessel, ...changes }));
}

const open = (nm: number) => ({ condition: "laden", nm, eca: false });
const inEca = (nm: number) => ({ condition: "laden", nm, eca: true });

describe("simple mode", () => {
  it("burns what the Estimator burns", () => {
    const miles = fc.integer({ min: 0, max: 9000 });
    fc.assert(
      fc.property(miles, miles, miles, miles, (laden, ladenEca, ballast, ballastEca) => {
        const legs = [
          { condition: "ballast", nm: ballast + ballastEca, ecaNm: ballastEca, portDays: 4 },
          { condition: "laden", nm: laden + ladenEca, ecaNm: ladenEca, portDays: 6 },
        ];
        const { ifo, mgo } = plan({ legs }).result;
        const estimate = sampleEstimate({
          ladenNm: laden + ladenEca,
          ballastNm: ballast + ballastEca,
          ecaNm: ladenEca + ballastEca,
          ecaBallastNm: ballastEca,
        });
        const { ifoT, mgoT } = calculateEstimate(estimate).result;
        expect([ifo.burnT, mgo.burnT]).toEqual([ifoT, mgoT]);
      }),
      { seed: 4 },
    );
  });

  it("gives the tonnes required before any ROB is typed", () => {
    const { result, lacks } = plan({ legs: [{ nm: 5760 }] });
    expect(result.ifo).toEqual({ burnT: 600, requiredT: 666.67, shortfallT: null });
    expect(result.enough).toBeNull();
    expect(lacks).toEqual(["robIfo", "robMgo"]);
  });
});

describe("route mode", () => {
  const sail = (robIfo: number, robMgo: number, stretches: object[], candidates: object[] = []) =>
    plan({ mode: "route", marginPct: 0, robIfo, robMgo, route: { stretches, candidates } }).result;

  it("names IFO when both fuels give out at the same mile", () => {
    expect(sail(300, 1, [open(5760)]).shortfall).toMatchObject({ atNm: 2880, fuel: "ifo" });
  });

  it("lets her cross an ECA with her IFO at its reserve", () => {
    expect(sail(300, 100, [open(2880), inEca(288)]).enough).toBe(true);
    expect(sail(300, 100, [open(2880), inEca(288), open(1)]).shortfall?.atNm).toBe(3168);
  });

  it("suggests a port that is reached on the last mile, and breaks ties by id", () => {
    const at = (portId: string, alongNm: number) => ({ portId, alongNm, offRouteNm: 0.2 });
    const candidates = [at("B", 2879.8), at("A", 2879.8), at("C", 2879.9)];
    const ports = sail(300, 50, [open(5760)], candidates).shortfall?.ports;
    expect(ports?.map(({ portId }) => portId)).toEqual(["A", "B"]);
  });

  it("asks for the route before anything else", () => {
    expect(plan({ mode: "route", robIfo: 1, robMgo: 1 }).lacks).toEqual(["route"]);
  });
});
