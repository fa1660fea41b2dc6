import type { Database } from "../database/tables";

/** The id of the member whom an operator names by sign-in address or by id. */
export async function findMemberId(db: Database, addressOrId: string): Promise<string> {
  const name = addressOrId.trim();
  const member = await db
    .selectFrom("logins")
    .select("id")
    .where((where) => where("id", "=", name).or("email", "=", name.toLowerCase()))
    .executeTakeFirst();
  if (!member) throw new Error(`No member has the address or id ${addressOrId}.`);
  return member.id;
}
