import { readFileSync } from "node:fs";
import { type Collection, COLLECTIONS } from "@maritime/domain/records/collections";
import { describe, expect, it } from "vitest";
import { RowFormat } from "@/sync/engine/rowFormat";
import { Device, keysOf } from "./world/device";
import { agent, useScene } from "./world/scene";

/**
 * samples/format-N.json is a device's whole storage as format N wrote it: every collection, and a
 * row in every state. A sample is never edited, and a new format adds its own.
 */

const scene = useScene();
const { finish, pass } = scene;
const CURRENT = new RowFormat().current;

async function openSample(format: number, change: Record<string, string> = {}) {
  const text = readFileSync(new URL(`samples/format-${format}.json`, import.meta.url), "utf8");
  const sample: Record<string, string> = { ...JSON.parse(text), ...change };
  const device = new Device(scene.world, "sample");
  scene.world.devices.push(device);
  for (const [key, value] of Object.entries(sample)) device.stored.set(key, value);
  device.link = "down";
  const tab = device.openTab();
  await pass();
  return { tab, sample };
}

describe.each(Array.from({ length: CURRENT }, (_, at) => at + 1))("device format %i", (format) => {
  it("opens whole, with no link", async () => {
    const { tab } = await openSample(format);
    expect(tab.sync.status).toMatchObject({ pendingCount: 3, attentionCount: 2, setAsideCount: 0 });
    const ids = (Object.keys(COLLECTIONS) as Collection[]).flatMap((name) => tab.shown(name));
    expect(ids.map(({ id }) => id).sort()).toEqual(
      "NLRTM attempted b1 conflicted e1 l1 order refused s1 v1 y1".split(" "),
    );
    expect(tab.shown("laytime")[0].ports[0].events).toMatchObject([{ type: "rain" }]);
    expect([...tab.board!.copy!.requests.keys()]).toEqual(["landed"]);
  });

  it("sends what was pending, and all that an empty server lacks", async () => {
    const { tab } = await openSample(format);
    scene.setLink(tab, "up");
    await pass();
    expect(scene.stored().filter(({ value }) => value)).toHaveLength(10);
    expect(scene.stored().find(({ id }) => id === "attempted")!.value).toMatchObject({
      notes: "Typed after the attempt",
    });
    expect(scene.world.server.query("select id from requests")).toHaveLength(2);
  });
});

it.each([
  ["storage", { format: `${CURRENT + 1}` }],
  ["a row", { [`${keysOf("ann").rows}agents/new`]: `{"format":${CURRENT + 1},"shape":"new"}` }],
])("refuses %s of a newer format, and touches nothing", async (_what, change) => {
  const { tab, sample } = await openSample(CURRENT, change);
  expect(tab.sync.status).toMatchObject({
    ready: false,
    loadFailure: expect.stringContaining("newer version of the app"),
  });
  await expect(finish(tab.save("agents", agent("a")))).rejects.toThrow("newer version");
  await finish(tab.engine.cache.set("filters", "open"));
  tab.device.link = "up";
  tab.engine.loop.wake();
  await pass();
  expect(Object.fromEntries(tab.device.stored)).toEqual(sample);
  expect(scene.writes()).toEqual([]);
});
