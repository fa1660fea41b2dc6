import type { DecimalMark } from "@maritime/domain/numbers/format";
import { getLocales } from "expo-localization";

/** The device's decimal mark. Figures are shown with it, and it decides what "55,000" means. */
export const DECIMAL_MARK: DecimalMark = getLocales()[0].decimalSeparator === "," ? "," : ".";
