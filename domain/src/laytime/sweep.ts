import { dayOf, MINUTES_PER_DAY, weekdayOf } from "../time/wallClock";
import { firstInstantFrom, offsetAt } from "../time/zone";
import type { LaytimeEvent } from "./laytime";
import type { SheetRow } from "./result";
import { EVENT_TERMS, lockedPct, RULE_TERMS, type LaytimeRule } from "./terms";

/** An event between two instants, with the share that it lets count before and after expiry. */
export interface Interruption {
  event: number;
  from: number;
  to: number;
  inLaytime: number;
  onDemurrage: number;
}

export interface SweepTerms {
  from: number;
  to: number;
  zone: string;
  rule: LaytimeRule;
  holidays: readonly string[];
  interruptions: readonly Interruption[];
  /** Laytime left at commencement, in hundredths of a minute. */
  available: number;
}

export function sharesOf(
  event: LaytimeEvent,
  rule: LaytimeRule,
): Pick<Interruption, "inLaytime" | "onDemurrage"> {
  const defaults = EVENT_TERMS[event.type];
  const inLaytime = lockedPct(event.type, rule) ?? event.pct ?? defaults.pct;
  const applies = event.appliesOnDemurrage ?? defaults.appliesOnDemurrage;
  return { inLaytime, onDemurrage: applies ? inLaytime : 100 };
}

/**
 * Gives the interruption in force at each of a rising series of instants: the one of lowest rank,
 * and of those the latest to start. There are few ranks, so each has a stack, from whose top
 * the finished are dropped.
 */
function lowestInForce(
  byStart: readonly Interruption[],
  rankOf: (interruption: Interruption) => number,
): (instant: number) => Interruption | null {
  const ranks = [...new Set(byStart.map(rankOf))].sort((a, b) => a - b);
  const levels = new Map(ranks.map((rank, level) => [rank, level]));
  const stacks = ranks.map((): Interruption[] => []);
  let started = 0;
  let stacked = 0;
  let lowest = 0;

  return (instant) => {
    for (let next = byStart[started]; next && next.from <= instant; next = byStart[++started]) {
      const level = levels.get(rankOf(next))!;
      stacks[level]!.push(next);
      if (stacked++ === 0 || level < lowest) lowest = level;
    }
    while (stacked > 0) {
      const stack = stacks[lowest]!;
      if (stack.length === 0) {
        lowest++;
      } else if (stack[stack.length - 1]!.to > instant) {
        return stack[stack.length - 1]!;
      } else {
        stack.pop();
        stacked--;
      }
    }
    return null;
  };
}

/** Cuts a call into rows at each midnight, each change of event and the moment of expiry. */
export function sweep(terms: SweepTerms): { rows: SheetRow[]; expiredAt: number | null } {
  const { zone, available } = terms;
  const { exceptedWeekdays, exceptsHolidays } = RULE_TERMS[terms.rule];
  const holidays = new Set(exceptsHolidays ? terms.holidays.map(dayOf) : []);
  const byStart = [...terms.interruptions].sort((a, b) => a.from - b.from || b.to - a.to);
  const inLaytimeAt = lowestInForce(byStart, (event) => event.inLaytime);
  // Among events that all count in full on demurrage, the row names the one that would stop most.
  const onDemurrageAt = lowestInForce(byStart, (e) => e.onDemurrage * 101 + e.inLaytime);

  const rows: SheetRow[] = [];
  let expiredAt: number | null = null;
  let used = 0;
  let upcoming = 0;
  let now = terms.from;

  for (
    let date = Math.floor((now + offsetAt(now, zone)) / MINUTES_PER_DAY);
    now < terms.to;
    date++
  ) {
    const dayEnd = Math.min(terms.to, firstInstantFrom((date + 1) * MINUTES_PER_DAY, zone));
    const weekend = exceptedWeekdays.includes(weekdayOf(date));
    const day = weekend ? "weekend" : holidays.has(date) ? "holiday" : null;
    let open: SheetRow | null = null;

    while (now < dayEnd) {
      const expired = used >= available;
      const inForce = expired ? onDemurrageAt(now) : inLaytimeAt(now);
      const pct = expired ? (inForce?.onDemurrage ?? 100) : day ? 0 : (inForce?.inLaytime ?? 100);

      while ((byStart[upcoming]?.from ?? Infinity) <= now) upcoming++;
      let to = Math.min(dayEnd, byStart[upcoming]?.from ?? dayEnd, inForce?.to ?? dayEnd);
      const expires = !expired && used + (to - now) * pct >= available;
      // The minute in which laytime runs out keeps its share to its end.
      if (expires) expiredAt = to = now + Math.ceil((available - used) / pct);
      used += (to - now) * pct;

      const event = inForce?.event ?? null;
      if (open !== null && open.event === event) {
        open.to = to;
        open.used = used;
      } else {
        rows.push((open = { from: now, to, pct, day, event, used }));
      }
      if (expires) open = null;
      now = to;
    }
  }
  return { rows, expiredAt };
}
