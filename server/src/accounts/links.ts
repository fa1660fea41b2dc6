import type { Context } from "../context";
import type { Database, Tables } from "../database/tables";
import { HOUR_MS } from "../http/rate-limit";
import { hashToken, newSecret } from "../sign-in/keys";

type Purpose = Tables["oneTimeLinks"]["purpose"];

export const LINKS = {
  invitation: { path: "/sign-in?invitation=", days: 14 },
  reset: { path: "/reset-password?token=", days: 1 },
} satisfies Record<Purpose, unknown>;

export async function createLink(
  { db, settings, clock }: Context,
  purpose: Purpose,
  subject: string | null,
): Promise<string> {
  const token = newSecret();
  const { path, days } = LINKS[purpose];
  await db
    .insertInto("oneTimeLinks")
    .values({
      tokenHash: hashToken(token),
      purpose,
      subject,
      expiresAt: clock() + days * 24 * HOUR_MS,
    })
    .execute();
  return settings.PUBLIC_URL + path + token;
}

/** Uses a link up, if it is still good. A transaction that rolls back leaves it unused. */
export function spendLink(
  transaction: Database,
  now: number,
  purpose: Purpose,
  token: string,
): Promise<{ subject: string | null } | undefined> {
  return transaction
    .deleteFrom("oneTimeLinks")
    .where("tokenHash", "=", hashToken(token))
    .where("purpose", "=", purpose)
    .where("expiresAt", ">", now)
    .returning("subject")
    .executeTakeFirst();
}
