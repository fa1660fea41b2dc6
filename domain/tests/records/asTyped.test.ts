import { bunkerPlanSchema } from "@maritime/domain/bunkers/plan";
import { estimateSchema } from "@maritime/domain/estimates/estimate";
import { calculateEstimate } from "@maritime/domain/estimates/result";
import { readAsTyped } from "@maritime/domain/records/asTyped";
import { stowageCheckSchema } from "@maritime/domain/stowage/check";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { sampleEstimate } from "../fleet/samples";

function priceAsTyped(changes: object) {
  const { value, faults } = readAsTyped(estimateSchema, { ...sampleEstimate(), ...changes });
  return { ...calculateEstimate(value), faults };
}

describe("a half-typed estimate", () => {
  it("blanks only the lines that need a figure that is not a number", () => {
    const { result, lacks, faults } = priceAsTyped({ ifoPrice: "6oo" });
    expect(result).toMatchObject({ ifoT: 880, mgoCost: 4000, ifoCost: null, tcePerDay: null });
    expect(lacks).toEqual(["ifoPrice"]);
    expect(faults).toEqual([{ field: "ifoPrice", message: "This is not a number." }]);
  });

  it("takes a cleared field as lacking, not as 0 and not as a fault", () => {
    expect(priceAsTyped({ portCosts: null })).toMatchObject({ lacks: ["portCosts"], faults: [] });
  });

  it("never burns negative tonnes, even while another field is blank", () => {
    expect(priceAsTyped({ portCosts: null, ecaNm: 9000 }).result.ifoT).toBeNull();
  });

  it("does not fall back to sharing ECA miles when the ballast part is refused", () => {
    expect(priceAsTyped({ ecaNm: 100, ecaBallastNm: 200 }).result.tcePerDay).toBeNull();
  });

  it("prices whatever is typed into any figure without throwing", () => {
    const fields = Object.entries(sampleEstimate()).filter(
      ([, value]) => typeof value === "number",
    );
    const typed = fc.oneof(fc.double(), fc.string(), fc.constantFrom(null, 0, 5e-324, 1e12));
    const changes = fc.dictionary(fc.constantFrom(...fields.map(([name]) => name)), typed);
    fc.assert(
      fc.property(changes, (change) =>
        Object.values(priceAsTyped(change).result).every(
          (line) => line === null || Number.isFinite(line),
        ),
      ),
      { seed: 4, numRuns: 2000 },
    );
  });
});

it("refuses any JSON in any field of a calculation without throwing", () => {
  const keys = fc.constantFrom(
    "vessel",
    "legs",
    "parcels",
    "ecaNm",
    "ladenNm",
    "portDays",
    "result",
  );
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.dictionary(keys, fc.jsonValue())), (body) =>
      [estimateSchema, bunkerPlanSchema, stowageCheckSchema].every(
        (schema) => !schema.safeParse(body).success,
      ),
    ),
    { seed: 4, numRuns: 1000 },
  );
});
