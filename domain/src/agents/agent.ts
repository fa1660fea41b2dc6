import * as z from "zod";
import { blankable, figure, openObject, recordId, requiredText, text } from "../records/fields";

export const MAX_STARS = 5;
export const MAX_NOTES_LENGTH = 2000;

const phone = text(60).refine((value) => value === "" || /\d.*\d.*\d/.test(value), {
  error: "Enter a phone number, such as +44 20 7946 0123.",
  params: { code: "BAD_PHONE" },
});

const email = text(254).refine(
  (value) => value === "" || /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(value),
  {
    error: "Enter one e-mail address, such as ops@example.com.",
    params: { code: "BAD_EMAIL" },
  },
);

export const agentSchema = openObject({
  id: recordId,
  portId: recordId,
  name: requiredText(80, "Enter the agent's name."),
  company: text(120).default(""),
  phone: blankable(phone),
  email: blankable(email),
  notes: text(MAX_NOTES_LENGTH).default(""),
  rating: blankable(
    figure(
      (stars) => Number.isInteger(stars) && stars >= 1 && stars <= MAX_STARS,
      "RATING_OUT_OF_RANGE",
      "A rating is 1 to 5 stars.",
    ),
  ),
});

export type Agent = z.output<typeof agentSchema>;
