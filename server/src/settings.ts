import { resolve } from "node:path";
import * as z from "zod";

const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

/** Every setting, under the name of its environment variable. docs/settings.md describes them. */
const schema = z.object({
  PORT: whole(0, 65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an address such as https://ships.example.com" })
    .optional(),
  DATA_DIR: z
    .string()
    .default("data")
    .transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),

  POSTS_PER_HOUR: whole(1, 1e9).default(30),
  MESSAGES_PER_HOUR: whole(1, 1e9).default(300),
});

export type Settings = z.output<typeof schema> & { PUBLIC_URL: string };

export type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(given);
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path[0] as string}: ${message}`).join("\n"),
    );
  }
  return {
    ...data,
    PUBLIC_URL: new URL(data.PUBLIC_URL ?? `http://localhost:${data.PORT}`).origin,
  };
}
