import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

export type Behaviour = "answer" | "nulls" | "refuse" | "html" | "hang";

const READINGS = {
  "/v1/forecast": {
    temperature_2m: -1.5,
    wind_speed_10m: 18.2,
    wind_direction_10m: 355,
    weather_code: 61,
  },
  "/v1/marine": { wave_height: 1.84 },
};

/** A local server that answers in Open-Meteo's shapes, its failures included. */
export async function startWeatherSource() {
  const source = {
    behaviour: { "/v1/forecast": "answer", "/v1/marine": "answer" } as Record<string, Behaviour>,
    calls: [] as string[],
    behave(forecast: Behaviour, marine = forecast) {
      source.behaviour = { "/v1/forecast": forecast, "/v1/marine": marine };
    },
  };
  const server = createServer(({ url = "" }, response) => {
    source.calls.push(url);
    const path = url.split("?")[0] as keyof typeof READINGS;
    const behaviour = source.behaviour[path];
    if (behaviour === "hang") return;
    if (behaviour === "html") return void response.end("Unexpected error while streaming data");
    response.writeHead(behaviour === "refuse" ? 400 : 200, { "content-type": "application/json" });
    const values = Object.entries(READINGS[path]);
    const current = Object.fromEntries(
      values.map(([name, value]) => [name, behaviour === "nulls" ? null : value]),
    );
    response.end(
      JSON.stringify(behaviour === "refuse" ? { error: true, reason: "No data" } : { current }),
    );
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return Object.assign(source, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
