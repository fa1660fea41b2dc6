import { randomUUID } from "node:crypto";
import type { ProfileInput } from "@maritime/domain/accounts/profile";
import type { ReadToken } from "../../src/accounts/authenticate";
import type { Database } from "../../src/database/tables";

/** Writes the rows of a signed-in member with a profile, without the cost of a password. */
export async function insertMember(
  db: Database,
  { id = randomUUID(), ...profile }: Partial<ProfileInput> & { id?: string } = {},
) {
  await db.transaction().execute(async (transaction) => {
    await transaction.insertInto("members").values({ id, standing: "active" }).execute();
    await transaction.insertInto("signIns").values({ id, memberId: id }).execute();
    await transaction
      .insertInto("profiles")
      .values({
        id,
        displayName: "Test member",
        company: null,
        roleTag: "operator",
        createdAt: "2026-01-01T00:00:00.000Z",
        ...profile,
      })
      .execute();
  });
  return { memberId: id, signInId: id };
}

/** For `buildApp` with no sign-in service: the token is the id of an inserted member. */
export const readPlainToken: ReadToken = async (token) => ({
  memberId: token,
  signInId: token,
  expiresAt: Infinity,
});
