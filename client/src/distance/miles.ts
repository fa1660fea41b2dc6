import { roundTo } from "@maritime/domain/numbers/round";
import { plain } from "@/ui/format";

/** Whole miles, and tenths for a short hop. The Estimator is given the figure that was shown. */
export function roundMiles(nm: number): number {
  return roundTo(nm, nm < 100 ? 1 : 0);
}

export function miles(nm: number): string {
  return `${plain(roundMiles(nm))} NM`;
}
