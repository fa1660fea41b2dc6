import type { PortConditions } from "@maritime/domain/ports/conditions";
import type { Position } from "@maritime/domain/ports/position";
import * as z from "zod";

const TIMEOUT_MS = 4000;

const POINTS = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");

/** The WMO weather codes that Open-Meteo uses. */
const SUMMARIES: Record<number, string> = {
  0: "Clear",
  1: "Mainly clear",
  2: "Partly cloudy",
  3: "Overcast",
  45: "Fog",
  48: "Freezing fog",
  51: "Light drizzle",
  53: "Drizzle",
  55: "Heavy drizzle",
  56: "Light freezing drizzle",
  57: "Freezing drizzle",
  61: "Light rain",
  63: "Rain",
  65: "Heavy rain",
  66: "Light freezing rain",
  67: "Freezing rain",
  71: "Light snow",
  73: "Snow",
  75: "Heavy snow",
  77: "Snow grains",
  80: "Light showers",
  81: "Showers",
  82: "Violent showers",
  85: "Light snow showers",
  86: "Heavy snow showers",
  95: "Thunderstorm",
  96: "Thunderstorm with hail",
  99: "Thunderstorm with heavy hail",
};

const answerSchema = z.object({ current: z.record(z.string(), z.unknown()) });
const reasonSchema = z.object({ reason: z.string() });

/** Gives a reader of the answer's current values. Rejects with the reason when there are none. */
async function current(
  baseUrl: string,
  path: string,
  { lat, lon }: Position,
  query: string,
): Promise<(name: string) => number | null> {
  const url = `${baseUrl.replace(/\/+$/, "")}${path}?latitude=${lat}&longitude=${lon}&${query}`;
  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  const body: unknown = await response.json().catch(() => null);
  const values = response.ok && answerSchema.safeParse(body).data?.current;
  if (!values) {
    const reason = reasonSchema.safeParse(body).data?.reason ?? "not an Open-Meteo reading";
    throw new Error(`${path} answered ${response.status}: ${reason}`);
  }
  return (name) => (typeof values[name] === "number" ? values[name] : null);
}

type Weather = Pick<PortConditions, "tempC" | "windKts" | "windDir" | "summary">;

export async function fetchWeather(baseUrl: string, position: Position): Promise<Weather> {
  const value = await current(
    baseUrl,
    "/v1/forecast",
    position,
    "current=temperature_2m,wind_speed_10m,wind_direction_10m,weather_code&wind_speed_unit=kn",
  );
  const degrees = value("wind_direction_10m");
  return {
    tempC: value("temperature_2m"),
    windKts: value("wind_speed_10m"),
    windDir: degrees === null ? null : (POINTS[Math.round(degrees / 22.5) % 16] ?? null),
    summary: SUMMARIES[value("weather_code") ?? -1] ?? null,
  };
}

export async function fetchWaves(
  baseUrl: string,
  position: Position,
): Promise<Pick<PortConditions, "waveHeightM">> {
  const value = await current(baseUrl, "/v1/marine", position, "current=wave_height");
  return { waveHeightM: value("wave_height") };
}
