import { expect, test } from "vitest";
import { estimateSchema } from "../../src/estimates/estimate";
import { startLaytime } from "../../src/laytime/start";
import { grossFreight } from "../../src/voyages/freight";
import { VOYAGE_TABS, voyagesWith } from "../../src/voyages/listing";
import { startVoyage } from "../../src/voyages/start";
import { voyageSchema } from "../../src/voyages/voyage";

const voyage = (id: string, fields: object = {}) =>
  voyageSchema.parse({ id, name: id, vesselId: "ship", ...fields });

test("Active holds active then planned, Completed the rest", () => {
  const voyages = [
    voyage("planned", { status: "planned" }),
    voyage("first", { status: "active" }),
    voyage("cancelled", { status: "cancelled" }),
    voyage("second", { status: "active" }),
    voyage("completed", { status: "completed" }),
  ];
  const ids = (tab: keyof typeof VOYAGE_TABS) =>
    voyagesWith(VOYAGE_TABS[tab], voyages).map(({ id }) => id);
  expect(ids("active")).toEqual(["first", "second", "planned"]);
  expect(ids("completed")).toEqual(["completed", "cancelled"]);
});

test("gross freight is exact, and unknown while a figure is blank", () => {
  expect(grossFreight(voyage("a", { cargoT: 100.5, freightRate: 10.01 }))).toBe(1006.01);
  expect(grossFreight(voyage("a", { freightRate: 950_000, freightBasis: "lumpsum" }))).toBe(
    950_000,
  );
  expect(grossFreight(voyage("a", { freightRate: 20 }))).toBeNull();
});

test("a laycan cannot end before it starts", () => {
  expect(() => voyage("a", { laycanFrom: "2026-06-10", laycanTo: "2026-06-09" })).toThrow(
    "cannot end before it starts",
  );
});

test("figures carry from an estimate to a voyage, and on to its laytime", () => {
  const figures = { name: "Soya", cargoT: 55_000, freightRate: 31.5, currency: "EUR" };
  const estimate = estimateSchema.parse({ id: "sum", ...figures });
  const started = voyage("trip", startVoyage("ship", estimate));
  expect(started).toMatchObject({ ...figures, estimateId: "sum", vesselId: "ship" });

  expect(startLaytime({ id: "ship", name: "Aurora" }, started)).toMatchObject({
    name: "Soya",
    voyageId: "trip",
    vesselName: "Aurora",
    currency: "EUR",
    ports: [
      { kind: "load", cargoT: 55_000 },
      { kind: "discharge", cargoT: 55_000 },
    ],
  });
});
