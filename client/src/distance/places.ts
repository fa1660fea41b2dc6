import type { Place, RouteChoice } from "@maritime/domain/distance/choice";
import { formatPosition } from "@maritime/domain/distance/coordinates";
import type { Port, Position } from "@maritime/domain/ports/port";
import type { MapPin } from "@/platform/googleMapTypes";

export function placeOfPort({ id, name, lat, lon }: Port): Place {
  return { portId: id, name, lat, lon };
}

export function placeAt({ lat, lon }: Position): Place {
  return { portId: null, name: formatPosition({ lat, lon }), lat, lon };
}

export function endPins({ from, to }: RouteChoice): MapPin[] {
  const pin = (place: Place | null, otherwise: string) =>
    place ? { lat: place.lat, lon: place.lon, label: place.portId ? place.name : otherwise } : [];
  return [pin(from, "From"), pin(to, "To")].flat();
}
