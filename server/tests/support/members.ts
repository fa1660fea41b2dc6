import { randomUUID } from "node:crypto";
import type { ProfileInput } from "@maritime/domain/accounts/profile";
import { sql } from "kysely";
import type { Database } from "../../src/database/tables";
import { MAX_RECORDS } from "../../src/records/rules";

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

/** Gives a member who has saved one record as many more as an account holds. */
export async function fillToTheLimit(db: Database, ownerId: string): Promise<void> {
  await sql`
    with recursive n(i) as (select 2 union all select i + 1 from n where i < ${sql.lit(MAX_RECORDS)})
    insert into records ("ownerId", collection, id, counter, version, size, value)
    select ${ownerId}, 'agents', 'a' || i, i, i || '-a', 2, '{}' from n`.execute(db);
  const counters = db.updateTable("recordCounters").set({ counter: MAX_RECORDS });
  await counters.where("ownerId", "=", ownerId).execute();
}
