import * as z from "zod";
import { postedId, recordId, text } from "../records/fields";

export const REPORT_TARGETS = ["request", "message", "member"] as const;
export const REPORT_REASONS = ["spam", "scam", "offensive", "other"] as const;
export const MAX_REPORT_NOTE = 500;

export const reportSchema = z.object({
  id: postedId,
  targetType: z.enum(REPORT_TARGETS),
  targetId: recordId,
  reason: z.enum(REPORT_REASONS, { error: "Choose a reason." }),
  note: text(MAX_REPORT_NOTE).default(""),
});

export type Report = z.output<typeof reportSchema>;
