import { expect, test } from "vitest";
import { applyChanges } from "@/requests/boardCopy";
import { BoardStorage } from "@/requests/boardStorage";
import { createCache } from "@/sync/engine/cache";
import { changesTo, messageRow, requestRow, threadRow } from "./rows";

function device() {
  const values = new Map<string, string>();
  const disk = { written: 0, isFull: false };
  const setMany = async (entries: readonly (readonly [string, string])[]) => {
    if (disk.isFull) throw new Error("Full");
    for (const [key, value] of entries) values.set(key, value);
    disk.written += entries.length;
  };
  const storage = {
    get: async (key: string) => values.get(key) ?? null,
    entries: async (prefix: string) => [...values].filter(([key]) => key.startsWith(prefix)),
    setMany,
    removeMany: async (keys: string[]) => keys.forEach((key) => values.delete(key)),
  };
  async function openTab() {
    const gate = { opened: async () => {}, isOpen: () => true };
    const store = new BoardStorage(createCache(storage as any, "", gate));
    const board = await store.load();
    return { copy: board.copy, save: () => store.save(board) };
  }
  return { disk, openTab };
}

test("a board reads back whole, and a save writes only what changed", async () => {
  const { disk, openTab } = device();
  const tab = await openTab();
  const requests = [requestRow("pump", 1), requestRow("liner", 2), requestRow("spam", 3)];
  const thread = { threads: [threadRow("pump", 4)], messages: [messageRow("pump", 4)] };
  applyChanges(tab.copy, changesTo(4, { requests, ...thread }));
  await tab.save();

  disk.written = 0;
  const removed = [{ id: "spam", revision: 6 }];
  applyChanges(tab.copy, changesTo(6, { requests: [requestRow("pump", 5)], removed }));
  await tab.save();
  expect(disk.written).toBe(2);
  expect((await openTab()).copy).toEqual({ ...tab.copy, removedIds: new Set() });
});

test("a tab that lags behind does not overwrite a newer row", async () => {
  const { openTab } = device();
  const [ahead, behind] = [await openTab(), await openTab()];
  applyChanges(
    ahead.copy,
    changesTo(2, { requests: [requestRow("pump", 2, { status: "closed" })] }),
  );
  applyChanges(behind.copy, changesTo(1, { requests: [requestRow("pump", 1)] }));
  for (const tab of [ahead, behind, ahead]) await tab.save();
  expect((await openTab()).copy.requests.get("pump")?.status).toBe("closed");
});

test("the cursor does not pass rows that could not be stored", async () => {
  const { disk, openTab } = device();
  const tab = await openTab();
  applyChanges(tab.copy, changesTo(1, { requests: [requestRow("pump", 1)] }));
  disk.isFull = true;
  await expect(tab.save()).rejects.toThrow();
  expect((await openTab()).copy.cursor).toBeNull();
  disk.isFull = false;
  await tab.save();
  expect((await openTab()).copy).toEqual(tab.copy);
});
