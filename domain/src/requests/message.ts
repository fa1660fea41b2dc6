import * as z from "zod";
import {
  amount,
  blankable,
  currency,
  plainDate,
  postedId,
  recordId,
  refuse,
  text,
} from "../records/fields";

export const MAX_MESSAGE = 1000;
export const PART_CONDITIONS = ["genuine", "oem", "equivalent", "reconditioned"] as const;

export const quoteSchema = z.object({
  price: amount,
  currency,
  deliveryDate: blankable(plainDate),
  deliveryIncluded: z.boolean().default(false),
  condition: blankable(z.enum(PART_CONDITIONS)),
  validUntil: blankable(plainDate),
});

export type Quote = z.output<typeof quoteSchema>;

const messageFields = z.object({
  id: postedId,
  requestId: recordId,
  /** Names the thread when the request's author writes. A responder has only their own. */
  responderId: blankable(recordId),
  body: text(MAX_MESSAGE).default(""),
  quote: blankable(quoteSchema),
  /** From the author: the message in this thread whose quote is chosen. */
  chosenQuoteId: blankable(recordId),
});

/** The route names the request, so a call may leave it out. */
export const messageBodySchema = messageFields.omit({ requestId: true });

export const messageSchema = messageFields.superRefine(
  ({ body, quote, chosenQuoteId }, context) => {
    if (!body && !quote && !chosenQuoteId)
      refuse(context, ["body"], "REQUIRED", "Write a message.");
  },
);

export type MessagePost = z.output<typeof messageSchema>;
