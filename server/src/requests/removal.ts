import type { Context } from "../context";
import { type Change, changeBoard } from "./change";
import { settleReports } from "./reports";
import { findRequestRow, reviseRequest } from "./request-rows";
import { BOARD_ROOM, members } from "./rooms";
import { findMessageRow, listenersOf, type MessageRow } from "./thread-rows";

/** The row stays, so that absent devices learn of the removal and the id cannot be posted again. */
export async function takeOffBoard(change: Change, id: string): Promise<void> {
  await reviseRequest(change, id, { status: "removed", searchText: "" });
  change.tell({ rooms: [BOARD_ROOM] }, "request:removed", { id, revision: change.revision });
}

async function blankMessage({ db, revision, tell }: Change, message: MessageRow) {
  await db
    .updateTable("messages")
    .set({ kind: "removed", body: "", quote: null, revision })
    .where("id", "=", message.id)
    .execute();
  tell(members(...(await listenersOf(db, message))), "board:stale", null);
}

/** A moderator's removal of a request or a message. Says which it was, or null for no such id. */
export function removePost(context: Context, id: string): Promise<"request" | "message" | null> {
  return changeBoard(context, async (change) => {
    const request = await findRequestRow(change.db, id);
    const message = await findMessageRow(change.db, id);
    if (!request && !message) return null;
    // Clients make the ids, so a request and a message may share one: then both go.
    if (request) await takeOffBoard(change, id);
    if (message) await blankMessage(change, message);
    await settleReports(change.db, "targetId", id);
    return request ? "request" : "message";
  });
}
