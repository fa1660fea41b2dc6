import { COLLECTIONS } from "@maritime/domain/records/collections";
import { expect, it } from "vitest";
import { deleteAccount } from "../../src/accounts/erase";
import { commitWrites } from "../../src/records/write";
import { describeOnBothDatabases } from "../support/databases";
import { fillToTheLimit } from "../support/members";

const vessel = { name: "Aurora", ladenKts: 14, ballastKts: 15 };
const agent = { name: "Harbour Services", portId: "NLRTM" };
const over = ({ version }: { version: string }) => ({ "if-match": version });

describeOnBothDatabases("private records", (server) => {
  it("serves every collection, empty at first", async () => {
    const ann = await server.member();
    for (const name of Object.keys(COLLECTIONS)) {
      expect(await ann.get(`/api/${name}`)).toMatchObject({ status: 200, body: [] });
    }
  });

  it("gives the version as an ETag, and takes it back quoted, weak or bare", async () => {
    const ann = await server.member();
    let answer = await ann.put("/api/vessels/v1", vessel);
    for (const [ladenKts, wrap] of [
      [10, (etag: string) => etag],
      [11, (etag: string) => `W/${etag}`],
      [12, (etag: string) => etag.slice(1, -1)],
    ] as const) {
      const headers = { "if-match": wrap(answer.headers.get("etag")!) };
      answer = await ann.put("/api/vessels/v1", { ...vessel, ladenKts }, headers);
      expect(answer.body).toMatchObject({ id: "v1", ownerId: ann.id, ladenKts });
    }
  });

  it("takes a DELETE that names JSON as its type and has no body", async () => {
    const ann = await server.member();
    const { body } = await ann.put("/api/agents/a1", agent);
    const headers = { ...over(body), "content-type": "application/json" };
    expect((await ann.delete("/api/agents/a1", headers)).body.deleted).toBe(true);
    expect((await ann.put("/api/agents/a2", undefined, headers)).status).toBe(422);
  });

  it("stores laytime instants as port time, and refuses those that it cannot keep exactly", async () => {
    const ann = await server.member();
    const save = (call: object) =>
      ann.put("/api/laytime/l1", {
        rule: "SHEX",
        ports: [{ kind: "load", portId: "NLRTM", ...call }],
      });
    const { body } = await save({
      norTendered: "2026-03-28T06:00:00.000Z",
      commencement: "2026-03-28T12:00",
      completed: "2026-03-30T23:30:00-04:00",
      events: [{ type: "rain", from: "2026-03-29T00:30Z", to: "2026-03-29T01:30:00Z" }],
    });
    expect(body.ports[0]).toMatchObject({
      tz: "Europe/Amsterdam",
      norTendered: "2026-03-28T07:00",
      commencement: "2026-03-28T12:00",
      completed: "2026-03-31T05:30",
      events: [{ from: "2026-03-29T01:30", to: "2026-03-29T03:30" }],
    });

    for (const [call, reason] of [
      [{ completed: "2026-03-30T12:00:30Z" }, "whole minute"],
      [{ completed: "2026-10-25T01:30:00Z" }, "twice"],
      [{ completed: "2026-02-30T12:00:00Z" }, "Enter a date"],
      [{ completed: "2026-03-30T12:00:00Z", portId: "ZZZZZ" }, "tz"],
    ] as const) {
      expect(await save(call)).toMatchObject({
        status: 422,
        body: { field: "ports.0.completed", message: expect.stringContaining(reason) },
      });
    }
  });

  it("keeps 2,000 laytime events whole, and refuses more however they are spread", async () => {
    const ann = await server.member();
    const rain = { type: "rain", from: "2026-06-05T08:00Z", to: "2026-06-05T09:00Z" };
    const save = (...counts: number[]) =>
      ann.put("/api/laytime/l1", {
        rule: "SHEX",
        ports: counts.map((count) => ({
          kind: "load",
          tz: "UTC",
          events: Array(count).fill(rain),
        })),
      });
    for (const counts of [[2001], [2000, 1], [1500, 1500, 1500], [0, 5000, 0]]) {
      expect((await save(...counts)).body.code).toBe("TOO_MANY_EVENTS");
    }
    const { ports } = (await save(1999, 1)).body;
    expect([ports[0].events.length, ports[1].events.length]).toEqual([1999, 1]);
  });

  it("shows a voyage without its link once the estimate is deleted", async () => {
    const ann = await server.member();
    const { body } = await ann.put("/api/estimates/e1", { name: "Grain" });
    await ann.put("/api/voyages/y1", { name: "One", vesselId: "v1", estimateId: "e1" });
    await ann.put("/api/voyages/y2", { name: "Two", vesselId: "v1", estimateId: "unsent" });
    await ann.delete("/api/estimates/e1", over(body));
    expect((await ann.get("/api/voyages/y1")).body.estimateId).toBeNull();
    expect((await ann.get("/api/voyages")).body).toMatchObject([
      { estimateId: null },
      { estimateId: "unsent" },
    ]);
  });

  it("lets exactly one of many racing edits win", async () => {
    const ann = await server.member();
    const { body } = await ann.put("/api/vessels/v1", vessel);
    const edits = await Promise.all(
      [1, 2, 3, 4, 5, 6].map((dwt) => ann.put("/api/vessels/v1", { ...vessel, dwt }, over(body))),
    );
    expect(edits.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
  });

  it("answers each member for their own write when writes share a transaction", async () => {
    const members = [];
    for (let count = 0; count < 6; count++) members.push(await server.member());
    await members[2]!.put("/api/vessels/v1", vessel);
    const answers = await Promise.all(
      members.map((member, dwt) => member.put("/api/vessels/v1", { ...vessel, dwt })),
    );
    expect(answers.map(({ body }) => body.code ?? body.dwt)).toEqual([0, 1, "CONFLICT", 3, 4, 5]);
  });

  it("never ends with an active voyage on a deleted vessel, even from two processes", async () => {
    for (let round = 0; round < 8; round++) {
      const ann = await server.member();
      const { body } = await ann.put("/api/vessels/v1", vessel);
      const common = { ownerId: ann.id, known: null };
      const value = { id: "y1", name: "Run", vesselId: "v1", status: "active" };
      const outcomes = await Promise.all(
        [
          { ...common, collection: "vessels" as const, id: "v1", value: null, base: body.version },
          { ...common, collection: "voyages" as const, id: "y1", value, base: null },
        ].map((write) => commitWrites(server.db, [write], 0)),
      );
      expect(outcomes.map(([outcome]) => outcome!.is).sort()).toEqual(["refused", "written"]);
    }
  });

  it("lists a soft-deleted vessel only on request", async () => {
    const ann = await server.member();
    await ann.delete("/api/vessels/v1", over((await ann.put("/api/vessels/v1", vessel)).body));
    expect((await ann.get("/api/vessels")).body).toEqual([]);
    expect((await ann.get("/api/vessels?includeDeleted=true")).body).toMatchObject([vessel]);
  });

  it("lists more records than one page, and ends a page of changes by its size", async () => {
    const ann = await server.member();
    for (let count = 0; count < 101; count++) {
      await ann.put(`/api/agents/a${count}`, { ...agent, scan: "x".repeat(10_000) });
    }
    expect((await ann.get("/api/agents")).body).toHaveLength(101);
    const { changes, remaining } = (await ann.get("/api/changes")).body;
    expect(changes.length).toBeLessThan(60);
    expect(changes.length + remaining).toBe(101);
  });

  it("refuses bad input with its reason", async () => {
    const ann = await server.member();
    const deep = JSON.parse("[".repeat(40) + "]".repeat(40));
    const codes = [
      await ann.put("/api/vessels/v1", { ...vessel, id: "v2" }),
      await ann.put("/api/vessels/v1", { ...vessel, deep }),
      await ann.put("/api/vessels/v1", [vessel]),
      await ann.put("/api/vessels/v%00", vessel),
      await ann.put("/api/vessels/v1", vessel, { "known-version": "latest" }),
      await ann.get("/api/changes?after=1e99"),
      await ann.get("/api/changes?limit=501"),
    ].map(({ status, body }) => `${status} ${body.code}`);
    expect(codes).toEqual(["422 ID_MISMATCH", ...Array(6).fill("422 INVALID")]);
  });

  it("holds 50,000 records of a member, and still takes edits and deletions", async () => {
    const ann = await server.member();
    const { body: first } = await ann.put("/api/agents/first", agent);
    await fillToTheLimit(server.db, ann.id);

    expect((await ann.put("/api/vessels/v1", vessel)).body).toMatchObject({
      code: "TOO_MANY_RECORDS",
      message: expect.stringContaining("50,000"),
    });
    const edited = await ann.put("/api/agents/first", { ...agent, rating: 5 }, over(first));
    await ann.delete("/api/agents/first", over(edited.body));
    expect((await ann.put("/api/vessels/v1", vessel)).status).toBe(200);
  });

  it("tells the member's own sockets of a write, and of the last in a run", async () => {
    const [ann, bob] = [await server.member(), await server.member()];
    const heard = new Map([ann, bob].map((member) => [member, [] as string[]]));
    for (const [member, versions] of heard) {
      (await member.connect()).on("records:changed", (version) => versions.push(version));
    }
    const versions: string[] = [];
    for (const id of "abc") versions.push((await ann.put(`/api/agents/${id}`, agent)).body.version);
    await expect.poll(() => heard.get(ann)!.at(-1), { timeout: 20_000 }).toBe(versions[2]);
    expect(heard.get(ann)![0]).toBe(versions[0]);
    expect(heard.get(bob)).toEqual([]);
  });

  it("erases an account's records, and refuses a write that was already let in", async () => {
    const ann = await server.member();
    await ann.put("/api/agents/a1", agent);
    await deleteAccount(server.context, ann.id);
    const write = { ownerId: ann.id, id: "a2", value: agent, base: null, known: null };
    const [outcome] = await commitWrites(server.db, [{ ...write, collection: "agents" }], 0);
    expect(outcome).toMatchObject({ refusal: { code: "ACCOUNT_DELETED" } });
    const rows = server.db.selectFrom("records").selectAll().where("ownerId", "=", ann.id);
    expect(await rows.execute()).toEqual([]);
  });
});
