import { messageSchema } from "@maritime/domain/requests/message";
import { requestSchema } from "@maritime/domain/requests/request";
import type {
  BoardChanges,
  BoardMessage,
  BoardRequest,
  BoardThread,
} from "@maritime/domain/requests/wire";

export function requestRow(id: string, revision: number, fields: object = {}): BoardRequest {
  return {
    ...requestSchema.parse({ id, type: "sparePart", title: "Fuel pump", region: "asiaPacific" }),
    authorId: "author",
    authorName: "Superintendent",
    authorCompany: null,
    responderCount: 0,
    createdAt: "2027-03-01T08:00:00.000Z",
    position: revision,
    revision,
    version: String(revision),
    ...fields,
  };
}

export function threadRow(requestId: string, revision: number, fields: object = {}): BoardThread {
  return {
    id: `${requestId}/supplier`,
    requestId,
    responderId: "supplier",
    otherId: "supplier",
    otherName: "Supplier",
    otherCompany: null,
    otherIsDeleted: false,
    readPosition: 0,
    chosenQuoteId: null,
    revision,
    ...fields,
  };
}

export function messageRow(requestId: string, revision: number, fields: object = {}): BoardMessage {
  return {
    ...messageSchema.parse({ id: `message-${revision}`, requestId, body: "In stock" }),
    responderId: "supplier",
    senderId: "supplier",
    kind: "message",
    sentAt: "2027-03-01T09:00:00.000Z",
    position: revision,
    revision,
    ...fields,
  };
}

export function changesTo(cursor: number, fields: Partial<BoardChanges> = {}): BoardChanges {
  const nothing = { requests: [], removed: [], threads: [], messages: [], blocked: [] };
  return { cursor, replaces: null, restored: false, ...nothing, ...fields };
}
