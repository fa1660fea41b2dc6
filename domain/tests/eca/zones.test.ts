import { expect, test } from "vitest";
import { ECA_ZONES, zoneAround, zoneAt } from "../../src/eca/zones";
import { findCataloguePort } from "../../src/ports/catalogue";

const PORTS = {
  baltic: "SEGOT DKSKA DEKEL DELBC RULED SELLA PLSZZ",
  "north-sea": "BEANR DEHAM FRURO NOBGO SELYS GBPLY GBINV",
  "north-american": "USHOU USBRO USBTR USDLH CAMTR USANC USHNL USSAN",
  "us-caribbean": "PRSJU VILIB",
  mediterranean: "GIGIB MATNG EGDAM ITVCE TRCEY",
  "norwegian-sea": "NOAES NONVK NOKKN",
  "canadian-arctic": "CAMNI",
  "north-east-atlantic": "GBFAL FRBES GBLIV ESCAD ISREY GLGOH",
  none: "EGPSD EGPSE TRCKZ TRIST MACAS ESLPA RUMMK USDUT BSFPO MXESE VGRAD CNSHA",
};

test.each(Object.entries(PORTS))("ports near the edge of %s", (zone, ids) => {
  const wrong = ids
    .split(" ")
    .filter((id) => (zoneAround(findCataloguePort(id)!)?.id ?? "none") !== zone);
  expect(wrong).toEqual([]);
});

test("a zone applies from its first day", () => {
  const narvik = findCataloguePort("NONVK")!;
  expect(zoneAt(narvik, "2027-02-28")).toBeNull();
  expect(zoneAt(narvik, "2027-03-01")?.id).toBe("norwegian-sea");
});

test("parallels stay parallels, and geodesics bow toward the pole", () => {
  expect(zoneAround({ lat: 61.999, lon: -1 })?.id).toBe("north-sea");
  expect(zoneAround({ lat: 62.001, lon: -1 })?.id).toBe("north-east-atlantic");
  // Half-way from Pacific point 46 to 47, where a straight line would pass at 57.74°N.
  expect(zoneAround({ lat: 57.8, lon: -148.03 })).toBeNull();
  expect(zoneAround({ lat: 57.95, lon: -148.03 })?.id).toBe("north-american");
});

test("every ring is closed", () => {
  for (const ring of ECA_ZONES.flatMap(({ rings }) => rings)) expect(ring.at(-1)).toEqual(ring[0]);
});
