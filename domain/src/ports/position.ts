import { getDistance } from "geolib";

export interface Position {
  lat: number;
  lon: number;
}

const METRES_PER_NM = 1852;

/** The great-circle distance. */
export function nmApart(from: Position, to: Position): number {
  return (
    getDistance({ lat: from.lat, lon: from.lon }, { lat: to.lat, lon: to.lon }) / METRES_PER_NM
  );
}
