import { expect, test } from "vitest";
import { bestOf } from "../../src/ports/compare";
import { isStale } from "../../src/ports/conditions";
import { type CongestionLevel, summariseCongestion } from "../../src/ports/congestion";
import { orderLikes } from "../../src/ports/likes";
import { rateSafety, type SafetyFacts } from "../../src/ports/safety";

test("the best value wins, with ties, but never an unknown or an equal row", () => {
  expect(bestOf([12, 15, null], "higher")).toEqual([false, true, false]);
  expect(bestOf([2, 1, 1], "lower")).toEqual([false, true, true]);
  expect(bestOf([0, null], "lower")).toEqual([true, false]);
  expect(bestOf([3, 3], "higher")).toEqual([false, false]);
  expect(bestOf([null, null], "lower")).toEqual([false, false]);
});

test("congestion is the middle report, or the busier of two middles", () => {
  const middle = (...levels: CongestionLevel[]) =>
    summariseCongestion(
      levels.map((level) => ({ level, reportedAt: 0 })),
      0,
    )?.level;
  expect(middle()).toBeUndefined();
  expect(middle("high", "low", "low")).toBe("low");
  expect(middle("low", "medium")).toBe("medium");
});

test("a reading is stale only past three hours", () => {
  const now = Date.parse("2027-01-06T03:00:00Z");
  expect(isStale("2027-01-06T00:00:00Z", now)).toBe(false);
  expect(isStale("2027-01-05T23:59:59Z", now)).toBe(true);
});

test("the safety rating averages what is known, and needs enough of it", () => {
  const facts: SafetyFacts = {
    shelter: "fair",
    restrictions: [true, false, null],
    pilotage: true,
    tugs: true,
    trafficService: null,
    medical: null,
  };
  // (3 × 0.5 + 0.5 + 1 + 1) ÷ 6 = 0.67, and 1 + 4 × 0.67 rounds to 4.
  expect(rateSafety(facts)).toBe(4);
  expect(
    rateSafety({ ...facts, shelter: "none", restrictions: [true], pilotage: false, tugs: false }),
  ).toBe(1);
  expect(rateSafety({ ...facts, tugs: null })).toBeNull();
  expect(rateSafety({ ...facts, shelter: null, medical: true })).toBeNull();
});

test("an order neither drops nor revives a like", () => {
  expect(orderLikes(["A", "C", "D", "B"], ["C", "gone", "A", "C"])).toEqual(["C", "A", "B", "D"]);
});
