import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { calculateLaytime } from "../../src/laytime/calculate";
import type { Laytime, LaytimeCall } from "../../src/laytime/laytime";
import { laytimeResultSchema, portTime } from "../../src/laytime/result";
import { finishedLaytime } from "./arbitraries";
import { firstMinuteShowing, minuteByMinute, wallText } from "./reference";

const RUNS = { seed: 6, numRuns: 300 };

function figures(laytime: Laytime) {
  return calculateLaytime(laytime).result!.calls.map(({ sheet }) => {
    const { used, onDemurrage, saved, demurrage, despatch, expiredAt } = sheet!;
    const moment = expiredAt && portTime(sheet!, expiredAt);
    return { used, onDemurrage, saved, demurrage, despatch, expiredAt: moment };
  });
}

const withEvents = (laytime: Laytime, change: (call: LaytimeCall) => LaytimeCall["events"]) => ({
  ...laytime,
  ports: laytime.ports.map((call) => ({ ...call, events: change(call) })),
});

describe("on generated calculations", { timeout: 120_000 }, () => {
  test("the sweep agrees with counting minute by minute", () => {
    fc.assert(
      fc.property(finishedLaytime, (laytime) => {
        expect(figures(laytime)).toEqual(minuteByMinute(laytime));
      }),
      RUNS,
    );
  });

  test("the order of events does not matter", () => {
    fc.assert(
      fc.property(finishedLaytime, fc.infiniteStream(fc.nat()), (laytime, keys) => {
        const shuffled = withEvents(laytime, ({ events }) =>
          events
            .map((event) => ({ event, key: keys.next().value as number }))
            .sort((a, b) => a.key - b.key)
            .map(({ event }) => event),
        );
        expect(figures(shuffled)).toEqual(figures(laytime));
      }),
      RUNS,
    );
  });

  test("splitting an event changes nothing", () => {
    fc.assert(
      fc.property(finishedLaytime, fc.integer({ min: 1, max: 600 }), (laytime, after) => {
        const split = withEvents(laytime, ({ events, tz }) =>
          events.flatMap((event) => {
            const cut = wallText(firstMinuteShowing(event.from!, tz!)! + after, tz!);
            if (cut <= event.from! || cut >= event.to!) return [event];
            return [
              { ...event, to: cut },
              { ...event, from: cut },
            ];
          }),
        );
        expect(figures(split)).toEqual(figures(laytime));
      }),
      RUNS,
    );
  });

  test("the rows cover each call without a gap, and add up to the totals", () => {
    fc.assert(
      fc.property(finishedLaytime, (laytime) => {
        const { calls, total } = calculateLaytime(laytime).result!;
        let allUsed = 0;
        let cents = 0;
        for (const { call, sheet } of calls) {
          const { commencement, completed, tz } = laytime.ports[call]!;
          const start = firstMinuteShowing(commencement!, tz!)!;
          let [now, used] = [start, 0];
          for (const row of sheet!.rows) {
            used += (row.to - row.from) * row.pct;
            expect(row).toMatchObject({ from: now, used });
            expect(row.to).toBeGreaterThan(row.from);
            now = row.to;
          }
          expect(now).toBe(Math.max(start, firstMinuteShowing(completed!, tz!)!));
          expect(sheet!.used).toBe(used);
          allUsed += used;
          cents += Math.round(sheet!.demurrage! * 100) - Math.round(sheet!.despatch! * 100);
        }
        expect(total).toMatchObject({ used: allUsed, net: cents / 100 });
        expect(total!.used - total!.allowed).toBe(total!.onDemurrage - total!.saved);
      }),
      RUNS,
    );
  });

  test("a result can be frozen and read back unchanged", () => {
    fc.assert(
      fc.property(finishedLaytime, (laytime) => {
        const { result } = calculateLaytime(laytime);
        expect(laytimeResultSchema.parse(JSON.parse(JSON.stringify(result)))).toEqual(result);
      }),
      RUNS,
    );
  });
});
