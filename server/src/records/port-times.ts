import { MAX_CALLS, MAX_EVENTS } from "@maritime/domain/laytime/terms";
import { isContent } from "@maritime/domain/records/content";
import type { Content } from "@maritime/domain/records/wire";
import { MS_PER_MINUTE } from "@maritime/domain/time/wallClock";
import { isKnownZone, toInstant, toWallClock } from "@maritime/domain/time/zone";
import * as z from "zod";
import type { Database } from "../database/tables";
import { Refused } from "../http/refused";
import { readDirectory } from "../ports/directory";

const INSTANT = /^((?:19|20)\d\d-\d\d-\d\d)T[\d:.]+(?:Z|[+-]\d\d:\d\d)$/;
const realDate = z.iso.date();

/** Minutes since 1970, or NaN for anything but ISO text with Z or an offset. */
function instantIn(value: unknown): number {
  const [text, date] = (typeof value === "string" && INSTANT.exec(value)) || [];
  return text && realDate.safeParse(date).success ? Date.parse(text) / MS_PER_MINUTE : NaN;
}

function portTimeAt(instant: number, zone: unknown, field: string): string {
  const refusal = (message: string) => new Refused(422, "BAD_TIME", message, { field });
  if (typeof zone !== "string" || !isKnownZone(zone)) {
    throw refusal("A time with Z or an offset needs a listed portId or a known tz on its call.");
  }
  if (!Number.isInteger(instant)) throw refusal("Give the time to the whole minute.");
  const wallClock = toWallClock(instant, zone);
  if (toInstant(wallClock, zone) !== instant) {
    throw refusal("The port's clocks showed this time twice, and only the first can be stored.");
  }
  return wallClock;
}

/** Cuts a list to one item past its limit, which the schema refuses just the same, and far sooner. */
function entriesUpTo(limit: number, list: unknown): [number, Content][] {
  if (!Array.isArray(list)) return [];
  list.splice(limit + 1);
  return [...list.entries()].filter(([, item]) => isContent(item));
}

/**
 * A laytime calculation is stored in port time, while other programs send instants. This turns them
 * into port time in place, before the schema reads the body, and leaves any other fault to it.
 */
export async function readInstantsAsPortTime(db: Database, laytime: Content): Promise<void> {
  const directory = await readDirectory(db);
  let eventsLeft = MAX_EVENTS;
  for (const [position, call] of entriesUpTo(MAX_CALLS, laytime.ports)) {
    // The schema does the same for a bundled port, but cannot know an imported one.
    const port = call.tz == null && typeof call.portId === "string" && directory.find(call.portId);
    if (port) Object.assign(call, { tz: port.tz, portName: call.portName || port.name });

    const convert = (holder: Content, path: string, names: string[]) => {
      for (const name of names) {
        const instant = instantIn(holder[name]);
        if (!Number.isNaN(instant)) holder[name] = portTimeAt(instant, call.tz, `${path}.${name}`);
      }
    };
    convert(call, `ports.${position}`, ["norTendered", "commencement", "completed"]);
    for (const [index, event] of entriesUpTo(eventsLeft, call.events)) {
      eventsLeft--;
      convert(event, `ports.${position}.events.${index}`, ["from", "to"]);
    }
  }
}
