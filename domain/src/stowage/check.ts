import * as z from "zod";
import { calculationFields } from "../fleet/frozen";
import { amount, blankable, openObject, text } from "../records/fields";

export const MAX_PARCELS = 4;

const parcelSchema = openObject({
  name: text(80).default(""),
  tonnes: blankable(amount),
  sfCbmPerT: blankable(amount),
  brokenPct: amount.default(0),
});

export const stowageCheckSchema = openObject({
  ...calculationFields,
  /** Typed when the check has no vessel; otherwise saved as worked out from her figures. */
  dwtAvailable: blankable(amount),
  cubicAvailable: blankable(amount),
  bunkersT: amount.default(0),
  capacityBasis: z.enum(["grain", "bale"]).default("grain"),
  parcels: z.array(parcelSchema).refine(({ length }) => length >= 1 && length <= MAX_PARCELS, {
    error: `A check takes from 1 to ${MAX_PARCELS} parcels.`,
    params: { code: "PARCEL_COUNT" },
  }),
});

export type StowageCheck = z.output<typeof stowageCheckSchema>;
