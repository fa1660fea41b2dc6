import type { Context } from "../context";
import { FEATURES } from "../features";
import { announceStandingChange } from "./standing";

/** Longer than any call that was let in just before the deletion can still be writing. */
const SETTLE_MS = 30_000;

async function erase(context: Context, memberId: string, eraseAgainAt: number | null) {
  const announcements = await context.db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable("members")
      .set({ standing: "deleted", eraseAgainAt })
      .where("id", "=", memberId)
      .execute();
    const announcements = [];
    for (const feature of FEATURES) {
      announcements.push(await feature.eraseAccount?.(transaction, memberId, context));
    }
    await transaction.deleteFrom("oneTimeLinks").where("subject", "=", memberId).execute();
    // The password, sign-ins and tokens go with it.
    await transaction.deleteFrom("logins").where("id", "=", memberId).execute();
    await announceStandingChange(transaction);
    return announcements;
  });
  for (const announce of announcements) await announce?.();
}

export function deleteAccount(context: Context, memberId: string): Promise<void> {
  return erase(context, memberId, context.clock() + SETTLE_MS);
}

/** Removes whatever another device was in the middle of writing when its account was deleted. */
export async function finishDeletions(context: Context): Promise<void> {
  const due = await context.db
    .selectFrom("members")
    .select("id")
    .where("eraseAgainAt", "<=", context.clock())
    .execute();
  for (const { id } of due) await erase(context, id, null);
}
