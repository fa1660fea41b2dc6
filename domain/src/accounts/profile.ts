import * as z from "zod";
import { blankable, requiredText, text } from "../records/fields";

/** What a member does. It is shown to others and grants nothing. */
export const ROLE_LABELS = {
  operator: "Operator or owner",
  broker: "Broker or chartering",
  agent: "Agent",
  surveyor: "Surveyor or superintendent",
  logistics: "Logistics",
  supplier: "Supplier",
} as const;

export type RoleTag = keyof typeof ROLE_LABELS;

export const profileInputSchema = z.object({
  displayName: requiredText(80, "Enter your name."),
  company: blankable(text(120)).transform((company) => company || null),
  roleTag: z.enum(Object.keys(ROLE_LABELS) as RoleTag[], { error: "Choose your role." }),
});

export type ProfileInput = z.output<typeof profileInputSchema>;

export interface Profile extends ProfileInput {
  id: string;
  createdAt: string;
}
