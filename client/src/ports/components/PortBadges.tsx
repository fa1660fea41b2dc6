import type { CongestionLevel } from "@maritime/domain/ports/congestion";
import { MAX_SAFETY_RATING } from "@maritime/domain/ports/safety";
import { StyleSheet, View } from "react-native";
import { CONGESTION_LABELS } from "@/ports/labels";
import { Badge } from "@/ui/Badge";
import type { Status } from "@/ui/theme";

export const CONGESTION_STATUS: Record<CongestionLevel, Status> = {
  low: "success",
  medium: "warning",
  high: "danger",
};

interface Props {
  congestion: CongestionLevel | undefined;
  safetyRating: number | null;
}

export function PortBadges({ congestion, safetyRating }: Props) {
  return (
    <View style={styles.badges}>
      <Badge
        label={congestion ? `${CONGESTION_LABELS[congestion]} congestion` : "Congestion unknown"}
        status={congestion && CONGESTION_STATUS[congestion]}
      />
      {safetyRating === null ? (
        <Badge label="Not rated" icon="shield" />
      ) : (
        <Badge
          label={`Safety ${safetyRating}/${MAX_SAFETY_RATING}`}
          icon="shield"
          status={safetyRating <= 2 ? "warning" : "accent"}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 4, paddingTop: 2 },
});
