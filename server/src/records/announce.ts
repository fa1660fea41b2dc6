import { RECORDS_CHANGED } from "@maritime/domain/records/wire";
import type { Server } from "socket.io";
import { memberRoom } from "../sockets/rooms";

const QUIET_MS = 500;

/** Tells a member's devices of a write at once, and of a run of writes twice a second. */
export function createAnnouncer(io: Server): (ownerId: string, version: string) => void {
  /** The newest version that is yet to be told, for each owner in a quiet period. */
  const untold = new Map<string, string | null>();

  function announce(ownerId: string, version: string): void {
    if (untold.has(ownerId)) return void untold.set(ownerId, version);
    io.to(memberRoom(ownerId)).emit(RECORDS_CHANGED, version);
    untold.set(ownerId, null);
    setTimeout(() => {
      const newest = untold.get(ownerId);
      untold.delete(ownerId);
      if (newest) announce(ownerId, newest);
    }, QUIET_MS).unref();
  }
  return announce;
}
