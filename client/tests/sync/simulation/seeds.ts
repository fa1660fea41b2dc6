import { SimServer } from "../world/server";
import { runHistory } from "./history";

export interface Failure {
  seed: number;
  /** 0 when the history threw. */
  invariant: number;
  message: string;
}

let server: Promise<SimServer> | undefined;

/** Runs `count` seeds from `first`, and stops at the first that fails. */
export async function firstFailure(first: number, count: number): Promise<Failure | null> {
  for (let seed = first; seed < first + count; seed++) {
    const broken = await runHistory(await (server ??= SimServer.start()), seed).catch((error) => ({
      invariant: 0,
      message: String(error.stack),
    }));
    if (broken) {
      const message = `Seed ${seed}: ${broken.message}. Repeat it with SYNC_SEED=${seed} npx vitest run simulation.test`;
      return { seed, invariant: broken.invariant, message };
    }
  }
  return null;
}
