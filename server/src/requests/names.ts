import { DELETED_MEMBER } from "@maritime/domain/requests/wire";
import type { Database } from "../database/tables";

const NO_PROFILE_YET = "New member";
const IDS_PER_QUERY = 1000;

export interface Name {
  name: string;
  company: string | null;
  isDeleted: boolean;
}

/** Looks up how these members appear on the board. The sign-in address is never part of it. */
export async function namesOf(db: Database, memberIds: string[]): Promise<(id: string) => Name> {
  const ids = [...new Set(memberIds)];
  const names = new Map<string, Name>();
  for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
    const rows = await db
      .selectFrom("members")
      .leftJoin("profiles", "profiles.id", "members.id")
      .select(["members.id", "displayName", "company"])
      .where("members.id", "in", ids.slice(start, start + IDS_PER_QUERY))
      .where("standing", "!=", "deleted")
      .execute();
    for (const { id, displayName, company } of rows) {
      names.set(id, { name: displayName ?? NO_PROFILE_YET, company, isDeleted: false });
    }
  }
  return (id) => names.get(id) ?? { name: DELETED_MEMBER, company: null, isDeleted: true };
}

export async function nameOfMember(db: Database, memberId: string): Promise<Name> {
  return (await namesOf(db, [memberId]))(memberId);
}
