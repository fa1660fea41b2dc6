import { useState } from "react";
import { View } from "react-native";
import { GoogleMap, useHasGoogleMap } from "@/platform/GoogleMap";
import type { MapLine, MapPin } from "@/platform/googleMapTypes";
import { fitDrawing, regionOfFrame } from "@/ports/map/frame";
import { themed, useTheme } from "@/ui/theme";
import { CoastMap } from "./CoastMap";

interface Props {
  pins: readonly MapPin[];
  line?: MapLine;
  height?: number;
}

/** Pins and a route, on Google's map where there is one, and otherwise on the bundled coastline. */
export function SeaMap({ pins, line = [], height = 240 }: Props) {
  const styles = useStyles();
  const { accent, scheme } = useTheme();
  const google = useHasGoogleMap();
  const [width, setWidth] = useState(0);
  const labels = pins.map(({ label }) => label);
  const positions = { pins, line: line.map(([lat, lon]) => ({ lat, lon })) };
  const drawing = width > 0 && fitDrawing(positions, width, height);
  return (
    <View
      role="img"
      aria-label={`Map: ${labels.filter(Boolean).join(", ")}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.map, { height }]}
    >
      {drawing &&
        (google ? (
          <GoogleMap
            {...{ pins, line, scheme }}
            region={regionOfFrame(drawing.frame)}
            lineColour={accent}
          />
        ) : (
          <CoastMap drawing={drawing} labels={labels} />
        ))}
    </View>
  );
}

const useStyles = themed((theme) => ({
  map: { borderRadius: 12, overflow: "hidden", backgroundColor: theme.sea },
}));
