import type { LaytimeResult } from "@maritime/domain/laytime/result";
import { formatDuration, whoPays } from "@maritime/domain/laytime/wording";
import { wallClock } from "@maritime/domain/time/fields";
import { formatDate } from "@maritime/domain/time/wallClock";
import { offsetLabel } from "@maritime/domain/time/zone";
import { DECIMAL_MARK } from "@/platform/locale";
import { money } from "@/ui/format";

/** Hundredths of a minute, in the device's notation. */
export function duration(time: number | null | undefined): string {
  return formatDuration(time, DECIMAL_MARK);
}

/** The net sum with its direction, or null while it is not known. */
export function balanceOf(
  result: LaytimeResult | null,
  currency: string,
): { amount: string; kind: string; direction: string } | null {
  const net = result?.total?.net ?? null;
  if (net === null) return null;
  const kind = net > 0 ? "Demurrage" : net < 0 ? "Despatch" : "Even";
  return { amount: money(Math.abs(net), currency), kind, direction: whoPays(net) };
}

/** The text of a time field, once it is a whole time. */
export function wholeTime(typed: string | null | undefined): string | null {
  return typed ? (wallClock.safeParse(typed).data ?? null) : null;
}

/** What goes under a time field: the day in words, which decides what counts, and whose time it is. */
export function portTimeHint(typed: string | null, zone: string | null): string | undefined {
  const time = wholeTime(typed);
  if (!time) return undefined;
  return `${formatDate(time)}, port time${zone ? ` (${offsetLabel(time, zone)})` : ""}`;
}
