/** The last readings for a port. Weather and waves arrive apart, so each has its own time. */
export interface PortConditions {
  portId: string;
  /** When the server got the weather; null when it never has. */
  fetchedAt: string | null;
  tempC: number | null;
  windKts: number | null;
  /** The compass point that the wind blows from. */
  windDir: string | null;
  summary: string | null;
  waveFetchedAt: string | null;
  waveHeightM: number | null;
}

const STALE_AFTER_MS = 3 * 3_600_000;

export function isStale(fetchedAt: string | null, now: number): boolean {
  return fetchedAt !== null && now - Date.parse(fetchedAt) > STALE_AFTER_MS;
}
