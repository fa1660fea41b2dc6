import { describe, expect, it } from "vitest";
import { formatFixed, formatPlain } from "../../src/numbers/format";
import { readNumber } from "../../src/numbers/read";
import { roundTo } from "../../src/numbers/round";

describe("roundTo", () => {
  it.each([
    [1.005, 1.01],
    [-3065.625, -3065.63],
    [54321.5 * 23.85, 1295567.78],
    [-0.001, 0],
  ])("takes %d half away from zero to %d", (value, cents) => {
    expect(roundTo(value, 2)).toBe(cents);
  });
});

describe("readNumber", () => {
  it.each([
    ["12,5", 12.5],
    ["12.5", 12.5],
    ["0,125", 0.125],
    ["1234.567", 1234.567],
    ["55 000", 55000],
    ["1'650'000", 1650000],
    ["1,650,000", 1650000],
    ["16,50,000", 1650000],
    ["1.234,56", 1234.56],
    ["1,234.567", 1234.567],
    [" .5 ", 0.5],
    ["12.", 12],
    ["-4", -4],
  ])("reads %s the same in every locale", (text, value) => {
    expect(readNumber(text, ".")).toEqual({ value, ambiguous: false });
    expect(readNumber(text, ",")).toEqual({ value, ambiguous: false });
  });

  it("follows the locale only where the text has two readings", () => {
    expect(readNumber("55,000", ".")).toEqual({ value: 55000, ambiguous: true });
    expect(readNumber("55,000", ",")).toEqual({ value: 55, ambiguous: true });
  });

  it.each(["", "-", ".", "12kn", "1e5", "1,2,3", "12 5", "1.5.", "1,23.4"])(
    "refuses %j",
    (text) => {
      expect(readNumber(text, ".")).toBeNull();
    },
  );
});

it("formats figures, and a dash for none", () => {
  expect(formatFixed(-1234567.125, 2)).toBe("-1,234,567.13");
  expect(formatFixed(1234.5, 2, ",")).toBe("1.234,50");
  expect(formatPlain(58328)).toBe("58,328");
  expect(formatPlain(0.1 + 0.2)).toBe("0.3");
  expect(formatFixed(null, 2)).toBe("—");
});
