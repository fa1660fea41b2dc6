import type { Port } from "@maritime/domain/ports/port";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { comparePorts } from "@/ports/comparison";
import { MOST_COMPARED } from "@/ports/hooks/usePortList";
import { useDirectory } from "@/ports/hooks/usePorts";
import { useConditions, useCongestion } from "@/ports/hooks/useReadings";
import { EmptyState } from "@/ui/EmptyState";
import { ScrollBody } from "@/ui/layout";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { themed } from "@/ui/theme";
import { useNow } from "@/ui/time";
import { Touch } from "@/ui/Touch";
import { CompareCell } from "./CompareCell";

/** The ports' names stay in view over their columns. */
function Columns({ ports }: { ports: Port[] }) {
  const styles = useStyles();
  const congestionOf = useCongestion();
  const conditions = useConditions(ports.map(({ id }) => id));
  const rows = comparePorts(
    ports.map((port, at) => ({
      port,
      congestion: congestionOf(port.id),
      conditions: conditions[at],
    })),
    useNow(),
  );
  return (
    <>
      <View style={styles.rule}>
        <View style={[styles.columns, styles.names]}>
          {ports.map(({ id, name, country }) => (
            <Touch key={id} onPress={() => router.push(`/ports/${id}`)} style={styles.name}>
              <Text variant="rowTitle" tone="accent" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="secondary" numberOfLines={1}>
                {country}
              </Text>
            </Touch>
          ))}
        </View>
      </View>
      <ScrollBody>
        <View
          role="table"
          aria-label={ports.map(({ name }) => name).join(", ")}
          style={styles.table}
        >
          {rows.map(({ label, cells }) => (
            <View key={label} role="row" style={styles.row}>
              <Text role="rowheader" variant="label" style={styles.label}>
                {label}
              </Text>
              <View style={styles.columns}>
                {cells.map((cell, at) => (
                  <CompareCell key={at} {...cell} />
                ))}
              </View>
            </View>
          ))}
        </View>
        <Text variant="secondary">
          A tick marks the better value. Unknown and stale values never win. Each port’s page gives
          its sources and dates.
        </Text>
      </ScrollBody>
    </>
  );
}

export function Compare({ ids }: { ids: string[] }) {
  const { find } = useDirectory();
  const ports = [...new Set(ids.flatMap((id) => find(id) ?? []))].slice(0, MOST_COMPARED);
  return (
    <Screen title="Compare">
      {ports.length < 2 ? (
        <EmptyState message="Tick two or three ports in the Ports list to compare them." />
      ) : (
        <Columns ports={ports} />
      )}
    </Screen>
  );
}

const useStyles = themed((theme) => ({
  rule: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: theme.separator },
  columns: { flexDirection: "row", gap: 4 },
  names: { width: "100%", maxWidth: 720, alignSelf: "center", paddingHorizontal: 16 },
  name: { flex: 1, padding: 8, justifyContent: "flex-end" },
  table: { gap: 12 },
  row: { gap: 4 },
  label: { paddingLeft: 8 },
}));
