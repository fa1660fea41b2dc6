import { expect, it } from "vitest";
import { bundleSimulation, loadSimulation } from "./bundle";
import { SAFEGUARDS } from "./safeguards";

/** The seeds that simulation.test.ts passes with every safeguard in place. */
const SEEDS = 300;

it.each(Object.entries(SAFEGUARDS))(
  "the simulation fails without the safeguard: %s",
  async (name, patches) => {
    const bundle = await bundleSimulation(name.replace(/\W+/g, "-"), patches);
    const failure = await loadSimulation(bundle).firstFailure(1, SEEDS);
    // A history that merely throws would prove nothing about the invariants.
    expect(failure?.invariant, failure?.message).toBeGreaterThan(0);
  },
  300_000,
);
