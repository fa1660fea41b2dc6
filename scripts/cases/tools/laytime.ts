import { calculateLaytime } from "@maritime/domain/laytime/calculate";
import { laytimeSchema } from "@maritime/domain/laytime/laytime";
import { portTime } from "@maritime/domain/laytime/result";
import { refusalFrom } from "@maritime/domain/records/refusal";

const minutes = (hundredths: number | null | undefined) =>
  hundredths == null ? null : hundredths / 100;

export function laytimeCase(input: object): unknown {
  const parsed = laytimeSchema.safeParse({ ...input, id: "case" });
  if (!parsed.success) return { error: refusalFrom(parsed.error).code };
  const { result } = calculateLaytime(parsed.data);
  const total = result?.total;
  return {
    ports: result?.calls.map(({ call, allowed, sheet }) => ({
      portId: parsed.data.ports[call]?.portId,
      allowedMin: minutes(allowed),
      usedMin: minutes(sheet?.used),
      demurrageMin: minutes(sheet?.onDemurrage),
      savedMin: minutes(sheet?.saved),
      demurrage: sheet?.demurrage ?? null,
      despatch: sheet?.despatch ?? null,
      laytimeExpiredAt: sheet?.expiredAt == null ? null : portTime(sheet, sheet.expiredAt),
    })),
    total: {
      allowedMin: minutes(total?.allowed),
      usedMin: minutes(total?.used),
      demurrageMin: minutes(total?.onDemurrage),
      savedMin: minutes(total?.saved),
      demurrage: total?.demurrage ?? null,
      despatch: total?.despatch ?? null,
      net: total?.net ?? null,
    },
  };
}
