import type { Utilisation } from "@maritime/domain/stowage/result";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { fixed, plain } from "@/ui/format";
import { Text } from "@/ui/Text";
import { themed, useTheme } from "@/ui/theme";

const HEIGHT = 12;

function balance({ spare, over }: Utilisation, unit: string): string {
  if (spare === null) return "";
  if (!over) return `${plain(spare)} ${unit} spare`;
  return spare === 0 ? `Under ${plain(0.01)} ${unit} over` : `${plain(-spare)} ${unit} over`;
}

export function UtilisationBar({
  label,
  unit,
  load,
}: {
  label: string;
  unit: string;
  load: Utilisation;
}) {
  const styles = useStyles();
  const theme = useTheme();
  const tone = load.over ? "danger" : undefined;
  const percent = fixed(load.percent, 1) + (load.percent === null ? "" : "%");
  const filled = load.over ? 100 : (load.percent ?? 0);
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      accessibilityHint={`${percent} ${balance(load, unit)}`}
      style={styles.card}
    >
      <Text variant="label">{label}</Text>
      <View style={styles.line}>
        <Text variant="figure" tone={tone}>
          {percent}
        </Text>
        <Text variant="rowTitle" tone={tone}>
          {balance(load, unit)}
        </Text>
      </View>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={theme.fill} />
        <Rect width={`${filled}%`} height={HEIGHT} rx={HEIGHT / 2} fill={theme[tone ?? "accent"]} />
      </Svg>
      <Text variant="secondary">
        {plain(load.used)} of {plain(load.available)} {unit} available
      </Text>
    </View>
  );
}

const useStyles = themed((theme) => ({
  card: { padding: 12, gap: 6, borderRadius: 12, backgroundColor: theme.surface },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 12,
  },
}));
