import { tzOffset } from "@date-fns/tz/tzOffset";
import { MINUTES_PER_DAY, MS_PER_MINUTE, readingOf, wallClockOf } from "./wallClock";

/**
 * Wall-clock times in a named zone. An "instant" is a count of minutes from 1970-01-01T00:00 UTC,
 * and an offset is minutes east of UTC.
 */

export interface ClockChange {
  at: number;
  before: number;
  after: number;
}

/**
 * Asking for an offset is slow on Hermes, so time is cut into blocks and each is asked about once.
 * A block is too short to hold two changes: no zone has kept an offset for less than a week.
 */
const BLOCK_MINUTES = 4 * MINUTES_PER_DAY;
const MAX_CACHED_ZONES = 600;
const blocksByZone = new Map<string, Map<number, ClockChange>>();

const ZONE_NAME = /^(?:[A-Z][A-Za-z_-]+(?:\/[A-Z][A-Za-z_-]+){0,2}|Etc\/GMT[+-](?:\d|1[0-2]))$/;

function askOffset(zone: string, instant: number): number {
  return Math.round(tzOffset(zone, new Date(instant * MS_PER_MINUTE)));
}

/** The change within a block. Where there is none, `before` equals `after`. */
function changeInBlock(zone: string, block: number): ClockChange {
  let blocks = blocksByZone.get(zone);
  const known = blocks?.get(block);
  if (known) return known;

  let low = block * BLOCK_MINUTES;
  let high = low + BLOCK_MINUTES;
  const before = blocks?.get(block - 1)?.after ?? askOffset(zone, low);
  const after = askOffset(zone, high);
  if (Number.isNaN(after)) throw new RangeError(`${zone} is not a known time zone.`);
  while (before !== after && high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (askOffset(zone, middle) === before) low = middle;
    else high = middle;
  }

  if (!blocks) {
    if (blocksByZone.size >= MAX_CACHED_ZONES) blocksByZone.clear();
    blocksByZone.set(zone, (blocks = new Map()));
  }
  const change = { at: high, before, after };
  blocks.set(block, change);
  return change;
}

export function isKnownZone(zone: string): boolean {
  return blocksByZone.has(zone) || (ZONE_NAME.test(zone) && !Number.isNaN(askOffset(zone, 0)));
}

export function offsetAt(instant: number, zone: string): number {
  const change = changeInBlock(zone, Math.floor(instant / BLOCK_MINUTES));
  return instant < change.at ? change.before : change.after;
}

/** The changes after `from` and no later than `to`, in order. */
export function clockChanges(from: number, to: number, zone: string): ClockChange[] {
  const changes: ClockChange[] = [];
  for (let block = Math.floor(from / BLOCK_MINUTES); block * BLOCK_MINUTES < to; block++) {
    const change = changeInBlock(zone, block);
    if (change.before !== change.after && change.at > from && change.at <= to) changes.push(change);
  }
  return changes;
}

/** The first instant at which the zone's clocks reach or pass a reading. */
export function firstInstantFrom(reading: number, zone: string): number {
  // Offsets are under a day, so the only change that matters lies within a day of the reading.
  const earlier = changeInBlock(zone, Math.floor((reading - MINUTES_PER_DAY) / BLOCK_MINUTES));
  const change =
    reading - earlier.after < earlier.at || reading - earlier.before < earlier.at
      ? earlier
      : changeInBlock(zone, Math.floor((reading + MINUTES_PER_DAY) / BLOCK_MINUTES));
  const instant = reading - change.before;
  return instant < change.at ? instant : Math.max(change.at, reading - change.after);
}

/** A form asks for the same thousands of times again at every key. */
const recentTimes = new Map<string, { zone: string; instant: number | null }>();
const MAX_RECENT_TIMES = 10_000;

/** Null for a time that the clocks skipped. A time that they repeated means the first. */
export function toInstant(wallClock: string, zone: string): number | null {
  const recent = recentTimes.get(wallClock);
  if (recent?.zone === zone) return recent.instant;

  const reading = readingOf(wallClock);
  const first = firstInstantFrom(reading, zone);
  const instant = first + offsetAt(first, zone) === reading ? first : null;
  if (recentTimes.size >= MAX_RECENT_TIMES) recentTimes.clear();
  recentTimes.set(wallClock, { zone, instant });
  return instant;
}

export function toWallClock(instant: number, zone: string): string {
  return wallClockOf(instant + offsetAt(instant, zone));
}

/** "UTC+8", "UTC+5:30", "UTC−3", "UTC" */
export function formatOffset(offset: number): string {
  if (offset === 0) return "UTC";
  const size = Math.abs(offset);
  const minutes = size % 60 === 0 ? "" : `:${String(size % 60).padStart(2, "0")}`;
  return `UTC${offset < 0 ? "−" : "+"}${Math.floor(size / 60)}${minutes}`;
}

/** The offset to show beside a wall-clock time. */
export function offsetLabel(wallClock: string, zone: string): string {
  return formatOffset(offsetAt(firstInstantFrom(readingOf(wallClock), zone), zone));
}

/** Why a time for which `toInstant` gives null is refused. */
export function skippedTimeMessage(wallClock: string, zone: string): string {
  const at = firstInstantFrom(readingOf(wallClock), zone);
  const from = wallClockOf(at + offsetAt(at - 1, zone)).slice(11);
  const to = toWallClock(at, zone).slice(11);
  return `There was no such time at this port: the clocks went from ${from} straight to ${to}.`;
}
