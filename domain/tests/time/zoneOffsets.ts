import { isKnownZone, offsetAt } from "../../src/time/zone";

/** A winter and a summer of a year for which every release of the zone data agrees. */
const INSTANTS = [Date.UTC(2024, 0, 15) / 60_000, Date.UTC(2024, 6, 15) / 60_000];

export default function zoneOffsets(zones: string[]): Record<string, number[] | null> {
  return Object.fromEntries(
    zones.map((zone) => [
      zone,
      isKnownZone(zone) ? INSTANTS.map((instant) => offsetAt(instant, zone)) : null,
    ]),
  );
}
