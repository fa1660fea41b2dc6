import type { Vessel } from "@maritime/domain/fleet/vessel";
import { useEffect, useMemo, useState } from "react";
import { accountCache } from "@/sync/accountCache";
import { readRecord, readRecords, useRecord, useRecords } from "@/sync/hooks/useRecords";

const LAST_VESSEL_KEY = "lastVessel";

let lastVesselId: string | undefined;

const inService = (vessel: Vessel | undefined) => vessel !== undefined && !vessel.deletedAt;

/** The vessels in service: a deleted one stays in the store, for saved work and for restoring. */
export function useFleet(): Vessel[] {
  const vessels = useRecords("vessels");
  return useMemo(() => vessels.filter(inService), [vessels]);
}

/** One vessel, deleted or not. */
export function useVessel(id: string | null | undefined): Vessel | undefined {
  return useRecord("vessels", id);
}

export function rememberVessel(id: string): void {
  lastVesselId = id;
  // Forgetting her costs one tap, so a failed write is not worth a message.
  accountCache.set(LAST_VESSEL_KEY, id).catch(() => undefined);
}

/** Reads the last vessel back from the device, and says when `startingVessel` knows her. */
export function useLastVesselRecalled(): boolean {
  const [recalled, setRecalled] = useState(false);
  useEffect(() => {
    void accountCache
      .get<string>(LAST_VESSEL_KEY)
      .catch(() => undefined)
      .then((id) => {
        lastVesselId = id ?? undefined;
        setRecalled(true);
      });
  }, []);
  return recalled;
}

/** The vessel for a fresh record: the one asked for, else the last used, else the only one. */
export function startingVessel(askedId?: string | null): Vessel | undefined {
  const fleet = readRecords("vessels").filter(inService);
  return [
    readRecord("vessels", askedId),
    readRecord("vessels", lastVesselId),
    fleet.length === 1 ? fleet[0] : undefined,
  ].find(inService);
}
