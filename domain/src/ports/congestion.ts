export const CONGESTION_LEVELS = ["low", "medium", "high"] as const;

export type CongestionLevel = (typeof CONGESTION_LEVELS)[number];

/** A report counts for seven days. */
export const REPORT_LIFE_MS = 7 * 24 * 3_600_000;

export interface CongestionReport {
  level: CongestionLevel;
  /** Milliseconds since 1970. */
  reportedAt: number;
}

export interface Congestion {
  level: CongestionLevel;
  /** How many members reported. */
  count: number;
  latestAt: string;
}

/** A port's congestion as one member gets it, with their own report if it still counts. */
export interface MemberCongestion extends Congestion {
  mine: CongestionLevel | null;
}

/** The middle of the members' latest reports, or the busier of two middles. Null is unknown. */
export function summariseCongestion(
  latestByMember: readonly CongestionReport[],
  now: number,
): Congestion | null {
  const reports = latestByMember.filter(({ reportedAt }) => now - reportedAt <= REPORT_LIFE_MS);
  const ranks = reports.map(({ level }) => CONGESTION_LEVELS.indexOf(level)).sort();
  const level = CONGESTION_LEVELS[ranks[ranks.length >> 1] ?? -1];
  if (!level) return null;
  const latest = reports.reduce((newest, { reportedAt }) => Math.max(newest, reportedAt), 0);
  return { level, count: reports.length, latestAt: new Date(latest).toISOString() };
}

/** A copy kept offline lapses with the last of its reports. */
export function stillCounts({ latestAt }: Congestion, now: number): boolean {
  return now - Date.parse(latestAt) <= REPORT_LIFE_MS;
}
