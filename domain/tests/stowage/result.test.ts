import { freezeVessel } from "@maritime/domain/fleet/frozen";
import { stowageCheckSchema } from "@maritime/domain/stowage/check";
import { calculateStowage, withAvailable } from "@maritime/domain/stowage/result";
import { describe, expect, it } from "vitest";
import { sampleVessel } from "../fleet/samples";

function check(changes: object) {
  return stowageCheckSchema.parse({
    id: "s",
    vessel: freezeVessel(sampleVessel()),
    parcels: [{ tonnes: 29000, sfCbmPerT: 1.3 }],
    ...changes,
  });
}

describe("a stowage check", () => {
  it("shows the weight before the stowage factor is typed", () => {
    const { result, lacks } = calculateStowage(check({ parcels: [{ tonnes: 29000 }] }));
    expect(result).toMatchObject({
      dwt: { percent: 50 },
      cubic: { percent: null },
      limiting: null,
    });
    expect(lacks).toEqual(["sfCbmPerT"]);
  });

  it("does not take blank constants as none", () => {
    const vessel = freezeVessel(sampleVessel({ constantsT: null }));
    expect(calculateStowage(check({ vessel })).lacks).toEqual(["constantsT"]);
  });

  it("has no capacity when bunkers take the whole deadweight", () => {
    const { result } = calculateStowage(check({ bunkersT: 58000 }));
    expect(result).toMatchObject({ hasCapacity: false, dwt: { percent: null, over: true } });
  });

  it("is saved with what the vessel has available", () => {
    expect(withAvailable(check({ bunkersT: 2000, capacityBasis: "bale" }))).toMatchObject({
      dwtAvailable: 56000,
      cubicAvailable: 70557,
    });
  });
});
