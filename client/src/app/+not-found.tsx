import { router } from "expo-router";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";

export default function NotFoundRoute() {
  return (
    <Screen kind="root" title="Not found">
      <EmptyState message="There is nothing at this address.">
        <Button small label="Go to Home" onPress={() => router.replace("/")} />
      </EmptyState>
    </Screen>
  );
}
