import { StyleSheet, View } from "react-native";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { themed } from "@/ui/theme";
import { type CalculationName, kindOf } from "./kinds";
import { useLive } from "./useLive";

/** Keeps the result in sight on a phone, where the keyboard and the inputs fill the screen. */
export function HeadlineStrip({ collection }: { collection: CalculationName }) {
  const styles = useStyles();
  const headlines = kindOf(collection).headlines(useLive(collection).value);
  return (
    <View style={styles.strip}>
      <View style={styles.items}>
        {headlines.map(({ label, value, bad }) => (
          <View key={label} style={styles.item}>
            <Text variant="label" numberOfLines={1}>
              {label}
            </Text>
            <Text variant="title" tone={bad ? "danger" : undefined} style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      <Icon name="arrow-downward" tone="accent" />
    </View>
  );
}

const useStyles = themed((theme) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    columnGap: 4,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: theme.separator,
  },
  items: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: 12 },
  item: { flexGrow: 1, flexShrink: 1 },
  value: { fontVariant: ["tabular-nums"] },
}));
