import type { BlockedMember } from "@maritime/domain/requests/wire";
import type { Context } from "../context";
import type { Database } from "../database/tables";
import { Refused } from "../http/refused";
import { changeBoard } from "./change";
import { countAgainstLimit } from "./guards";
import { nameOfMember, namesOf } from "./names";
import { members } from "./rooms";

export async function listBlocked(db: Database, memberId: string): Promise<BlockedMember[]> {
  const rows = await db
    .selectFrom("blocks")
    .select("blockedId")
    .where("blockerId", "=", memberId)
    .where("active", "=", 1)
    .orderBy("revision", "desc")
    .execute();
  const ids = rows.map(({ blockedId }) => blockedId);
  const nameOf = await namesOf(db, ids);
  return ids.map((id) => ({ id, name: nameOf(id).name, company: nameOf(id).company }));
}

/** Hides each member's requests and their threads from the other, or shows them again. */
export function setBlocked(
  context: Context,
  blockerId: string,
  blockedId: string,
  blocked: boolean,
): Promise<void> {
  return changeBoard(context, async (change) => {
    const { db, revision, tell } = change;
    if (blockerId === blockedId)
      throw new Refused(422, "OWN_ACCOUNT", "You cannot block yourself.");
    const isBlocked = (await listBlocked(db, blockerId)).some(({ id }) => id === blockedId);
    if (isBlocked === blocked) return;
    if (blocked && (await nameOfMember(db, blockedId)).isDeleted) {
      throw new Refused(404, "MEMBER_NOT_FOUND", "There is no such member.");
    }
    await countAgainstLimit(change, context.settings, "blocks", blockerId);

    const state = { active: Number(blocked), revision };
    await db
      .insertInto("blocks")
      .values({ blockerId, blockedId, ...state })
      .onConflict((conflict) => conflict.columns(["blockerId", "blockedId"]).doUpdateSet(state))
      .execute();
    tell(members(blockerId, blockedId), "board:stale", null);
  });
}
