import { recordId } from "@maritime/domain/records/fields";
import type { Socket } from "socket.io";
import { memberRoom } from "../sockets/rooms";
import type { Audience } from "./change";

export const BOARD_ROOM = "board";
const MAX_ROOMS_PER_SOCKET = 20;

/** Carries a request's public changes, and never a message. */
export function requestRoom(requestId: string): string {
  return `request:${requestId}`;
}

export function members(...ids: string[]): Audience {
  return { rooms: ids.map(memberRoom) };
}

// These take the socket as `this`: a closure for each of thousands of sockets would cost memory.
function joinRequest(this: Socket, id: unknown) {
  const { data } = recordId.safeParse(id);
  if (data && this.rooms.size < MAX_ROOMS_PER_SOCKET) void this.join(requestRoom(data));
}

function leaveRequest(this: Socket, id: unknown) {
  if (typeof id === "string") void this.leave(requestRoom(id));
}

export async function admitToBoard(socket: Socket): Promise<void> {
  socket.on("request:join", joinRequest).on("request:leave", leaveRequest);
  await socket.join(BOARD_ROOM);
}
