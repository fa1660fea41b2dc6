import { refusalFrom } from "@maritime/domain/records/refusal";
import { stowageCheckSchema } from "@maritime/domain/stowage/check";
import { calculateStowage } from "@maritime/domain/stowage/result";

export function stowageCase(input: object): unknown {
  const parsed = stowageCheckSchema.safeParse({ id: "case", ...input });
  if (!parsed.success) return { error: refusalFrom(parsed.error).code };

  const { dwt, cubic, parcelCbm, limiting, hasCapacity } = calculateStowage(parsed.data).result;
  if (!hasCapacity) return { error: "NO_CAPACITY" };
  return {
    dwtAvailable: dwt.available,
    cubicAvailable: cubic.available,
    parcelCbm,
    totalT: dwt.used,
    totalCbm: cubic.used,
    dwtPct: dwt.percent,
    cubicPct: cubic.percent,
    spareT: dwt.spare,
    spareCbm: cubic.spare,
    dwtOver: dwt.over,
    cubicOver: cubic.over,
    limiting,
  };
}
