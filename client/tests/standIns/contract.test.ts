import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { jwtDecode } from "jwt-decode";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";
import type { Call, Send } from "@/sync/engine/calls";
import { startTestServer } from "../../../server/tests/support/server";
import { standInSignIn } from "./signIn";
import { StandInStore } from "./store";

/** What the app relies on, checked against the stand-ins and the real server alike. */

interface Member {
  token: string;
  profile: { id: string };
  send: Send;
  connect(): Promise<any>;
}

interface Backend {
  member(): Promise<Member>;
  close?(): Promise<void>;
}

async function standIns(): Promise<Backend> {
  const store = new StandInStore();
  return {
    async member() {
      const id = randomUUID();
      return { ...standInSignIn(), send: store.sendAs(id), connect: async () => store.connect(id) };
    },
  };
}

async function realServer(): Promise<Backend> {
  const server = await startTestServer();
  return {
    close: server.close,
    async member() {
      const { token, call, get, connect } = await server.member();
      const send: Send = ({ method, path, body, headers }) =>
        call(method, `/api${path}`, body, headers);
      return { token, profile: (await get("/api/profile")).body, send, connect };
    },
  };
}

const vessel = { id: "v1", name: "Aurora", ladenKts: 14, ballastKts: 15 };
const voyage = { id: "y1", name: "Santos run", vesselId: "v1", status: "active" };
const agent = { id: "a1", name: "Harbour Services", portId: "NLRTM" };
const post = () => ({ id: randomUUID(), type: "service", title: "Survey", region: "africa" });

describe.each([
  ["the stand-ins", standIns],
  ["the real server", realServer],
])("the contract, on %s", (_name, start) => {
  let backend: Backend;
  beforeAll(async () => void (backend = await start()));
  afterAll(() => backend.close?.());

  async function member() {
    const signedIn = await backend.member();
    const call = (method: Call["method"], path: string, body?: any, base?: string) =>
      signedIn.send({ method, path, body, headers: base ? { "if-match": `"${base}"` } : {} });
    return {
      ...signedIn,
      call: call as (...parts: Parameters<typeof call>) => Promise<{ status: number; body: any }>,
      get: async (path: string): Promise<any> => (await call("GET", path)).body,
      put: async (name: string, value: any, base?: string): Promise<any> =>
        (await call("PUT", `/${name}/${value.id}`, value, base)).body,
    };
  }

  it("gives a token that names the profile and has not expired", async () => {
    const { token, profile } = await member();
    expect(jwtDecode(token).sub).toBe(profile.id);
    expect(jwtDecode(token).exp! * 1000).toBeGreaterThan(Date.now());
  });

  it("stores a record with its defaults and its unknown fields, for its owner alone", async () => {
    const [ann, bob] = [await member(), await member()];
    const stored = await ann.put("vessels", { ...vessel, iceClass: "1A" });
    expect(stored).toMatchObject({ ...vessel, dwt: null, iceClass: "1A" });
    expect(await ann.get("/vessels")).toEqual([stored]);
    expect(await ann.get("/vessels/v1")).toEqual(stored);

    expect(await bob.get("/vessels")).toEqual([]);
    expect((await bob.call("GET", "/vessels/v1")).status).toBe(404);
    await bob.put("vessels", { ...vessel, name: "Borealis" }, stored.version);
    await bob.call("DELETE", "/vessels/v1", undefined, stored.version);
    expect(await ann.get("/vessels")).toEqual([stored]);
  });

  it("takes a repeat, takes the right base, and refuses any other with the current row", async () => {
    const { put, call } = await member();
    const first = await put("vessels", vessel);
    expect(await put("vessels", vessel)).toEqual(first);
    const second = await put("vessels", { ...first, ladenKts: 13 }, first.version);
    expect(second.version).not.toBe(first.version);
    for (const base of [first.version, undefined]) {
      expect(await call("PUT", "/vessels/v1", { ...vessel, ladenKts: 12 }, base)).toMatchObject({
        status: 409,
        body: { code: "CONFLICT", current: second },
      });
    }
  });

  it("names the field of an invalid record", async () => {
    const { call } = await member();
    expect(await call("PUT", "/vessels/v1", { ...vessel, ladenKts: 31 })).toMatchObject({
      status: 422,
      body: { code: "SPEED_OUT_OF_RANGE", field: "ladenKts" },
    });
  });

  it("leaves a tombstone, which a late copy of the creation cannot revive", async () => {
    const { put, call, get } = await member();
    const { version } = await put("agents", agent);
    const { body: tombstone } = await call("DELETE", "/agents/a1", undefined, version);
    expect(tombstone).toEqual({ id: "a1", version: expect.any(String), deleted: true });
    expect((await call("DELETE", "/agents/a1", undefined, version)).body).toEqual(tombstone);
    expect(await put("agents", agent)).toMatchObject({ code: "CONFLICT", current: tombstone });
    expect(await get("/agents")).toEqual([]);
    expect((await get("/changes")).changes).toEqual([
      { collection: "agents", id: "a1", version: tombstone.version, value: null },
    ]);
  });

  it("pages through changes in the order of their writes", async () => {
    const { put, get } = await member();
    for (const id of ["c", "a", "b"]) await put("agents", { ...agent, id });
    const first = await get("/changes?limit=2");
    const rest = await get(`/changes?after=${first.cursor}`);
    expect([first.remaining, rest.remaining]).toEqual([1, 0]);
    expect([...first.changes, ...rest.changes].map(({ id }) => id)).toEqual(["c", "a", "b"]);
    const idle = { changes: [], cursor: rest.cursor, remaining: 0 };
    expect(await get(`/changes?after=${rest.cursor}`)).toEqual(idle);
  });

  it("says so when a caller holds a version that it never issued", async () => {
    const { send, get } = await member();
    const headers = { "known-version": "7-abc" };
    for (const call of [
      { method: "GET", path: "/changes", headers },
      { method: "PUT", path: "/agents/a1", headers, body: agent },
    ] as const) {
      expect(await send(call)).toMatchObject({ status: 409, body: { code: "RESTORED" } });
    }
    expect(await get("/agents")).toEqual([]);
  });

  it("never lets an active voyage have a deleted vessel", async () => {
    const { put, call, get } = await member();
    const ship = await put("vessels", vessel);
    const active = await put("voyages", voyage);
    const inUse = { code: "VESSEL_IN_USE", message: expect.stringContaining("Santos run") };
    expect((await call("DELETE", "/vessels/v1", undefined, ship.version)).body).toMatchObject(
      inUse,
    );
    const deletedAt = "2026-03-01T00:00:00.000Z";
    expect(await put("vessels", { ...ship, deletedAt }, ship.version)).toMatchObject(inUse);

    const ended = await put("voyages", { ...active, status: "completed" }, active.version);
    await call("DELETE", "/vessels/v1", undefined, ship.version);
    expect(await get("/vessels")).toEqual([]);
    expect(await get("/vessels/v1")).toMatchObject({ ...vessel, deletedAt: expect.any(String) });
    expect(await put("voyages", active, ended.version)).toMatchObject({
      code: "VESSEL_DELETED",
      field: "vesselId",
    });
  });

  it("derives a voyage's laytimeIds and a like's sortOrder, whatever is sent", async () => {
    const { put, get } = await member();
    await put("voyages", { ...voyage, laytimeIds: ["made-up"] });
    await put("laytime", { id: "l1", rule: "SHEX", voyageId: "y1" });
    await put("laytime", { id: "l2", rule: "SHEX" });
    expect((await get("/voyages/y1")).laytimeIds).toEqual(["l1"]);

    for (const id of ["NLRTM", "SGSIN"]) await put("liked-ports", { id, portId: id, sortOrder: 9 });
    await put("liked-order", { id: "order", portIds: ["BRSSZ", "SGSIN", "NLRTM"] });
    expect(await get("/liked-ports")).toMatchObject([
      { portId: "NLRTM", sortOrder: 1 },
      { portId: "SGSIN", sortOrder: 0 },
    ]);
  });

  it("finds ports, and gives no weather where there is no source", async () => {
    const { get } = await member();
    expect((await get("/ports?q=NLRTM"))[0]).toMatchObject({ id: "NLRTM", name: "Rotterdam" });
    expect(await get("/ports/NLRTM/conditions")).toMatchObject({ portId: "NLRTM", tempC: null });
  });

  it("takes a post once, from its author alone, and tells every member", async () => {
    const [ann, bob] = [await member(), await member()];
    const socket = await bob.connect();
    const [created, updated] = [once(socket, "request:created"), once(socket, "request:updated")];
    const request = post();
    const first = await ann.call("POST", "/requests", request);
    expect(first.status).toBe(201);
    expect(await ann.call("POST", "/requests", request)).toMatchObject({
      status: 200,
      body: request,
    });
    expect((await bob.call("POST", "/requests", request)).body.code).toBe("ID_TAKEN");
    expect(await created).toMatchObject([request]);
    expect(await bob.get("/requests")).toMatchObject([request]);

    await ann.put("requests", { ...request, status: "closed" }, first.body.version);
    expect(await updated).toMatchObject([{ id: request.id, status: "closed" }]);
    const stale = await ann.put("requests", { ...request, title: "Late" }, first.body.version);
    expect(stale).toMatchObject({ code: "CONFLICT", current: { status: "closed" } });
  });

  it("keeps a message to the two people in its thread", async () => {
    const [ann, bob, rival] = [await member(), await member(), await member()];
    const request = post();
    await ann.call("POST", "/requests", request);
    const heard = once(await ann.connect(), "message:new");
    const path = `/requests/${request.id}/messages`;
    const message = { id: randomUUID(), body: "We can attend on Tuesday." };
    expect((await bob.call("POST", path, message)).status).toBe(201);
    expect((await bob.call("POST", path, message)).status).toBe(200);
    expect(await heard).toMatchObject([message]);
    expect(await ann.get(path)).toMatchObject([message]);
    expect(await rival.get(path)).toEqual([]);
  });
});

it("the stand-in store fails and delays at a switch", async () => {
  const store = new StandInStore();
  const list = () => store.sendAs("ann")({ method: "GET", path: "/vessels", headers: {} });
  store.failure = 503;
  expect((await list()).status).toBe(503);
  store.failure = "offline";
  await expect(list()).rejects.toThrow("Network Error");

  vi.useFakeTimers();
  Object.assign(store, { failure: null, delayMs: 15_000 });
  const answered = vi.fn();
  void list().then(answered);
  await vi.advanceTimersByTimeAsync(14_999);
  expect(answered).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith({ status: 200, body: [] });
  vi.useRealTimers();
});
