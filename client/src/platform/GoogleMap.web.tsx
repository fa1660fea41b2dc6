import type { GoogleMapProps } from "./googleMapTypes";

/** react-native-maps has no web build, so a browser always draws the bundled coastline. */
export function useHasGoogleMap(): boolean {
  return false;
}

export function GoogleMap(_props: GoogleMapProps) {
  return null;
}
