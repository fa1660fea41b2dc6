import fc from "fast-check";
import type * as z from "zod";
import { jsonSchemaOf } from "../../src/http/openapi";

type Schema = z.core.JSONSchema.BaseSchema;

/** Text that fits the formats which JSON Schema cannot state. */
const TEXTS = ["Fuel pump", "Żółw 船 🚢", "2026-06-05T08:00", "2026-06-07T18:30", "Europe/London"];

/** Values of a schema's shape, many of them valid. Ids are drawn from `ids`, so they can meet. */
export function shaped(schema: Schema, ids: string[]): fc.Arbitrary<unknown> {
  const inner = (part: unknown) => shaped(part as Schema, ids);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(inner));
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type: unknown) => inner({ ...schema, type })));
  }
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ("const" in schema) return fc.constant(schema.const);

  switch (schema.type) {
    case "object": {
      const fields = Object.entries(schema.properties ?? {});
      const model = Object.fromEntries(fields.map(([name, field]) => [name, inner(field)]));
      const required = (schema.required ?? []).filter((name) => name in model);
      const bare = Object.fromEntries(required.map((name) => [name, model[name]!]));
      return fc.oneof(fc.record(bare), fc.record(model, { requiredKeys: required }));
    }
    case "array":
      return fc.array(inner(schema.items ?? {}), { minLength: schema.minItems, maxLength: 3 });
    case "string": {
      if (schema.format === "date") return fc.constantFrom("2026-06-05", "2026-12-25");
      const pattern = new RegExp(schema.pattern ?? "");
      const fitting = (schema.pattern ? [...ids, "USD", ...TEXTS] : [ids[0]!, ...TEXTS]).filter(
        (text) => pattern.test(text),
      );
      return fitting.length > 0 ? fc.constantFrom(...fitting) : fc.string();
    }
    case "number":
      return fc.constantFrom(1, 2.5, 4);
    case "integer":
      return fc.constantFrom(1, 2, 4);
    case "boolean":
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** The fullest valid value that a seed finds. */
export function validSample(schema: z.ZodType, ids: string[], seed: number): any {
  const valid = fc
    .sample(shaped(jsonSchemaOf(schema), ids), { seed, numRuns: 300 })
    .filter((value) => schema.safeParse(value).success)
    .sort((a, b) => JSON.stringify(b).length - JSON.stringify(a).length);
  if (valid.length === 0) throw new Error("No valid value was generated for this schema.");
  return valid[0];
}

export const ODD_VALUES: unknown[] = [
  ...[null, true, [], {}, [[[[]]]], [null], { length: 1e9 }, { toString: 1 }],
  ...[0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...["", " ", "\0", "a\0b", "\uD800", "x".repeat(3000), "🚢".repeat(100), "%", "%_\\", "'; --"],
  ...["__proto__", "constructor", "../..", "<script>", "NaN", "1e999", "-1", "9".repeat(30)],
  ...["0000-00-00", "2026-02-30", "0000-01-01T00:00", "9999-12-31T24:00", "Mars/Olympus"],
];

function pathsIn(value: unknown): string[][] {
  if (typeof value !== "object" || value === null) return [[]];
  const below = Object.entries(value).flatMap(([key, part]) =>
    pathsIn(part).map((path) => [key, ...path]),
  );
  return [[], ...below];
}

function replaced(value: any, [key, ...rest]: string[], odd: unknown): unknown {
  if (key === undefined) return odd;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: replaced(value[key], rest, odd) });
}

/** The value with one part, at any depth, left out or swapped for something odd. */
export function spoiled(values: fc.Arbitrary<unknown>): fc.Arbitrary<unknown> {
  return fc
    .tuple(values, fc.noBias(fc.nat()), fc.noBias(fc.constantFrom(undefined, ...ODD_VALUES)))
    .map(([value, pick, odd]) => {
      const paths = pathsIn(value);
      return replaced(value, paths[pick % paths.length]!, odd);
    });
}
