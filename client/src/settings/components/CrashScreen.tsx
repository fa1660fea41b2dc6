import { router, type ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { View } from "react-native";
import { reportCrash } from "@/settings/hooks/useCrashReports";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { useTheme } from "@/ui/theme";

/** Stands in for a screen that threw. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportCrash(error), [error]);
  return (
    <View style={{ flex: 1, backgroundColor: useTheme().page }}>
      <EmptyState message="This screen ran into a fault. Your saved work is safe on this device.">
        <Button small kind="primary" label="Go to Home" onPress={() => router.replace("/")} />
        <Button small label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
