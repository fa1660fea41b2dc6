import Constants from "expo-constants";
import { useNetworkState } from "expo-network";
import { StyleSheet } from "react-native";
import MapView, { Marker, Polyline, PROVIDER_GOOGLE } from "react-native-maps";
import type { GoogleMapProps } from "./googleMapTypes";

/** Google's view needs a key from the build's settings, and a link for its tiles. */
export function useHasGoogleMap(): boolean {
  const { isInternetReachable } = useNetworkState();
  return Constants.expoConfig?.extra?.hasMapsKey === true && isInternetReachable === true;
}

export function GoogleMap({ pins, line, region, lineColour, scheme }: GoogleMapProps) {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      region={region}
      userInterfaceStyle={scheme}
      // It sits in a scrolling page, whose drags it must not take.
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {line.length > 1 && (
        <Polyline
          geodesic
          coordinates={line.map(([latitude, longitude]) => ({ latitude, longitude }))}
          strokeColor={lineColour}
          strokeWidth={3}
        />
      )}
      {pins.map(({ lat, lon, label }, index) => (
        <Marker key={index} coordinate={{ latitude: lat, longitude: lon }} title={label} />
      ))}
    </MapView>
  );
}
