import { formatFixed, formatPlain, NO_VALUE } from "@maritime/domain/numbers/format";
import { DECIMAL_MARK } from "@/platform/locale";

type Maybe = number | null | undefined;

/** A result, to exactly `places` decimals, in the device's notation. None gives a dash. */
export function fixed(value: Maybe, places: number): string {
  return formatFixed(value, places, DECIMAL_MARK);
}

/** A figure as it was entered, with no padding zeros. */
export function plain(value: Maybe, maxPlaces?: number): string {
  return formatPlain(value, DECIMAL_MARK, maxPlaces);
}

export function money(value: Maybe, currency: string): string {
  return value == null ? NO_VALUE : `${currency} ${fixed(value, 2)}`;
}

/** "1 vessel", "3 vessels". */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${plain(count)} ${count === 1 ? one : many}`;
}
