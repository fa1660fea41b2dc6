import { afterAll, beforeEach, expect, test } from "vitest";
import { describeOnBothDatabases } from "../support/databases";
import { startWeatherSource } from "./weather-source";

const HOUR_MS = 3_600_000;
const source = await startWeatherSource();
let ahead = 0;

afterAll(() => source.close());
beforeEach(() => {
  source.behave("answer");
  source.calls.length = 0;
});

describeOnBothDatabases(
  "port conditions",
  (server) => {
    async function conditions(portId: string) {
      const { status, body } = await (await server.member()).get(`/api/ports/${portId}/conditions`);
      expect(status).toBe(200);
      return body;
    }

    test("come from the two calls, which concurrent and later readers share", async () => {
      const [first] = await Promise.all([1, 2, 3].map(() => conditions("NLRTM")));
      expect(first).toMatchObject({
        portId: "NLRTM",
        tempC: -1.5,
        windKts: 18.2,
        windDir: "N",
        summary: "Light rain",
        waveHeightM: 1.84,
        stale: false,
      });
      expect(await conditions("NLRTM")).toEqual(first);
      expect(source.calls.sort()).toEqual([
        "/v1/forecast?latitude=51.9&longitude=4.43&current=temperature_2m,wind_speed_10m,wind_direction_10m,weather_code&wind_speed_unit=kn",
        "/v1/marine?latitude=51.9&longitude=4.43&current=wave_height",
      ]);
    });

    test("keep the weather when only the waves fail", async () => {
      source.behave("answer", "refuse");
      expect(await conditions("DEHAM")).toMatchObject({
        tempC: -1.5,
        waveHeightM: null,
        waveFetchedAt: null,
      });
    });

    test("keep the last reading, with its age, through every kind of failure", async () => {
      const first = await conditions("BRSSZ");
      for (const failure of ["refuse", "html", "nulls", "hang"] as const) {
        source.behave(failure);
        ahead += 3.1 * HOUR_MS;
        expect(await conditions("BRSSZ")).toEqual({ ...first, stale: true });
      }
      source.behave("answer");
      ahead += HOUR_MS;
      expect((await conditions("BRSSZ")).stale).toBe(false);
    }, 60_000);

    test("do not ask a failing source again at once", async () => {
      source.behave("html");
      await conditions("SGSIN");
      expect(await conditions("SGSIN")).toMatchObject({ fetchedAt: null, tempC: null });
      expect(source.calls).toHaveLength(2);
    });
  },
  { environment: { WEATHER_URL: source.url }, clock: () => Date.now() + ahead },
);
