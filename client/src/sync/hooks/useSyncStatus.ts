import { type Snapshot, useSnapshot } from "valtio";
import type { SyncStatus } from "@/sync/device";
import { deviceSync } from "@/sync/deviceSync";

export function useSyncStatus(): Snapshot<SyncStatus> {
  return useSnapshot(deviceSync.status);
}
