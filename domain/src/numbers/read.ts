import type { DecimalMark } from "./format";

export interface ReadNumber {
  value: number;
  /** The text, such as "55,000", has two readings, and the given decimal mark chose one. */
  ambiguous: boolean;
}

/** Thousands in threes, or in the Indian twos before the last three. */
const GROUPED = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;
const TWO_READINGS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Where the decimals start, or -1 for a whole number. */
function decimalIndex(digits: string, mark: DecimalMark): number {
  const last = Math.max(digits.lastIndexOf("."), digits.lastIndexOf(","));
  const separator = digits.charAt(last);
  if (last < 0 || digits.indexOf(separator) !== last) return -1;
  return TWO_READINGS.test(digits) && separator !== mark ? -1 : last;
}

/**
 * Reads a number as people type it: "12,5", "55 000", "1.234,56", "1'650'000".
 * `mark` decides only text that has two readings. Anything else that is not a number gives null.
 */
export function readNumber(text: string, mark: DecimalMark): ReadNumber | null {
  const match = /^([-−+]?)([\d.,'’\s]+)$/.exec(text.trim());
  const digits = match?.[2]?.trim() ?? "";
  if (!/\d/.test(digits)) return null;

  const point = decimalIndex(digits, mark);
  const whole = (point < 0 ? digits : digits.slice(0, point)).replace(/\D/g, "_");
  const fraction = point < 0 ? "" : digits.slice(point + 1);
  if (/\D/.test(fraction) || (whole.includes("_") && !GROUPED.test(whole))) return null;

  const size = Number(`${whole.replace(/_/g, "") || "0"}.${fraction || "0"}`);
  if (!Number.isFinite(size)) return null;
  const negative = size !== 0 && /[-−]/.test(match?.[1] ?? "");
  return { value: negative ? -size : size, ambiguous: TWO_READINGS.test(digits) };
}
