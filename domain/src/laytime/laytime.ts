import * as z from "zod";
import { findCataloguePort } from "../ports/catalogue";
import {
  amount,
  blankable,
  currency,
  figure,
  openObject,
  plainDate,
  recordId,
  refuse,
  text,
} from "../records/fields";
import { timeZone, wallClock } from "../time/fields";
import { laytimeResultSchema } from "./result";
import { EVENT_TYPES, LAYTIME_RULES } from "./terms";
import { placeCalls } from "./timeline";

const MAX_HOLIDAYS = 200;

const rule = z.enum(LAYTIME_RULES, { error: "Choose SHEX, SSHEX, FHEX or WWD." });
const holidays = z
  .array(plainDate)
  .max(MAX_HOLIDAYS, `The limit is ${MAX_HOLIDAYS} holidays.`)
  .default([]);

export const laytimeEventSchema = openObject({
  from: blankable(wallClock),
  to: blankable(wallClock),
  type: z.enum(EVENT_TYPES, { error: "Choose the type of event." }),
  /** The share that counts. Blank, like a blank switch below, means the type's default. */
  pct: blankable(
    figure(
      (pct) => Number.isInteger(pct) && pct >= 0 && pct <= 100,
      "PCT_OUT_OF_RANGE",
      "Enter a whole number from 0 to 100.",
    ),
  ),
  appliesOnDemurrage: blankable(z.boolean()),
  remark: text(120).default(""),
});

export const laytimeCallSchema = openObject({
  kind: z.enum(["load", "discharge"], { error: "Choose load or discharge." }),
  /** Blank for a port that is not listed, which has only a name and a zone. */
  portId: blankable(recordId),
  portName: text(120).default(""),
  tz: blankable(timeZone),
  /** Blank means the calculation's rule. */
  rule: blankable(rule),
  holidays,
  allowedBasis: z.enum(["hours", "rate"]).default("hours"),
  allowedHours: blankable(amount),
  cargoT: blankable(amount),
  rateTpd: blankable(figure((rate) => rate >= 1, "RATE_TOO_LOW", "Must be 1 or more.")),
  norTendered: blankable(wallClock),
  commencement: blankable(wallClock),
  completed: blankable(wallClock),
  events: z.array(laytimeEventSchema).default([]),
}).overwrite((call) => {
  // A call that gives only a port's code takes that port's zone and name.
  const port = call.portId !== null && call.tz === null && findCataloguePort(call.portId);
  return port ? { ...call, tz: port.tz, portName: call.portName || port.name } : call;
});

/** A calculation's fields, each checked alone. */
export const laytimeFieldsSchema = openObject({
  id: recordId,
  name: text(80).default(""),
  voyageId: blankable(recordId),
  vesselId: blankable(recordId),
  vesselName: text(80).default(""),
  cpTerms: text(2000).default(""),
  rule,
  reversible: z.boolean().default(false),
  demurrageRate: blankable(amount),
  /** Blank means half the demurrage rate; 0 means no despatch. */
  despatchRate: blankable(amount),
  currency: currency.default("USD"),
  holidays,
  status: z.enum(["draft", "final"]).default("draft"),
  ports: z.array(laytimeCallSchema).default([]),
  /** Frozen while the calculation is final. */
  result: blankable(laytimeResultSchema),
});

export const laytimeSchema = laytimeFieldsSchema.superRefine((laytime, context) => {
  for (const { path, code, message } of placeCalls(laytime).faults) {
    refuse(context, path, code, message);
  }
});

export type LaytimeEvent = z.output<typeof laytimeEventSchema>;
export type LaytimeCall = z.output<typeof laytimeCallSchema>;
export type Laytime = z.output<typeof laytimeFieldsSchema>;
