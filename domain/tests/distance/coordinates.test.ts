import { formatPosition, typedPositionSchema } from "@maritime/domain/distance/coordinates";
import { expect, it } from "vitest";

it.each([
  ["51.9", "-4.5"],
  ["51,9", "−4,5"],
  ["+51.9°", " 4.5 w "],
  ["51 54 N", "4 30 W"],
  ["51°54.0'N", "004°30.0'W"],
  ["51° 54′ 00″ N", "4° 30′ 00″ W"],
  ["N51 54", "W4 30"],
  ["51-54.0N", "004-30.0W"],
  ["5154N", "00430.0W"],
  ["51 54", "-4 30"],
])("reads %s, %s", (lat, lon) => {
  const position = typedPositionSchema.parse({ lat, lon });
  expect(position.lat).toBeCloseTo(51.9, 9);
  expect(position.lon).toBeCloseTo(-4.5, 9);
});

it("keeps the sign of a position within a degree of the line", () => {
  expect(typedPositionSchema.parse({ lat: "-0 30", lon: "0 15 W" })).toEqual({
    lat: -0.5,
    lon: -0.25,
  });
});

it.each([
  ["", /Type one figure/],
  ["51.9, 4.5", /Type one figure/],
  ["51.9 4.5", /Type one figure/],
  ["north", /Type one figure/],
  ["91", /90° or less/],
  ["51 60 N", /below 60/],
  ["51 54 E", /Use N or S/],
  ["-33 54 S", /not both/],
])("refuses the latitude %j", (lat, message) => {
  expect(typedPositionSchema.safeParse({ lat, lon: "0" }).error?.issues[0]?.message).toMatch(
    message,
  );
});

it("shows degrees and minutes, carrying a rounded 60 minutes", () => {
  expect(formatPosition({ lat: -33.9, lon: 18.99999 })).toBe("33° 54.0′ S 19° 0.0′ E");
  expect(formatPosition({ lat: 48.5, lon: -5 })).toBe("48° 30.0′ N 5° 0.0′ W");
});
