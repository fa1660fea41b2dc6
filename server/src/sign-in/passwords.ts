import { announceStandingChange } from "../accounts/standing";
import type { Context } from "../context";
import type { Database } from "../database/tables";
import { spendAllowance } from "../http/rate-limit";
import { Refused } from "../http/refused";
import { hashToken } from "./keys";

const FREE_TRIES = 5;
const PAUSE_MINUTES = 2;

export async function hashPassword(password: string): Promise<string> {
  return (await import("better-auth/crypto")).hashPassword(password);
}

const triesKey = (email: string) => `tries:${hashToken(email)}`;

/** Counts a try before it is checked, so that guesses sent together count too. Success clears it. */
export async function slowGuessing<Result>(
  { db, clock }: Context,
  email: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await spendAllowance(db, clock(), {
    key: triesKey(email),
    limit: FREE_TRIES,
    windowMs: PAUSE_MINUTES * 60_000,
    message: `Too many wrong passwords. Wait ${PAUSE_MINUTES} minutes and try again.`,
  });
  const result = await attempt();
  if (result) await db.deleteFrom("rateLimits").where("key", "=", triesKey(email)).execute();
  return result;
}

/** The id of the member with this address and password, or null. */
export function checkPassword(
  context: Context,
  email: string,
  password: string,
): Promise<string | null> {
  return slowGuessing(context, email, async () => {
    const { verifyPassword } = await import("better-auth/crypto");
    const login = await context.db
      .selectFrom("logins")
      .innerJoin("passwords", "passwords.userId", "logins.id")
      .select(["logins.id", "password as hash"])
      .where("email", "=", email)
      .executeTakeFirst();
    // An unknown address takes as long as a known one.
    const hash = login?.hash ?? (await hashPassword(password));
    return login && (await verifyPassword({ hash, password })) ? login.id : null;
  });
}

export function wrongPassword(): Refused {
  const message = "The e-mail address or the password is wrong.";
  return new Refused(401, "WRONG_PASSWORD", message, { field: "password" });
}

/** Signs out every device but the one named, and voids any reset link. */
export async function replacePassword(
  transaction: Database,
  memberId: string,
  hash: string,
  keptSignInId = "",
): Promise<void> {
  await transaction
    .updateTable("passwords")
    .set({ password: hash })
    .where("userId", "=", memberId)
    .execute();
  await transaction
    .deleteFrom("signIns")
    .where("memberId", "=", memberId)
    .where("id", "!=", keptSignInId)
    .execute();
  await transaction.deleteFrom("oneTimeLinks").where("subject", "=", memberId).execute();
  await announceStandingChange(transaction);
}
