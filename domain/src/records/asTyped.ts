import type * as z from "zod";

/** Runs a rule that spans fields even while other fields are blank or wrong, as in a form. */
export const EVEN_IF_UNFINISHED = {
  when: ({ value }: { value: unknown }): boolean => typeof value === "object" && value !== null,
};

export interface Fault {
  /** The name of the field, without its path. */
  field: string;
  message: string;
}

function withValueAt(node: unknown, [key, ...rest]: PropertyKey[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = Object.assign(Array.isArray(node) ? [] : {}, node) as Record<PropertyKey, unknown>;
  copy[key] = withValueAt(copy[key], rest, value);
  return copy;
}

/**
 * Makes a half-typed record fit for a calculator. A figure that the schema refuses becomes NaN,
 * which the calculators take as unknown: lines that need it show a dash, and the others still show.
 */
export function readAsTyped<Value>(
  schema: z.ZodType<Value>,
  typed: unknown,
): { value: Value; faults: Fault[] } {
  const parsed = schema.safeParse(typed, { reportInput: true });
  if (parsed.success) return { value: parsed.data, faults: [] };

  const { issues } = parsed.error;
  return {
    value: issues.reduce((value, { path }) => withValueAt(value, path, NaN), typed) as Value,
    faults: issues
      .filter(({ input }) => input != null)
      .map(({ path, message }) => ({ field: String(path[path.length - 1]), message })),
  };
}
