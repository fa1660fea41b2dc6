import type { PortConditions } from "@maritime/domain/ports/conditions";
import type { Port } from "@maritime/domain/ports/port";
import type { Context } from "../context";
import { fetchWaves, fetchWeather } from "./open-meteo";

/** Open-Meteo's current values change every 15 minutes. */
const FRESH_FOR_MS = 15 * 60_000;
const RETRY_AFTER_MS = 60_000;

function noReading(portId: string): PortConditions {
  return {
    portId,
    fetchedAt: null,
    tempC: null,
    windKts: null,
    windDir: null,
    summary: null,
    waveFetchedAt: null,
    waveHeightM: null,
  };
}

/** Reads a port's conditions through a cache. A source's failure leaves the last reading standing. */
export function conditionsReader(
  { db, settings: { WEATHER_URL }, clock }: Context,
  warn: (message: string) => void,
): (port: Port) => Promise<PortConditions> {
  const underWay = new Map<string, Promise<PortConditions>>();
  const askedAt = new Map<string, number>();

  async function refresh(port: Port, source: string): Promise<PortConditions> {
    const row = await db
      .selectFrom("portConditions")
      .select("reading")
      .where("portId", "=", port.id)
      .executeTakeFirst();
    const last = row ? (JSON.parse(row.reading) as PortConditions) : noReading(port.id);
    if (clock() - (askedAt.get(port.id) ?? -Infinity) < RETRY_AFTER_MS) return last;

    async function renew(
      time: "fetchedAt" | "waveFetchedAt",
      fetchPart: typeof fetchWeather | typeof fetchWaves,
    ): Promise<Partial<PortConditions> | null> {
      if (last[time] && clock() - Date.parse(last[time]) < FRESH_FOR_MS) return null;
      askedAt.set(port.id, clock());
      try {
        const part = await fetchPart(source, port);
        const empty = Object.values(part).every((value) => value === null);
        return empty ? null : { ...part, [time]: new Date(clock()).toISOString() };
      } catch (error) {
        warn(`No reading for ${port.id}: ${(error as Error).message}`);
        return null;
      }
    }

    const [weather, waves] = await Promise.all([
      renew("fetchedAt", fetchWeather),
      renew("waveFetchedAt", fetchWaves),
    ]);
    if (!weather && !waves) return last;
    const latest = { ...last, ...weather, ...waves };
    const reading = JSON.stringify(latest);
    await db
      .insertInto("portConditions")
      .values({ portId: port.id, reading })
      .onConflict((conflict) => conflict.column("portId").doUpdateSet({ reading }))
      .execute();
    return latest;
  }

  return async (port) => {
    if (!WEATHER_URL) return noReading(port.id);
    const shared =
      underWay.get(port.id) ?? refresh(port, WEATHER_URL).finally(() => underWay.delete(port.id));
    underWay.set(port.id, shared);
    return shared;
  };
}
