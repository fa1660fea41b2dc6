import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import * as z from "zod";
import { isAddressList, isLoopback } from "./http/addresses";

const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

const oneOf = <const Choice extends string>(...choices: Choice[]) =>
  z.enum(choices, `must be one of ${choices.join(", ")}`);

const path = z.string().transform((given) => resolve(given));

/** Every setting, under the name of its environment variable. docs/settings.md describes them. */
const schema = z.object({
  PORT: whole(1, 65_535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an address such as https://ships.example.com" })
    .refine((url) => /^\w+:\/\/[^/?#@]+\/?$/.test(url), "must be a host alone, with no path")
    .optional(),
  TLS_CERT: path.optional(),
  TLS_KEY: path.optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .refine(isAddressList, "must list the proxy's addresses, such as 127.0.0.1 or 10.0.0.0/8")
    .optional(),
  DATA_DIR: path.prefault("data"),
  WEB_DIR: path.default(fileURLToPath(new URL("../../client/dist", import.meta.url))),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  LOG_LEVEL: oneOf("silent", "error", "warn", "info").default("info"),
  SENTRY_DSN: z
    .url({ protocol: /^https?$/, error: "must be the DSN that Sentry shows" })
    .optional(),

  SIGN_UP: oneOf("open", "invitation").optional(),
  SUPPORT_EMAIL: z.email("must be an e-mail address").optional(),
  SIGN_INS_PER_HOUR: whole(1, 1e9).default(2000),

  WEATHER_URL: z
    .url({ protocol: /^https?$/, error: "must be the address of your Open-Meteo server" })
    .optional(),

  POSTS_PER_HOUR: whole(1, 1e9).default(30),
  MESSAGES_PER_HOUR: whole(1, 1e9).default(300),
});

type Given = z.output<typeof schema>;

export type Settings = Given & Required<Pick<Given, "HOST" | "PUBLIC_URL" | "SIGN_UP">>;

export type Environment = Record<string, string | undefined>;

function withDefaults(given: Given): Settings {
  const scheme = given.TLS_CERT ? "https" : "http";
  const { origin, hostname } = new URL(given.PUBLIC_URL ?? `${scheme}://localhost:${given.PORT}`);
  const HOST = given.HOST ?? (given.TLS_CERT && !isLoopback(hostname) ? "0.0.0.0" : "127.0.0.1");
  const isPrivate = isLoopback(hostname) && isLoopback(HOST) && !given.TRUST_PROXY;
  const SIGN_UP = given.SIGN_UP ?? (isPrivate ? "open" : "invitation");
  return { ...given, HOST, PUBLIC_URL: origin, SIGN_UP };
}

/** Throws with the name of each bad setting. An empty one counts as not set. */
export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data, error } = schema.safeParse(given);
  if (!error) return withDefaults(data);
  throw new Error(error.issues.map((issue) => `${issue.path.join()} ${issue.message}.`).join("\n"));
}
