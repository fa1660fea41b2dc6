import type { Collection, RecordOf } from "@maritime/domain/records/collections";
import { useMemo } from "react";
import { useRecords } from "@/sync/hooks/useRecords";

type UsingCollection = Extract<
  Collection,
  "voyages" | "estimates" | "bunker-plans" | "stowage-checks" | "laytime"
>;

export type VesselUses = { [Name in UsingCollection]: RecordOf<Name>[] };

function useOnVessel<Item extends { vesselId: string | null }>(
  records: readonly Item[],
  vesselId: string,
): Item[] {
  return useMemo(() => records.filter((item) => item.vesselId === vesselId), [records, vesselId]);
}

/** Every record that uses a vessel. */
export function useVesselUses(vesselId: string): VesselUses {
  return {
    voyages: useOnVessel(useRecords("voyages"), vesselId),
    estimates: useOnVessel(useRecords("estimates"), vesselId),
    "bunker-plans": useOnVessel(useRecords("bunker-plans"), vesselId),
    "stowage-checks": useOnVessel(useRecords("stowage-checks"), vesselId),
    laytime: useOnVessel(useRecords("laytime"), vesselId),
  };
}
