import { describe, expect, it } from "vitest";
import { dueIn } from "../../src/requests/dates";
import { quoteSchema } from "../../src/requests/message";
import { lowestPrice, quoteFlags, standingQuote } from "../../src/requests/quotes";

const quote = (fields: object) => quoteSchema.parse({ price: 100, currency: "USD", ...fields });

describe("quotes", () => {
  it("are late after the needed-by date or the ETD, whichever is sooner", () => {
    const late = (neededBy: string | null, etd: string | null) =>
      quoteFlags(quote({ deliveryDate: "2027-03-05" }), { neededBy, etd }, "2027-03-01").late;
    expect(late("2027-03-05", null)).toBe(false);
    expect(late("2027-03-04", null)).toBe(true);
    expect(late("2027-03-09", "2027-03-04T18:00")).toBe(true);
    expect(late(null, null)).toBe(false);
  });

  it("expire the day after their validity", () => {
    const expired = (today: string) =>
      quoteFlags(quote({ validUntil: "2027-03-02" }), { neededBy: null, etd: null }, today).expired;
    expect([expired("2027-03-02"), expired("2027-03-03")]).toEqual([false, true]);
  });

  it("have a cheapest only within one currency", () => {
    expect(lowestPrice([quote({}), quote({ price: 90 })])).toBe(90);
    expect(lowestPrice([quote({}), quote({ price: 90, currency: "EUR" })])).toBeNull();
    expect(lowestPrice([quote({})])).toBeNull();
  });

  it("supersede one another", () => {
    const thread = [{ quote: quote({}) }, { quote: quote({ price: 80 }) }, { quote: null }];
    expect(standingQuote(thread)?.quote.price).toBe(80);
  });
});

it.each([
  ["2027-03-26", "Overdue"],
  ["2027-03-27", "Today"],
  ["2027-03-28", "Tomorrow"],
  ["2027-03-29", "in 2 days"],
])("on 27 March, %s is %s", (neededBy, label) => {
  expect(dueIn(neededBy, "2027-03-27").label).toBe(label);
});
