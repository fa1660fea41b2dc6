export const LAYTIME_RULES = ["SHEX", "SSHEX", "FHEX", "WWD"] as const;
export type LaytimeRule = (typeof LAYTIME_RULES)[number];

interface RuleTerms {
  label: string;
  /** 0 for Sunday to 6 for Saturday. */
  exceptedWeekdays: readonly number[];
  exceptsHolidays: boolean;
  exceptsRain: boolean;
}

export const RULE_TERMS: Record<LaytimeRule, RuleTerms> = {
  SHEX: {
    label: "SHEX (Sundays and holidays excluded)",
    exceptedWeekdays: [0],
    exceptsHolidays: true,
    exceptsRain: false,
  },
  SSHEX: {
    label: "SSHEX (Saturdays, Sundays and holidays excluded)",
    exceptedWeekdays: [6, 0],
    exceptsHolidays: true,
    exceptsRain: false,
  },
  FHEX: {
    label: "FHEX (Fridays and holidays excluded)",
    exceptedWeekdays: [5],
    exceptsHolidays: true,
    exceptsRain: false,
  },
  WWD: {
    label: "WWD (rain excluded; Sundays and holidays count)",
    exceptedWeekdays: [],
    exceptsHolidays: false,
    exceptsRain: true,
  },
};

export const EVENT_TYPES = ["counts", "excluded", "rain", "shifting", "breakdown"] as const;
export type EventType = (typeof EVENT_TYPES)[number];

/** What an event of each type does unless its own fields say otherwise. */
export const EVENT_TERMS: Record<
  EventType,
  { label: string; pct: number; appliesOnDemurrage: boolean }
> = {
  counts: { label: "Counts", pct: 100, appliesOnDemurrage: true },
  excluded: { label: "Excluded", pct: 0, appliesOnDemurrage: false },
  rain: { label: "Rain", pct: 100, appliesOnDemurrage: false },
  shifting: { label: "Shifting", pct: 0, appliesOnDemurrage: false },
  breakdown: { label: "Breakdown", pct: 0, appliesOnDemurrage: true },
};

/** The share that a type has under a rule whatever is typed, or null where `pct` decides. */
export function lockedPct(type: EventType, rule: LaytimeRule): number | null {
  return type === "excluded" || (type === "rain" && RULE_TERMS[rule].exceptsRain) ? 0 : null;
}

export const MAX_CALLS = 30;
export const MAX_EVENTS = 2000;
export const MAX_SPAN_YEARS = 2;
