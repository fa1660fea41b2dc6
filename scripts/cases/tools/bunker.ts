import { bunkerPlanSchema } from "@maritime/domain/bunkers/plan";
import { calculateBunkers } from "@maritime/domain/bunkers/result";
import { refusalFrom } from "@maritime/domain/records/refusal";

interface BunkerCase {
  mode: string;
  legs: unknown;
  candidates?: unknown;
}

export function bunkerCase({ legs, candidates, ...input }: BunkerCase): unknown {
  const onRoute = input.mode === "route";
  const voyage = onRoute ? { route: { stretches: legs, candidates } } : { legs };
  const parsed = bunkerPlanSchema.safeParse({ id: "case", ...input, ...voyage });
  if (!parsed.success) return { error: refusalFrom(parsed.error).code };

  const { ifo, mgo, enough, shortfall } = calculateBunkers(parsed.data).result;
  return {
    ifoBurnT: ifo.burnT,
    ifoRequiredT: ifo.requiredT,
    ifoShortfallT: ifo.shortfallT,
    mgoBurnT: mgo.burnT,
    mgoRequiredT: mgo.requiredT,
    mgoShortfallT: mgo.shortfallT,
    ...(onRoute && {
      enough,
      shortfallAtNm: shortfall?.atNm ?? null,
      limitingFuel: shortfall?.fuel ?? null,
      suggestedPorts: shortfall?.ports.map(({ portId }) => portId) ?? [],
    }),
  };
}
