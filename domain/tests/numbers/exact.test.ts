import { exact, ZERO } from "@maritime/domain/numbers/exact";
import { describe, expect, it } from "vitest";

describe("an exact figure", () => {
  it("rounds a half away from zero, also after a division that does not end", () => {
    const halfCent = exact(1).over(exact(3)).times(exact(3.015));
    expect(halfCent.round(2)).toBe(1.01);
    expect(ZERO.minus(halfCent).round(2)).toBe(-1.01);
  });

  it("does not round up what is a hair below the half", () => {
    expect(exact(1000000.005).minus(exact(1e-12)).round(2)).toBe(1000000);
  });

  it("compares decimals as typed", () => {
    expect(exact(0.1).plus(exact(0.2)).exceeds(exact(0.3))).toBe(false);
    expect(exact(0.1).plus(exact(0.2)).minus(exact(0.3)).isZero()).toBe(true);
    expect(exact(1e12).plus(exact(1e-9)).exceeds(exact(1e12))).toBe(true);
  });

  it("never gives minus zero or infinity", () => {
    expect(exact(-0.001).round(2)).toBe(0);
    expect(exact(1).over(ZERO).round(2)).toBeNull();
    expect(exact(1e12).over(exact(5e-324)).round(2)).toBeNull();
  });

  it("names the blanks behind an unknown figure", () => {
    const cost = exact(null, "tonnes").at(exact(null, "price")).plus(exact(5));
    expect(cost.round(2)).toBeNull();
    expect(cost.lacks()).toEqual(["tonnes", "price"]);
    expect(ZERO.at(exact(null, "price")).round(2)).toBe(0);
  });
});
