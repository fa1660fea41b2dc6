import type { PortConditions } from "@maritime/domain/ports/conditions";
import {
  type CongestionLevel,
  type MemberCongestion,
  stillCounts,
} from "@maritime/domain/ports/congestion";
import { useEffect } from "react";
import { proxy, ref, useSnapshot } from "valtio";
import { fetchConditions, fetchCongestion, sendCongestion } from "@/ports/portApi";
import { explainFailure } from "@/session/refusals";
import { accountCache } from "@/sync/accountCache";
import { deviceSync } from "@/sync/deviceSync";
import { useSyncStatus } from "@/sync/hooks/useSyncStatus";
import { useNow } from "@/ui/time";

/** Congestion and weather: what the server last said, kept for when it cannot be asked. */

type CongestionByPort = Record<string, MemberCongestion>;

const CONGESTION_KEY = "ports:congestion";
const conditionsKey = (portId: string): string => `ports:conditions:${portId}`;
/** How often an open screen asks again. */
const REFRESH_MS = 5 * 60_000;

/** By cache key. Null once it is known that there is none; absent until then. */
const readings = proxy({ byKey: {} as Record<string, object | null> });
let owner = deviceSync.engine;

deviceSync.subscribe(() => {
  if (owner === deviceSync.engine) return;
  owner = deviceSync.engine;
  readings.byKey = {};
});

/** Shows the stored copy at once, then the server's if it answers. */
async function refresh(key: string, fetchFresh: () => Promise<object>): Promise<void> {
  const cache = accountCache.bound();
  const { byKey } = readings;
  try {
    const stored = byKey[key] ? null : await cache.get<object>(key);
    if (stored) byKey[key] ??= ref(stored);
    const fresh = await fetchFresh();
    byKey[key] = ref(fresh);
    await cache.set(key, fresh);
  } catch {
    byKey[key] ??= null;
  }
}

/** Changes whenever asking again is worthwhile. */
function useOccasion(now: number): string {
  return `${useSyncStatus().online} ${Math.floor(now / REFRESH_MS)}`;
}

/** Gives a port's congestion, or null when it is unknown. */
export function useCongestion(): (portId: string) => MemberCongestion | null {
  const now = useNow();
  const occasion = useOccasion(now);
  useEffect(() => void refresh(CONGESTION_KEY, fetchCongestion), [occasion]);
  const all = useSnapshot(readings).byKey[CONGESTION_KEY] as CongestionByPort | null | undefined;
  return (portId) => {
    const congestion = all?.[portId];
    return congestion && stillCounts(congestion, now) ? congestion : null;
  };
}

/** A report is about this moment, so it is sent at once or not at all. */
export async function reportCongestion(portId: string, level: CongestionLevel): Promise<void> {
  const { byKey } = readings;
  const reported = await sendCongestion(portId, level).catch((error: unknown) => {
    throw new Error(explainFailure(error));
  });
  if (byKey !== readings.byKey) return;
  await refresh(CONGESTION_KEY, async () => ({ ...byKey[CONGESTION_KEY], [portId]: reported }));
}

/** Each port's conditions: undefined while they load, and null when there are none. */
export function useConditions(portIds: readonly string[]): (PortConditions | null | undefined)[] {
  const occasion = useOccasion(useNow());
  const wanted = portIds.join(" ");
  useEffect(() => {
    for (const id of wanted.split(" ")) void refresh(conditionsKey(id), () => fetchConditions(id));
  }, [wanted, occasion]);
  const { byKey } = useSnapshot(readings);
  return portIds.map((id) => byKey[conditionsKey(id)] as PortConditions | null | undefined);
}
