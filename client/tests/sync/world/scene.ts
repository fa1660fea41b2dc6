import { beforeAll, beforeEach } from "vitest";
import type { Fate } from "./network";
import { type Request, SimServer } from "./server";
import type { Tab } from "./tab";
import { World } from "./world";

export const vessel = (id: string, more = {}) => ({
  id,
  name: `Vessel ${id}`,
  ladenKts: 14,
  ballastKts: 15,
  ...more,
});
export const agent = (id: string, more = {}) => ({ id, name: id, portId: "NLRTM", ...more });
export const post = (id: string) => ({ id, type: "service", title: "Survey", region: "africa" });

export const MINUTE = 60_000;

/** A fresh world for each test, with the accounts "ann" and "bob", and a log of what was asked. */
export function useScene() {
  let server: SimServer;
  const scene = {
    world: undefined as unknown as World,
    /** Each call as it left a device, with the time at which it did. */
    calls: [] as (Request & { at: number })[],
    fateOf: (() => ({})) as (request: Request, tab: Tab) => Fate | false,
    writes: () => scene.calls.filter((call) => call.method !== "GET" && /^.api/.test(call.path)),
    stored: (accountId = "ann") => server.rows(accountId).sort((a, b) => a.counter - b.counter),
    pass: (ms = MINUTE) => scene.world.time.pass(ms),
    finish: <Result>(work: Promise<Result>) => scene.world.time.finish(work),

    setLink(tab: Tab, link: "up" | "down" | "portal"): void {
      tab.device.link = link;
      if (link === "down") tab.engine.loop.doubtLink();
      else tab.wake();
    },

    async restart(tab: Tab): Promise<Tab> {
      tab.device.closeTab(tab);
      const next = tab.device.openTab();
      await scene.pass(50);
      return next;
    },
  };
  beforeAll(async () => void (server = await SimServer.start()));
  beforeEach(async () => {
    const world = new World(server);
    Object.assign(scene, { world, calls: [], fateOf: () => ({}) });
    world.fateOf = (request, tab) => {
      scene.calls.push({ ...request, at: world.time.now });
      return scene.fateOf(request, tab) || {};
    };
    for (const account of ["ann", "bob"]) await server.addAccount(account);
  });
  return scene;
}
