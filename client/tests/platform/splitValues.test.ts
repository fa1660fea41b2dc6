import { expect, it } from "vitest";
import { splitLongValues } from "@/platform/splitValues";

/** As Android stores text: in UTF-8, and unreadable beyond 2 MB. It fails after so many writes. */
function androidStorage(stored: Map<string, Buffer>, writesLeft = Infinity) {
  const write = (change: () => void) => {
    if (writesLeft-- <= 0) throw new Error("The app was killed.");
    change();
  };
  return splitLongValues({
    keys: async () => [...stored.keys()],
    getMany: async (keys) =>
      keys.map((key) => {
        if ((stored.get(key)?.length ?? 0) > 2_000_000) throw new Error("Row too big");
        return stored.get(key)?.toString() ?? null;
      }),
    setMany: async (entries) =>
      entries.forEach(([key, text]) => write(() => stored.set(key, Buffer.from(text)))),
    removeMany: async (keys) => keys.forEach((key) => write(() => stored.delete(key))),
  });
}

const long = (start: string) => start + "🚢".repeat(600_000);

it("reads back a value beyond Android's limit, and leaves no part of it behind", async () => {
  const stored = new Map<string, Buffer>();
  await androidStorage(stored).setMany([
    ["row/long", long("a")],
    ["row/short", "text"],
  ]);
  const storage = androidStorage(stored);
  const entries = await storage.entries("row/");
  expect(entries.map(([key]) => key)).toEqual(["row/long", "row/short"]);
  expect(entries[0]![1] === long("a")).toBe(true);

  await storage.set("row/long", "short now");
  expect(stored.size).toBe(2);
  await storage.set("row/short", long("b"));
  await storage.removeMany(["row/long", "row/short"]);
  expect(stored.size).toBe(0);
});

it("holds the old value or the new, whole, wherever a write is cut short", async () => {
  const outcomes = [];
  for (let writes = 0; writes < 7; writes++) {
    const stored = new Map<string, Buffer>();
    await androidStorage(stored).set("row", long("a"));
    await expect(androidStorage(stored, writes).set("row", long("b"))).rejects.toThrow("killed");
    outcomes.push([long("a"), long("b")].indexOf((await androidStorage(stored).get("row"))!));
  }
  expect(outcomes).toEqual([0, 0, 0, 0, 1, 1, 1]);
});
