import type * as z from "zod";
import { calculateLaytime } from "./calculate";
import {
  laytimeEventSchema,
  laytimeFieldsSchema,
  type Laytime,
  type LaytimeEvent,
} from "./laytime";
import type { LaytimeResult } from "./result";
import type { Fault } from "./timeline";

type TypedEvent = Partial<Record<keyof LaytimeEvent, unknown>>;

export interface TypedLaytime {
  ports: readonly { events: readonly TypedEvent[] }[];
}

export interface LiveLaytime {
  /** Null while a field cannot be read. */
  laytime: Laytime | null;
  result: LaytimeResult | null;
  /** Fields that cannot be read, as a time cannot while it is half typed. */
  unreadable: Fault[];
  /** Rules that readable fields break together. */
  faults: Fault[];
}

function isUnchanged(typed: TypedEvent, read: LaytimeEvent): boolean {
  return (
    typed.from === read.from &&
    typed.to === read.to &&
    typed.type === read.type &&
    typed.pct === read.pct &&
    typed.appliesOnDemurrage === read.appliesOnDemurrage &&
    typed.remark === read.remark
  );
}

/**
 * Follows one form as it is typed. Validating every event again would cost far more than the
 * calculation, so only those that differ from the last reading go through the schema.
 */
export function followTyping(): (typed: TypedLaytime) => LiveLaytime {
  let lastRead: (LaytimeEvent | undefined)[][] = [];

  return (typed) => {
    const unreadable: Fault[] = [];
    const report = (error: z.ZodError | undefined, ...within: Fault["path"]) => {
      for (const { path, message } of error?.issues ?? []) {
        unreadable.push({
          path: [...within, ...(path as Fault["path"])],
          code: "INVALID",
          message,
        });
      }
    };

    const ports = typed.ports.map((call) => ({ ...call, events: [] }));
    const { data: laytime, error } = laytimeFieldsSchema.safeParse({
      ...typed,
      ports,
      result: null,
    });
    report(error);

    lastRead = typed.ports.map((call, position) =>
      call.events.map((event, index) => {
        const known = lastRead[position]?.[index];
        if (known && isUnchanged(event, known)) return known;
        const parsed = laytimeEventSchema.safeParse(event);
        report(parsed.error, "ports", position, "events", index);
        return parsed.data;
      }),
    );

    if (!laytime || unreadable.length > 0) {
      return { laytime: null, result: null, unreadable, faults: [] };
    }
    laytime.ports.forEach((call, position) => (call.events = lastRead[position] as LaytimeEvent[]));
    return { laytime, unreadable, ...calculateLaytime(laytime) };
  };
}
