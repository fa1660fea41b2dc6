import { describe, expect, it } from "vitest";
import { RowFormat } from "@/sync/engine/rowFormat";
import { keysOf } from "./world/device";
import { answeredWith, portalPage, refusal, REPLY_LOST } from "./world/network";
import { agent, MINUTE, post, useScene, vessel } from "./world/scene";

/** Each is a way in which an offline app can lose someone's work. */

const scene = useScene();
const { finish, pass, setLink, stored, writes } = scene;
const ids = (records: readonly { id: string }[]) => records.map(({ id }) => id);

it("three queued records, a lost reply, an expired token, a new sign-in: each arrives once", async () => {
  const { world } = scene;
  const tab = await world.addDevice("ann");
  setLink(tab, "down");
  for (const id of "abc") await finish(tab.save("agents", agent(id)));

  scene.fateOf = ({ method }) => method === "PUT" && REPLY_LOST;
  setLink(tab, "up");
  await world.time.until(() => stored().length === 1);
  const [first] = stored();
  world.server.expireSignIns();
  await pass();
  expect(tab.session.state.status).toBe("refused");
  expect(tab.sync.status.pendingCount).toBe(3);

  scene.fateOf = () => false;
  await finish(tab.signIn("ann"));
  await pass();
  expect(ids(stored())).toEqual(["a", "b", "c"]);
  expect(stored()[0]).toEqual(first);
  expect(tab.sync.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
});

describe.each(["runs", "is cut short"])("a storage migration %s with edits pending", (course) => {
  it("and they still sync", async () => {
    const { world } = scene;
    let tab = await world.addDevice("ann");
    setLink(tab, "down");
    for (const id of "abc") await finish(tab.save("agents", agent(id, { rating: 2 })));

    // Run twice on one row, or not at all, it would give another rating.
    const doubleRating = (row: any) => {
      if (row.draft) row.draft.value.rating *= 2;
      return row;
    };
    const { device } = tab;
    device.closeTab(tab);
    Object.assign(device, { format: new RowFormat([doubleRating]), link: "up" });
    const formats = () => new Set([...device.stored.values()].join().match(/"format":\d/g));
    if (course === "is cut short") {
      world.crashesAt = () => formats().size === 2;
      tab = device.openTab();
      await pass();
      expect([tab.isAlive, formats().size]).toEqual([false, 2]);
      world.crashesAt = () => false;
    }
    tab = device.openTab();
    await pass();
    expect(stored().map(({ value }) => value!.rating)).toEqual([4, 4, 4]);
    expect(tab.sync.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
  });
});

it("create, push, delete, pull: it stays deleted", async () => {
  const [tab, other] = [await scene.world.addDevice("ann"), await scene.world.addDevice("ann")];
  // A second copy of the creation arrives after the deletion.
  scene.fateOf = ({ method }) => method === "PUT" && { arrivesAfterMs: [30, 20_000] };
  await finish(tab.save("agents", agent("a")));
  await pass(1000);
  expect(ids(other.shown("agents"))).toEqual(["a"]);
  await finish(tab.remove("agents", "a"));
  await pass(10 * MINUTE);
  expect(stored()).toMatchObject([{ id: "a", value: null }]);
  expect([(await scene.restart(tab)).shown("agents"), other.shown("agents")]).toEqual([[], []]);
});

describe.each(["with Web Locks", "without Web Locks"])("in a browser %s", (locks) => {
  it("a newer version arrives while a write's reply is held back: the newer stays", async () => {
    const [tab, other] = [await scene.world.addDevice("ann"), await scene.world.addDevice("ann")];
    if (locks === "without Web Locks") {
      // Then a second tab can pull while the first still waits.
      tab.device.sharesLocks = false;
      tab.device.openTab();
      await pass(1000);
    }
    scene.fateOf = ({ method }, from) =>
      method === "PUT" && from.device === tab.device && { replyAfterMs: from === tab ? 20_000 : 1 };
    await finish(tab.save("vessels", vessel("v")));
    await pass(1000);
    await finish(other.save("vessels", vessel("v", { ladenKts: 11 })));

    const seen: number[] = [];
    tab.sync.subscribe(() => seen.push(tab.shown("vessels")[0].ladenKts));
    await pass();
    expect(seen.slice(seen.indexOf(11))).not.toContain(14);
    expect([tab.shown("vessels")[0].ladenKts, stored()[0]!.value!.ladenKts]).toEqual([11, 11]);
    expect(tab.sync.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
  });
});

it("two tabs post offline, and the sending one closes midway: each post is there once", async () => {
  const { world } = scene;
  const first = await world.addDevice("ann");
  const tabs = [first, first.device.openTab()];
  await pass(1000);
  for (const tab of tabs) setLink(tab, "down");
  await finish(Promise.all(tabs.map((tab, at) => tab.save("requests", post(`p${at}`)))));
  await pass(1000);
  expect(writes()).toEqual([]);

  world.onServed = ({ method }, _response, tab) => {
    if (method === "POST" && tabs.every(({ isAlive }) => isAlive)) tab.device.closeTab(tab);
  };
  for (const tab of tabs) setLink(tab, "up");
  await pass();
  expect(
    writes()
      .map(({ body }) => JSON.parse(body!).id)
      .sort(),
  ).toEqual(["p0", "p0", "p1"]);
  expect(ids(world.server.query("select id from requests order by id"))).toEqual(["p0", "p1"]);
  expect(world.tabs.map(({ sync }) => sync.status.pendingCount)).toEqual([0]);
});

it("a restore, and a second device writes past the old counter: both devices' work survives", async () => {
  const { world } = scene;
  const [ship, office] = [await world.addDevice("ann"), await world.addDevice("ann")];
  for (const id of ["kept", "edited", "deleted"]) await finish(ship.save("agents", agent(id)));
  await pass();
  const backup = world.server.backUp();

  setLink(office, "down");
  await finish(ship.save("agents", agent("added")));
  await finish(ship.save("agents", agent("edited", { rating: 5 })));
  await finish(ship.remove("agents", "deleted"));
  await finish(ship.save("requests", post("p")));
  await pass();
  setLink(ship, "down");
  world.server.restore(backup);

  setLink(office, "up");
  for (const id of "12345") await finish(office.save("vessels", vessel(id)));
  await pass();
  setLink(ship, "up");
  await pass();
  for (const tab of [ship, office]) {
    expect(ids(tab.shown("agents")).sort()).toEqual(["added", "edited", "kept"]);
    expect(tab.shown("agents").find(({ id }) => id === "edited").rating).toBe(5);
    expect(tab.shown("vessels")).toHaveLength(5);
    expect(tab.sync.status).toMatchObject({ pendingCount: 0, attentionCount: 0 });
  }
  expect(world.server.query("select id from requests")).toEqual([{ id: "p" }]);
});

it.each([1, -1])("the device clock is %i year out: nothing changes", async (years) => {
  const [wrong, right] = [await scene.world.addDevice("ann"), await scene.world.addDevice("ann")];
  await finish(right.save("vessels", vessel("v")));
  await pass();
  wrong.device.clockErrorMs = years * 365 * 24 * 60 * MINUTE;
  for (const [tab, id] of [
    [wrong, "a"],
    [right, "b"],
    [wrong, "v"],
    [right, "v"],
  ] as const) {
    await finish(tab.save("vessels", vessel(id, { name: tab.device.name + id })));
    await pass(20 * MINUTE);
  }
  expect(ids(wrong.shown("vessels"))).toEqual(["v", "b", "a"]);
  expect(wrong.shown("vessels")).toEqual(right.shown("vessels"));
  expect(wrong.shown("vessels")[0].name).toBe("device 2v");
  expect([wrong.session.state.status, wrong.sync.status.attentionCount]).toEqual(["signedIn", 0]);
});

it("422, 408 and 429 to three records: only the first needs attention, and a fourth goes through", async () => {
  const tab = await scene.world.addDevice("ann");
  scene.fateOf = ({ path }) => {
    const status = Number(path.split("/").at(-1));
    return status > 0 && answeredWith(refusal(status, "REFUSED"));
  };
  for (const id of ["422", "408", "429", "fourth"]) await finish(tab.save("agents", agent(id)));
  await pass();
  expect(ids(stored())).toEqual(["fourth"]);
  expect(tab.sync.status).toMatchObject({ pendingCount: 2, attentionCount: 1 });
  expect(tab.row("agents", "422")!.problem).toMatchObject({ message: "Refused with 422." });

  scene.fateOf = () => false;
  await pass(10 * MINUTE);
  expect(ids(stored()).sort()).toEqual(["408", "429", "fourth"]);
});

it("a portal answers 200, and then 403, with HTML: nothing is marked sent or refused", async () => {
  const tab = await scene.world.addDevice("ann");
  for (const status of [200, 403]) {
    scene.fateOf = () => answeredWith(portalPage(status));
    await finish(tab.save("agents", agent(`a${status}`)));
    // Long enough for the token to run out behind the portal.
    await pass(90 * MINUTE);
    expect(tab.sync.status).toMatchObject({ online: false, attentionCount: 0 });
  }
  expect(tab.device.rows("ann")).toMatchObject([
    { draft: { value: agent("a200") }, server: null, problem: null },
    { draft: { value: agent("a403") }, server: null, problem: null, sent: null },
  ]);
  expect(tab.session.state.status).toBe("signedIn");

  scene.fateOf = () => false;
  await pass(6 * MINUTE);
  expect(ids(stored())).toEqual(["a200", "a403"]);
});

it("storage is full: the failed save is shown, and what was stored stays", async () => {
  const tab = await scene.world.addDevice("ann");
  await finish(tab.save("vessels", vessel("v")));
  await pass();
  const before = new Map(tab.device.stored);
  tab.device.isFull = true;
  await expect(finish(tab.save("vessels", vessel("v", { ladenKts: 9 })))).rejects.toThrow(
    "This device could not store it. Free some space, then try again.",
  );
  expect(tab.shown("vessels")).toMatchObject([{ ladenKts: 14 }]);
  expect((await scene.restart(tab)).shown("vessels")).toMatchObject([{ ladenKts: 14 }]);
  expect(tab.device.stored).toEqual(before);
});

it("a row is unreadable: it is set aside as it is, the others open, and it is fetched again", async () => {
  let tab = await scene.world.addDevice("ann");
  for (const id of "ab") await finish(tab.save("agents", agent(id)));
  await pass();
  const { rows, aside } = keysOf("ann");
  tab.device.stored.set(`${rows}agents/a`, '{"server":{"vers');
  tab.device.link = "down";
  tab = await scene.restart(tab);
  expect([ids(tab.shown("agents")), tab.sync.status.setAsideCount]).toEqual([["b"], 1]);

  setLink(tab, "up");
  await pass();
  expect(ids(tab.shown("agents"))).toEqual(["b", "a"]);
  expect(tab.device.stored.get(`${aside}agents/a/0`)).toBe('{"server":{"vers');
});

it("the storage cannot be read at all: no empty store is written back", async () => {
  let tab = await scene.world.addDevice("ann");
  setLink(tab, "down");
  await finish(tab.save("agents", agent("a")));
  const before = new Map(tab.device.stored);
  Object.assign(tab.device, { canList: false, link: "up" });
  tab = await scene.restart(tab);
  await expect(finish(tab.save("agents", agent("b")))).rejects.toThrow("could not store");
  await pass();
  expect(tab.sync.status).toMatchObject({
    ready: false,
    loadFailure: expect.stringContaining("could not be read"),
  });
  expect(tab.device.stored).toEqual(before);

  tab.device.canList = true;
  await finish(tab.sync.load());
  await pass();
  expect(ids(stored())).toEqual(["a"]);
});

it("one account signs out with unsent work and another signs in: neither sees or sends the other's", async () => {
  const tab = await scene.world.addDevice("ann");
  await finish(tab.save("agents", agent("sent")));
  await finish(tab.engine.cache.set("thread", "a supplier's price"));
  await pass();
  // Ann's write is still waiting for its 401 when Bob signs in.
  scene.fateOf = ({ method }) =>
    method === "PUT" && { ...answeredWith(refusal(401, "TOKEN_EXPIRED")), replyAfterMs: 5000 };
  await finish(tab.save("agents", agent("unsent")));
  await pass(100);
  scene.fateOf = () => false;
  await finish(tab.sync.signOut());
  expect(ids(tab.device.rows("ann"))).toEqual(["unsent"]);
  expect([...tab.device.stored.values()].join()).not.toContain("price");

  await finish(tab.signIn("bob"));
  await finish(tab.save("agents", agent("bobs")));
  await pass();
  expect(ids(tab.shown("agents"))).toEqual(["bobs"]);
  expect(tab.sync.status.earlierAccounts).toEqual([]);
  expect([ids(stored("ann")), ids(stored("bob"))]).toEqual([["sent"], ["bobs"]]);

  await finish(tab.sync.signOut());
  await finish(tab.signIn("ann"));
  await pass();
  expect([ids(tab.shown("agents")), ids(stored("bob"))]).toEqual([["unsent", "sent"], ["bobs"]]);
});
