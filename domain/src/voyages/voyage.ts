import * as z from "zod";
import {
  amount,
  blankable,
  currency,
  freightBasis,
  openObject,
  plainDate,
  recordId,
  refuse,
  requiredText,
  text,
} from "../records/fields";

export const VOYAGE_STATUSES = ["planned", "active", "completed", "cancelled"] as const;

export const voyageSchema = openObject({
  id: recordId,
  vesselId: z.string({ error: "Choose a vessel." }).pipe(recordId),
  name: requiredText(80, "Name the voyage."),
  cargo: text(200).default(""),
  cargoT: blankable(amount),
  freightRate: blankable(amount),
  freightBasis: freightBasis.default("perTonne"),
  currency: currency.default("USD"),
  status: z.enum(VOYAGE_STATUSES).default("planned"),
  laycanFrom: blankable(plainDate),
  laycanTo: blankable(plainDate),
  estimateId: blankable(recordId),
}).superRefine(({ laycanFrom, laycanTo }, context) => {
  if (laycanFrom && laycanTo && laycanTo < laycanFrom) {
    refuse(context, ["laycanTo"], "LAYCAN_ORDER", "The laycan cannot end before it starts.");
  }
});

export type Voyage = z.output<typeof voyageSchema>;
export type VoyageStatus = Voyage["status"];
