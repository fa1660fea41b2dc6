import { Stack } from "expo-router";
import { stackOptions } from "@/ui/navigation";

/** A day at a desk piles up screens. Those deeper than this are drawn again if Back reaches them. */
const SCREENS_KEPT = 6;

export function RootStack() {
  return (
    <Stack
      screenOptions={stackOptions}
      screenLayout={({ route, navigation, children }) => {
        const buried = navigation.getState().routes.slice(0, -SCREENS_KEPT);
        return buried.some(({ key }) => key === route.key) ? <></> : children;
      }}
    />
  );
}
