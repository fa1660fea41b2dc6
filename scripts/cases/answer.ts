import { ADAPTERS } from "./adapters";

export interface WorkedCase {
  id: string;
  tool: string;
  input: unknown;
  expected?: unknown;
}

export interface Answer {
  id: string;
  actual: unknown;
}

function actualOf({ tool, input }: WorkedCase): unknown {
  const adapter = Object.hasOwn(ADAPTERS, tool) ? ADAPTERS[tool] : undefined;
  if (!adapter) return { error: "UNKNOWN_TOOL" };
  try {
    return adapter(input as never);
  } catch (error) {
    // One broken case must not hide the answers to the rest.
    return { error: "CRASHED", message: String(error) };
  }
}

/** The default export, because this module is also the entry on the Hermes VM. */
export default function answerCases(cases: WorkedCase[]): Answer[] {
  return cases.map((worked) => ({ id: worked.id, actual: actualOf(worked) }));
}
