import fc from "fast-check";
import { expect, test } from "vitest";
import {
  applyChanges,
  applyEvent,
  type BoardEvent,
  catchUpQuery,
  emptyBoard,
  lostInRestore,
  trimBoard,
} from "@/requests/boardCopy";
import { buildInbox, unreadIn } from "@/requests/inbox";
import { changesTo, messageRow, requestRow, threadRow } from "./rows";

function boardAfter(events: BoardEvent[]) {
  const board = emptyBoard();
  for (const event of events) applyEvent(board, event);
  return board;
}

test("events give the same board in any order, however often they come", () => {
  const events: BoardEvent[] = [
    { name: "request:created", data: requestRow("pump", 1) },
    { name: "request:updated", data: requestRow("pump", 4, { status: "closed" }) },
    { name: "thread:updated", data: threadRow("pump", 2) },
    { name: "thread:updated", data: threadRow("pump", 3, { readPosition: 2 }) },
    { name: "message:new", data: messageRow("pump", 2) },
    { name: "request:created", data: requestRow("spam", 5) },
    { name: "message:new", data: messageRow("spam", 6) },
    { name: "request:removed", data: { id: "spam", revision: 7 } },
  ];
  const expected = boardAfter(events);
  expect([...expected.requests.values()]).toMatchObject([{ id: "pump", status: "closed" }]);
  const twice = [...events, ...events];
  fc.assert(
    fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (shuffled) => {
      expect(boardAfter(shuffled)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test("events never move the cursor, and the catch-up names what lies past it", () => {
  const board = emptyBoard();
  applyChanges(board, changesTo(5, { requests: [requestRow("old", 4)] }));
  applyEvent(board, { name: "request:created", data: requestRow("theirs", 9, { authorId: "x" }) });
  applyEvent(board, { name: "request:created", data: requestRow("own", 7) });
  expect(catchUpQuery(board, "author")).toEqual({ after: 5, held: "7,9" });
});

test("after a restore, the member's own lost rows are found, and nobody else's", () => {
  const board = emptyBoard();
  const kept = requestRow("kept", 1);
  const requests = [kept, requestRow("lost", 5), requestRow("theirs", 6, { authorId: "x" })];
  const messages = [messageRow("kept", 7), messageRow("kept", 8, { senderId: "author" })];
  applyChanges(board, changesTo(8, { requests, messages }));
  const restored = changesTo(2, { restored: true, replaces: "all", requests: [kept] });
  expect(lostInRestore(board, restored, "author")).toMatchObject({
    requests: [{ post: { id: "lost" } }],
    messages: [{ id: "message-8" }],
  });
});

test("trimming keeps what the member wrote or answered", () => {
  const board = emptyBoard();
  const theirs = ["answered", "old", "new"].map((id, at) =>
    requestRow(id, at + 2, { authorId: "x" }),
  );
  const requests = [requestRow("own", 1), ...theirs];
  applyChanges(board, changesTo(9, { requests, threads: [threadRow("answered", 5)] }));
  trimBoard(board, "author", 1);
  expect([...board.requests.keys()]).toEqual(["own", "answered", "new"]);
});

test("unread counts the other side's messages past the read mark, sent or not", () => {
  const board = emptyBoard();
  const messages = [2, 3, 4].map((revision) => messageRow("pump", revision));
  messages.push(messageRow("pump", 5, { senderId: "author" }));
  applyChanges(
    board,
    changesTo(9, { threads: [threadRow("pump", 6, { readPosition: 2 })], messages }),
  );
  const unread = (reads = {}) => unreadIn(buildInbox(board, "author", reads).get("pump"));
  expect([unread(), unread({ "pump/supplier": 3 })]).toEqual([2, 1]);
});

test("a first reply that landed is shown before its thread is fetched", () => {
  const board = emptyBoard();
  applyChanges(board, changesTo(1, { requests: [requestRow("pump", 1)] }));
  applyEvent(board, { name: "message:new", data: messageRow("pump", 2) });
  expect(buildInbox(board, "supplier", {}).get("pump")).toMatchObject([
    { otherName: "Superintendent", messages: [{ body: "In stock" }] },
  ]);
});
