import {
  type CongestionLevel,
  type MemberCongestion,
  REPORT_LIFE_MS,
  summariseCongestion,
} from "@maritime/domain/ports/congestion";
import type { Database, Tables } from "../database/tables";

/** By port id, for the ports that have a report that still counts. It names no member. */
export async function readCongestion(
  db: Database,
  memberId: string,
  now: number,
): Promise<Record<string, MemberCongestion>> {
  const reports = await db
    .selectFrom("congestionReports")
    .innerJoin("members", "members.id", "congestionReports.memberId")
    .selectAll("congestionReports")
    .where("reportedAt", ">=", now - REPORT_LIFE_MS)
    .where("members.standing", "=", "active")
    .execute();
  const byPort = new Map<string, Tables["congestionReports"][]>();
  for (const report of reports) {
    if (!byPort.has(report.portId)) byPort.set(report.portId, []);
    byPort.get(report.portId)?.push(report);
  }

  const congestion: Record<string, MemberCongestion> = {};
  for (const [portId, ofPort] of byPort) {
    const summary = summariseCongestion(ofPort, now);
    const mine = ofPort.find((report) => report.memberId === memberId)?.level ?? null;
    if (summary) congestion[portId] = { ...summary, mine };
  }
  return congestion;
}

export async function reportCongestion(
  db: Database,
  report: { portId: string; memberId: string; level: CongestionLevel; reportedAt: number },
): Promise<void> {
  const { level, reportedAt } = report;
  await db
    .insertInto("congestionReports")
    .values(report)
    .onConflict((conflict) =>
      conflict.columns(["portId", "memberId"]).doUpdateSet({ level, reportedAt }),
    )
    .execute();
}
