import { EventEmitter } from "node:events";
import type { BoardMessage, BoardRequest } from "@maritime/domain/requests/wire";

/** The stand-in for the socket: an emitter of the same three events. */
export class StandInSocket extends EventEmitter<{
  "request:created": [BoardRequest];
  "request:updated": [BoardRequest];
  "message:new": [BoardMessage];
}> {}
