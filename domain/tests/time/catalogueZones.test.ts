import { expect, test } from "vitest";
import { PHONE_POLYFILLS } from "../../../scripts/cases/polyfills";
import { hasHermes, runOnHermes } from "../../../scripts/hermes/run";
import { catalogue } from "../../src/ports/catalogue";
import zoneOffsets from "./zoneOffsets";

const zones = [...new Set(catalogue().map((port) => port.tz))];

test("every zone in the port catalogue resolves", () => {
  const offsets = zoneOffsets(zones);
  expect(zones.filter((zone) => offsets[zone] === null)).toEqual([]);
});

test.skipIf(!hasHermes)("and has the same offsets on Hermes", { timeout: 180_000 }, async () => {
  const entry = new URL("zoneOffsets.ts", import.meta.url);
  const onHermes = await runOnHermes(entry, zones, { polyfills: PHONE_POLYFILLS });
  expect(onHermes).toEqual(zoneOffsets(zones));
});
