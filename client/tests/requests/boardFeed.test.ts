import type { BoardChanges } from "@maritime/domain/requests/wire";
import { expect, test, vi } from "vitest";
import { emptyBoard } from "@/requests/boardCopy";
import { BoardFeed } from "@/requests/boardFeed";
import { changesTo, requestRow } from "./rows";

function heldFeed() {
  const calls: { after?: number; answer: (changes: BoardChanges) => void; fail: () => void }[] = [];
  const feed = new BoardFeed(emptyBoard(), {
    memberId: "author",
    fetchChanges: ({ after }) => new Promise((answer, fail) => calls.push({ after, answer, fail })),
    beforeApplying: async () => {},
  });
  return { feed, calls };
}

test("a slow fresh start keeps the events that outran it, but not those it accounts for", async () => {
  const { feed, calls } = heldFeed();
  const caughtUp = feed.catchUp();
  feed.hear({ name: "request:created", data: requestRow("hidden-by-a-block", 4) });
  feed.hear({ name: "request:updated", data: requestRow("pump", 6, { status: "closed" }) });
  calls[0]!.answer(changesTo(5, { replaces: "all", requests: [requestRow("pump", 1)] }));
  await caughtUp;
  expect([...feed.copy.requests.values()]).toMatchObject([{ id: "pump", status: "closed" }]);
});

test("calls made during a catch-up share one more, from the new cursor", async () => {
  const { feed, calls } = heldFeed();
  const all = Promise.all([feed.catchUp(), feed.catchUp(), feed.catchUp()]);
  calls[0]!.answer(changesTo(5));
  await vi.waitFor(() => expect(calls).toHaveLength(2));
  calls[1]!.answer(changesTo(6));
  await all;
  expect(calls.map(({ after }) => after)).toEqual([undefined, 5]);
});

test("a failed catch-up changes nothing, and the next one runs", async () => {
  const { feed, calls } = heldFeed();
  const failed = feed.catchUp();
  calls[0]!.fail();
  await expect(failed).rejects.toBeUndefined();
  expect(feed.copy).toEqual(emptyBoard());
  void feed.catchUp();
  expect(calls).toHaveLength(2);
});
