import { sql } from "kysely";
import type { Database } from "../database/tables";
import { Refused } from "./refused";

export const HOUR_MS = 3_600_000;

export interface Allowance {
  /** What is counted, and for whom: `posts:<member id>`. */
  key: string;
  limit: number;
  windowMs: number;
  /** Names the limit to whoever passes it. */
  message: string;
}

/**
 * Uses up one of an allowance, or refuses with 429 and Retry-After. The count is in the database,
 * so it holds across processes, and a transaction that rolls back gives its use back.
 */
export async function spendAllowance(
  db: Database,
  now: number,
  { key, limit, windowMs, message }: Allowance,
): Promise<void> {
  const lapsed = sql`"rateLimits"."resetsAt" <= ${now}`;
  const { used, resetsAt } = await db
    .insertInto("rateLimits")
    .values({ key, used: 1, resetsAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet({
        used: sql`case when ${lapsed} then 1 else "rateLimits"."used" + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded."resetsAt" else "rateLimits"."resetsAt" end`,
      }),
    )
    .returning(["used", "resetsAt"])
    .executeTakeFirstOrThrow();
  if (used > limit) {
    const retryAfterSeconds = Math.ceil((resetsAt - now) / 1000);
    throw new Refused(429, "RATE_LIMITED", message, { retryAfterSeconds });
  }
}
