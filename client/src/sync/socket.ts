import type { RECORDS_CHANGED } from "@maritime/domain/records/wire";
import type { BoardEvents } from "@maritime/domain/requests/wire";
import { proxy, useSnapshot } from "valtio";
import { session } from "@/session/session";
import type { AccountRef } from "@/session/state";
import { LiveSocket } from "./liveSocket";

/** The app's one socket. Handlers outlive it, so they are registered once. */

type SocketEvents = BoardEvents & Record<typeof RECORDS_CHANGED, string>;

export const socketState = proxy({ connected: false });

const eventHandlers = new Set<(name: string, payload: unknown) => void>();
const connectHandlers = new Set<() => void>();
let current: LiveSocket | null = null;

export function useSocketConnected(): boolean {
  return useSnapshot(socketState).connected;
}

export function onSocketEvent<Name extends keyof SocketEvents>(
  name: Name,
  handler: (payload: SocketEvents[Name]) => void,
): () => void {
  const hear = (heard: string, payload: unknown) => {
    if (heard === name) handler(payload as SocketEvents[Name]);
  };
  eventHandlers.add(hear);
  return () => eventHandlers.delete(hear);
}

/** Events may have been missed before each connect: rejoin rooms, then catch up. */
export function onSocketConnect(handler: () => void): () => void {
  connectHandlers.add(handler);
  return () => connectHandlers.delete(handler);
}

export function emitOnSocket(name: string, ...payload: unknown[]): void {
  current?.emit(name, ...payload);
}

/** Connects as this account, until the socket is closed. */
export function openSocket(account: AccountRef): LiveSocket {
  current?.close();
  current = new LiveSocket(session, account, {
    onConnected(connected) {
      socketState.connected = connected;
      if (connected) connectHandlers.forEach((handler) => handler());
    },
    onEvent: (name, payload) => eventHandlers.forEach((hear) => hear(name, payload)),
  });
  return current;
}
