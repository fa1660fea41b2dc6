import { randomUUID } from "node:crypto";
import type { Context } from "../context";
import type { Database } from "../database/tables";
import { Refused } from "../http/refused";
import { hashPassword } from "../sign-in/passwords";
import { spendLink } from "./links";

export interface SignUp {
  email: string;
  password: string;
  /** The invitation's link, or the token at its end. */
  invitation: string;
}

async function spendInvitation(transaction: Database, now: number, { email, invitation }: SignUp) {
  const refuse = (code: string, message: string) =>
    new Refused(403, code, message, { field: "invitation" });
  const token = invitation.trim().split("invitation=").at(-1);
  if (!token)
    throw refuse("INVITATION_NEEDED", "New accounts here are by invitation. Paste yours.");
  const link = await spendLink(transaction, now, "invitation", token);
  if (!link)
    throw refuse("BAD_INVITATION", "This invitation is used or too old. Ask for a new one.");
  if (link.subject && link.subject !== email) {
    throw refuse("BAD_INVITATION", "This invitation is for another e-mail address.");
  }
}

export async function signUp({ db, settings, clock }: Context, given: SignUp): Promise<void> {
  const hash = await hashPassword(given.password);
  const id = randomUUID();
  const createdAt = new Date(clock()).toISOString();
  const stamps = { id, createdAt, updatedAt: createdAt };

  await db.transaction().execute(async (transaction) => {
    if (settings.SIGN_UP === "invitation") await spendInvitation(transaction, clock(), given);
    const login = await transaction
      .insertInto("logins")
      .values({ ...stamps, name: "", email: given.email, emailVerified: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!login) {
      const message = "This address already has an account. Sign in instead.";
      throw new Refused(409, "ADDRESS_TAKEN", message, { field: "email" });
    }
    await transaction
      .insertInto("passwords")
      .values({ ...stamps, userId: id, accountId: id, providerId: "credential", password: hash })
      .execute();
    await transaction.insertInto("members").values({ id, standing: "active" }).execute();
  });
}
