import { type Caller, checkStandings, STANDING_MARK } from "../accounts/standing";
import type { Context } from "../context";
import { readInstall } from "../database/install";

const BATCH_SIZE = 500;

/** A chore that closes the sockets of whoever has lost their standing, in any process. */
export function standingWatch({ db, io }: Context): () => Promise<void> {
  let checkedMark: string | null = null;
  let isRecheckDue = false;

  return async () => {
    const mark = await readInstall(db, STANDING_MARK);
    const hasChanged = mark !== checkedMark;
    if (!hasChanged && !isRecheckDue) return;

    const sockets = [...io.sockets.sockets.values()];
    for (let start = 0; start < sockets.length; start += BATCH_SIZE) {
      const batch = sockets.slice(start, start + BATCH_SIZE);
      const objections = await checkStandings(
        db,
        batch.map(({ data }) => data as Caller),
      );
      // The client reconnects by itself, and the refusal that it then meets says why.
      for (const [index, socket] of batch.entries()) if (objections[index]) socket.conn.close();
    }
    checkedMark = mark;
    // A socket that was still being admitted is caught on the next round.
    isRecheckDue = hasChanged;
  };
}
