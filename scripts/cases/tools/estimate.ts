import { estimateSchema } from "@maritime/domain/estimates/estimate";
import { calculateEstimate } from "@maritime/domain/estimates/result";
import { refusalFrom } from "@maritime/domain/records/refusal";

export function estimateCase(input: object): unknown {
  const parsed = estimateSchema.safeParse({ id: "case", ...input });
  if (!parsed.success) return { error: refusalFrom(parsed.error).code };
  const { portCosts, canalCosts, ...lines } = calculateEstimate(parsed.data).result;
  return lines;
}
