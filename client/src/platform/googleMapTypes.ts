export interface MapPin {
  lat: number;
  lon: number;
  label: string;
}

export type MapLine = readonly (readonly [lat: number, lon: number])[];

export interface GoogleMapProps {
  pins: readonly MapPin[];
  line: MapLine;
  /** The part of the world to show. */
  region: { latitude: number; longitude: number; latitudeDelta: number; longitudeDelta: number };
  lineColour: string;
  scheme: "light" | "dark";
}
