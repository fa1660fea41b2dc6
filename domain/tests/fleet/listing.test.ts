import { listVessels } from "@maritime/domain/fleet/listing";
import { describe, expect, it } from "vitest";
import { sampleVessel } from "./samples";

const FLEET = [
  sampleVessel({ name: "Star 10", dwt: 82000, imo: "9074729" }),
  sampleVessel({ name: "star 2", dwt: 38000, ladenKts: 14 }),
  sampleVessel({ name: "Ålesund", dwt: null }),
];

describe("the fleet list", () => {
  it.each([
    ["", "name", ["Ålesund", "star 2", "Star 10"]],
    ["", "largest", ["Star 10", "star 2", "Ålesund"]],
    ["", "smallest", ["star 2", "Star 10", "Ålesund"]],
    ["", "fastest", ["star 2", "Ålesund", "Star 10"]],
    [" ALES ", "name", ["Ålesund"]],
    ["9074 star", "name", ["Star 10"]],
  ] as const)("for %j by %s is %j", (query, order, names) => {
    expect(listVessels(FLEET, query, order).map(({ name }) => name)).toEqual(names);
  });
});
