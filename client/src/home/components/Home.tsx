import { router } from "expo-router";
import { LikedPortsBlock } from "@/ports/components/LikedPortsBlock";
import { useRecords } from "@/sync/hooks/useRecords";
import { Button, IconButton } from "@/ui/Button";
import { ScrollBody } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { ActiveVoyages } from "@/voyages/components/ActiveVoyages";
import { ToolTiles } from "./ToolTiles";

export function Home() {
  const hasVessel = useRecords("vessels").some((vessel) => !vessel.deletedAt);
  return (
    <Screen
      kind="root"
      title="Maritime Toolkit"
      actions={
        <IconButton icon="settings" label="Settings" onPress={() => router.push("/settings")} />
      }
    >
      <ScrollBody wide>
        {!hasVessel && (
          <Section bare footer="Enter a ship once, and her figures fill in every calculator.">
            <Button
              kind="primary"
              icon="add"
              label="Add your first vessel"
              onPress={() => router.push("/fleet/new")}
            />
          </Section>
        )}
        <ToolTiles />
        <LikedPortsBlock />
        <ActiveVoyages />
      </ScrollBody>
    </Screen>
  );
}
