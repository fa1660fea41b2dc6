// First, because stored records are checked against time zones as they load.
import "@/platform/zones";
import { Stack } from "expo-router";
import { AppFrame } from "@/home/components/AppFrame";
import { stackOptions } from "@/ui/navigation";

export default function RootLayout() {
  return (
    <AppFrame showTools>
      <Stack screenOptions={stackOptions} />
    </AppFrame>
  );
}
