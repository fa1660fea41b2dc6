import { randomUUID } from "node:crypto";
import { STANDING_REFUSALS, type StandingCode } from "@maritime/domain/accounts/standing";
import { writeInstall } from "../database/install";
import type { Database } from "../database/tables";
import { Refused } from "../http/refused";

export interface Caller {
  memberId: string;
  signInId: string;
}

/** Changes whenever someone loses their standing, which tells every process to check its sockets. */
export const STANDING_MARK = "standingMark";

export function turnAway(code: StandingCode): Refused {
  const { status, message } = STANDING_REFUSALS[code];
  return new Refused(status, code, message);
}

export async function announceStandingChange(db: Database): Promise<void> {
  await writeInstall(db, STANDING_MARK, randomUUID());
}

/** Holds from the next call, and closes their sockets within a second. False if nobody has the id. */
export async function setSuspended(
  db: Database,
  memberId: string,
  suspended: boolean,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("members")
    .set({ standing: suspended ? "suspended" : "active" })
    .where("id", "=", memberId)
    .where("standing", "!=", "deleted")
    .executeTakeFirstOrThrow();
  await announceStandingChange(db);
  return numUpdatedRows > 0;
}

/** The reason to turn each caller away, or null, in one query. */
export async function checkStandings(
  db: Database,
  callers: readonly Caller[],
): Promise<(StandingCode | null)[]> {
  const rows = await db
    .selectFrom("members")
    .leftJoin("signIns", "signIns.memberId", "members.id")
    .select(["members.id", "standing", "signIns.id as signInId"])
    .where("members.id", "in", [...new Set(callers.map(({ memberId }) => memberId))])
    .execute();
  const standings = new Map(rows.map(({ id, standing }) => [id, standing]));
  const signIns = new Set(rows.map(({ signInId }) => signInId));

  return callers.map(({ memberId, signInId }) => {
    const standing = standings.get(memberId);
    if (!standing) return "ACCOUNT_UNKNOWN";
    if (standing === "deleted") return "ACCOUNT_DELETED";
    if (!signIns.has(signInId)) return "SIGNED_OUT";
    return standing === "suspended" ? "ACCOUNT_SUSPENDED" : null;
  });
}
