import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { eraseFromBoard } from "../../src/requests/account";
import type { TestMember } from "../support/callers";
import { describeOnBothDatabases } from "../support/databases";
import { edit, listen, messagesOn, post, pump, send, titles } from "./board";

const PATIENCE = { timeout: 15_000 };

function report(reporter: TestMember, targetType: string, targetId: string) {
  const body = { id: randomUUID(), targetType, targetId, reason: "scam", note: "Asks for cash" };
  return reporter.post("/api/reports", body);
}

describeOnBothDatabases("moderation", (server) => {
  test("a block hides each from the other, until it is lifted", async () => {
    const [blocker, blocked] = [await server.member(), await server.member()];
    const request = await post(blocker, { title: "Blocktest one" });
    await send(blocked, request, { body: "Unwanted" });
    const { cursor } = (await blocked.get("/api/board")).body;
    expect((await blocker.put(`/api/blocks/${blocked.id}`)).body).toMatchObject([
      { id: blocked.id },
    ]);

    const sockets = [await listen(blocker), await listen(blocked)] as const;
    const theirs = await post(blocked, { title: "Blocktest two" });
    await edit(blocker, request, { neededBy: "2027-03-04" });
    for (const socket of sockets) await socket.drain();
    expect(JSON.stringify(sockets[0].events)).not.toContain(theirs.id);
    expect(JSON.stringify(sockets[1].events)).not.toContain(request.id);

    expect(await titles(blocker, "q=blocktest")).toEqual(["Blocktest one"]);
    expect(await titles(blocked, "q=blocktest")).toEqual(["Blocktest two"]);
    expect((await send(blocked, request, { body: "Again" })).status).toBe(404);
    expect((await send(blocker, request, { responderId: blocked.id, body: "Hi" })).status).toBe(
      404,
    );
    expect(await messagesOn(blocker, request)).toEqual([]);
    const caughtUp = (await blocked.get(`/api/board?after=${cursor}`)).body;
    expect(caughtUp).toMatchObject({ replaces: "all", threads: [], messages: [], blocked: [] });

    await blocked.delete(`/api/blocks/${blocker.id}`);
    expect(await titles(blocked, "q=blocktest")).toHaveLength(1);
    await blocker.delete(`/api/blocks/${blocked.id}`);
    expect(await titles(blocked, "q=blocktest")).toHaveLength(2);
    expect(await messagesOn(blocked, request)).toHaveLength(2);
  });

  test("the operator reads reports and removes a post from every board", async () => {
    const [author, reporter] = [await server.member(), await server.member()];
    const request = await post(author, { title: "Cheap \u001b[2Jwatches" });
    const message = (await send(reporter, request, { body: "Private" })).body;
    expect((await report(reporter, "request", request.id)).status).toBe(201);
    expect((await report(author, "message", message.id)).status).toBe(201);
    expect((await report(await server.member(), "message", message.id)).status).toBe(404);
    expect((await report(reporter, "member", author.id)).status).toBe(201);
    const { stdout } = await server.admin("reports");
    for (const words of [request.id, "Cheap  [2Jwatches", "Private", "scam: Asks for cash"]) {
      expect(stdout).toContain(words);
    }

    await server.admin("remove-post", message.id);
    expect(await messagesOn(author, request)).toMatchObject([{ kind: "removed", body: "" }]);

    const reader = await listen(reporter);
    const { cursor } = (await reporter.get("/api/board")).body;
    expect((await server.admin("remove-post", request.id)).code).toBe(0);
    await vi.waitFor(() => expect(reader.named("request:removed")).toHaveLength(1), PATIENCE);
    expect((await reporter.get(`/api/board?after=${cursor}`)).body.removed).toMatchObject([
      { id: request.id },
    ]);
    expect(await titles(reporter, "status=all&q=watches")).toEqual([]);
    expect((await author.post("/api/requests", pump({ id: request.id }))).status).toBe(403);
  }, 120_000);

  test("a suspension ends the member's sockets and calls", async () => {
    const member = await server.member();
    const socket = await member.connect();
    expect((await server.admin("suspend", member.id)).code).toBe(0);
    expect((await member.post("/api/requests", pump())).body.code).toBe("ACCOUNT_SUSPENDED");
    await vi.waitFor(() => expect(socket.connected).toBe(false), PATIENCE);

    await server.admin("unsuspend", member.id);
    expect((await member.get("/api/requests")).status).toBe(200);
  }, 120_000);

  test("a deleted account leaves the other party's thread, and no details", async () => {
    const [leaver, supplier] = [await server.member(), await server.member()];
    const contact = { contactMethod: "email", contactValue: "leaver@example.com" };
    const answered = await post(leaver, { ...contact, vesselName: "Leaver's Ship" });
    const unanswered = await post(leaver, contact);
    await send(supplier, answered, { body: "In stock" });
    const { cursor } = (await supplier.get("/api/board")).body;

    await server.db.transaction().execute(async (db) => {
      await db
        .updateTable("members")
        .set("standing", "deleted")
        .where("id", "=", leaver.id)
        .execute();
      await eraseFromBoard(db, leaver.id, server.context);
    });
    expect((await supplier.get(`/api/board?after=${cursor}`)).body).toMatchObject({
      requests: [{ id: answered.id, status: "closed", authorName: "Deleted member" }],
      removed: [{ id: unanswered.id }],
      threads: [{ otherName: "Deleted member", otherIsDeleted: true }],
    });
    const stored = await server.db.selectFrom("requests").selectAll().execute();
    expect(JSON.stringify(stored)).not.toMatch(/leaver/i);
    expect((await send(supplier, answered, { body: "Hello?" })).body.code).toBe("MEMBER_DELETED");
  });
});
