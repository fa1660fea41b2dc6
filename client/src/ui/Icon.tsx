import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import { View } from "react-native";
import type { Tone } from "./Text";
import { ON_TOOL_COLOUR, useTheme } from "./theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

/** Decoration only: the control around it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  tone = "textSecondary",
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}) {
  return <MaterialIcons aria-hidden name={name} size={size} color={useTheme()[tone]} />;
}

export interface Emblem {
  icon: IconName;
  colour: string;
}

/** The round coloured icon at the head of a row or tile. */
export function IconDisc({ icon, colour, size = 32 }: Emblem & { size?: number }) {
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: colour,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <MaterialIcons name={icon} size={size * 0.56} color={ON_TOOL_COLOUR} />
    </View>
  );
}
