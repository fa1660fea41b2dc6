import { expect, it } from "vitest";
import { bundleSimulation, loadSimulation } from "./bundle";

const ONE_SEED = Number(process.env.SYNC_SEED);
const [FIRST, COUNT] = ONE_SEED ? [ONE_SEED, 1] : [1, 300];

it(`keeps all eleven invariants through ${COUNT} seeded histories`, async () => {
  const { firstFailure } = loadSimulation(await bundleSimulation("test"));
  expect((await firstFailure(FIRST, COUNT))?.message).toBeUndefined();
}, 300_000);
