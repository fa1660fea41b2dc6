import { MAX_STARS } from "@maritime/domain/agents/agent";
import { StyleSheet, View } from "react-native";
import { counted } from "@/ui/format";
import { Icon } from "@/ui/Icon";
import { FieldFrame } from "@/ui/inputs/FieldFrame";
import { Touch } from "@/ui/Touch";

const STARS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function Star({ lit, size }: { lit: boolean; size: number }) {
  return (
    <Icon name={lit ? "star" : "star-border"} tone={lit ? "accent" : "textSecondary"} size={size} />
  );
}

export function Stars({ rating }: { rating: number }) {
  return (
    <View accessible role="img" aria-label={`${rating} of ${MAX_STARS} stars`} style={styles.line}>
      {STARS.map((star) => (
        <Star key={star} lit={star <= rating} size={16} />
      ))}
    </View>
  );
}

interface StarsRowProps {
  value: number | null;
  error?: string;
  onChange: (rating: number | null) => void;
}

/** A tap on the chosen star takes the rating away again. */
export function StarsRow({ value, error, onChange }: StarsRowProps) {
  return (
    <FieldFrame label="Rating" error={error} controlWidth={MAX_STARS * 44}>
      <View role="radiogroup" aria-label="Rating" style={styles.line}>
        {STARS.map((star) => (
          <Touch
            key={star}
            role="radio"
            aria-label={counted(star, "star")}
            aria-checked={star === value}
            onPress={() => onChange(star === value ? null : star)}
            style={styles.target}
          >
            <Star lit={star <= (value ?? 0)} size={28} />
          </Touch>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row" },
  target: { width: 44, height: 44, alignItems: "center", justifyContent: "center" },
});
