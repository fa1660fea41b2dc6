import { laytimeCase } from "./tools/laytime";

/**
 * One adapter a tool. Each hands a case's input to the code that the screens call, and renames and
 * rounds the result for print. None computes anything.
 */
export const ADAPTERS: Record<string, ((input: never) => unknown) | undefined> = {
  // Calculators

  // Laytime
  laytime: laytimeCase,

  // Reading a fleet
};
