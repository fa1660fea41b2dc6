import { missingFor } from "@maritime/domain/fleet/readiness";
import type { Vessel } from "@maritime/domain/fleet/vessel";
import { router } from "expo-router";
import { View } from "react-native";
import { fieldsInWords } from "@/fleet/describe";
import { EMBLEMS } from "@/ui/emblems";
import { IconDisc } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { themed } from "@/ui/theme";
import { Touch } from "@/ui/Touch";

const STARTERS = [
  { tool: "estimates", label: "Estimate", path: "/estimates/new" },
  { tool: "bunkers", label: "Bunker plan", path: "/bunkers/new" },
  { tool: "stowage", label: "Stowage", path: "/stowage/new" },
  { tool: "laytime", label: "Laytime", path: "/laytime/new" },
  { tool: "voyages", label: "Voyage", path: "/voyages/new" },
  { tool: "distance", label: "Distance", path: "/distance" },
] as const;

const NEEDS = [
  { purpose: "voyage", needs: "Estimates and bunker plans need her" },
  { purpose: "stowage", needs: "Stowage checks need her" },
] as const;

/** A button to start each tool on a vessel, and what she still lacks for which. */
export function VesselStarters({ vessel }: { vessel: Vessel }) {
  const styles = useStyles();
  const gaps = NEEDS.flatMap(({ purpose, needs }) => {
    const missing = missingFor(purpose, vessel);
    return missing.length > 0 ? [`${needs} ${fieldsInWords(missing)}.`] : [];
  });
  const addFigures = () => router.push(`/fleet/${vessel.id}/edit`);

  return (
    <Section bare title="Start with this vessel">
      <View style={styles.grid}>
        {STARTERS.map(({ tool, label, path }) => (
          <Touch
            key={tool}
            aria-label={`Start: ${label}`}
            onPress={() => router.push(`${path}?vesselId=${vessel.id}`)}
            style={styles.starter}
          >
            <IconDisc {...EMBLEMS[tool]} />
            <Text variant="label" tone="text">
              {label}
            </Text>
          </Touch>
        ))}
      </View>
      {gaps.length > 0 && (
        <Notice action={{ label: "Add figures", onPress: addFigures }}>{gaps.join("\n")}</Notice>
      )}
    </Section>
  );
}

const useStyles = themed((theme) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  starter: {
    flexGrow: 1,
    flexBasis: "30%",
    alignItems: "center",
    gap: 6,
    padding: 12,
    borderRadius: 12,
    backgroundColor: theme.surface,
  },
}));
