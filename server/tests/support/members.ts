import { randomUUID } from "node:crypto";
import type { ProfileInput } from "@maritime/domain/accounts/profile";
import type { Database } from "../../src/database/tables";

const FAR_FUTURE = "9999-01-01T00:00:00.000Z";

/** Writes the rows of a signed-in member with a profile, without the cost of a password. */
export async function insertMember(
  db: Database,
  { id = randomUUID(), ...profile }: Partial<ProfileInput> & { id?: string } = {},
) {
  // Dated ahead, or the server would tidy away a sign-in that has no refresh token.
  const stamps = { id, createdAt: FAR_FUTURE, updatedAt: FAR_FUTURE };
  await db.transaction().execute(async (transaction) => {
    await transaction.insertInto("members").values({ id, standing: "active" }).execute();
    await transaction
      .insertInto("logins")
      .values({ ...stamps, name: "", email: `${id}@example.test`.toLowerCase(), emailVerified: 0 })
      .execute();
    await transaction
      .insertInto("signIns")
      .values({ ...stamps, memberId: id, token: id, expiresAt: FAR_FUTURE })
      .execute();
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
