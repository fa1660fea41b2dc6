// First, because stored records are checked against time zones as they load.
import "@/platform/zones";
import { Stack } from "expo-router";
import { AppFrame } from "@/home/components/AppFrame";
import { SyncGate } from "@/sync/components/SyncGate";
import { useSyncLifecycle } from "@/sync/hooks/useSyncLifecycle";
import { stackOptions } from "@/ui/navigation";

export default function RootLayout() {
  useSyncLifecycle();
  return (
    <AppFrame showTools>
      <SyncGate>
        <Stack screenOptions={stackOptions} />
      </SyncGate>
    </AppFrame>
  );
}
