import { format } from "date-fns/format";
import { useSyncExternalStore } from "react";
import { counted } from "./format";

const MINUTE_MS = 60_000;

function everyMinute(listener: () => void): () => void {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

/** The time to the minute, in milliseconds since 1970, so that ages on screen keep up. */
export function useNow(): number {
  return useSyncExternalStore(everyMinute, () => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);
}

/** "just now", "5 min ago", "3 h ago", "2 days ago". */
export function ago(isoTime: string, now: number): string {
  const minutes = Math.floor((now - Date.parse(isoTime)) / MINUTE_MS);
  if (minutes < 1) return "just now";
  if (minutes < 60) return `${minutes} min ago`;
  if (minutes < 48 * 60) return `${Math.floor(minutes / 60)} h ago`;
  return `${counted(Math.floor(minutes / (24 * 60)), "day")} ago`;
}

/** "6 Jan 2027, 14:05", in the device's time. */
export function dayAndTime(isoTime: string): string {
  return format(new Date(isoTime), "d MMM yyyy, HH:mm");
}
