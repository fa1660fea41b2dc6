import { sql } from "kysely";
import { describe, expect, it, onTestFinished } from "vitest";
import { openDatabase } from "../../src/database/open";
import { commitWrites } from "../../src/records/write";
import { memberMaker } from "../support/callers";
import { describeWithPostgres } from "../support/databases";
import { spawnServer } from "../support/process";
import { newInstall, startTestServer } from "../support/server";

const agent = { name: "Harbour Services", portId: "NLRTM" };

for (const database of ["SQLite", "PostgreSQL"] as const) {
  (database === "SQLite" ? describe : describeWithPostgres)(`on ${database}`, () => {
    it("the server is killed in the middle of writes: every acknowledged write is there", async () => {
      const { environment, settings, remove } = await newInstall(database);
      let server = await spawnServer(environment);
      onTestFinished(() => server.stop().then(remove));
      const db = await openDatabase(settings);
      const newMember = await memberMaker(db, settings);
      const members = [await newMember(), await newMember(), await newMember(), await newMember()];
      await db.destroy();

      let total = 0;
      const acknowledged = await Promise.all(
        members.map(async (member) => {
          const stored: unknown[] = [];
          for (;;) {
            const answer = await member.put(`/api/agents/a${stored.length}`, agent).catch(() => {});
            if (!answer) return stored;
            stored.push(answer.body);
            if (++total === 120) server.child.kill("SIGKILL");
          }
        }),
      );
      await server.stop();

      server = await spawnServer(environment);
      expect(total).toBeGreaterThanOrEqual(120);
      for (const [at, member] of members.entries()) {
        const { body } = await member.get("/api/agents");
        expect(body).toEqual(expect.arrayContaining(acknowledged[at]!));
      }
    });
  });
}

describeWithPostgres("on PostgreSQL", () => {
  it("a slow transaction's row is not skipped", async () => {
    const server = await startTestServer("PostgreSQL");
    onTestFinished(server.close);
    const { db } = server;
    const ann = await server.member();
    const write = (id: string) =>
      commitWrites(
        db,
        [{ ownerId: ann.id, collection: "agents", id, value: agent, base: null, known: null }],
        0,
      );
    const waitingForLocks = async () =>
      (
        await sql`select 1 from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock'`.execute(db)
      ).rows.length;

    await write("first");
    // Holds the write of "slow" back, after it has taken its number and before it commits.
    const obstacle = await db.startTransaction().execute();
    const row = { ownerId: ann.id, collection: "agents", counter: 0, version: "0-0", size: 0 };
    await obstacle
      .insertInto("records")
      .values({ ...row, id: "slow", value: null, linkId: null })
      .execute();
    const slow = write("slow");
    await expect.poll(waitingForLocks, { timeout: 20_000 }).toBe(1);
    const quick = write("quick");
    await expect.poll(waitingForLocks, { timeout: 20_000 }).toBe(2);

    const { body: meanwhile } = await ann.get("/api/changes");
    await obstacle.rollback().execute();
    await Promise.all([slow, quick]);
    const { body: afterwards } = await ann.get(`/api/changes?after=${meanwhile.cursor}`);
    const pulled = [...meanwhile.changes, ...afterwards.changes];
    expect(pulled.map(({ id }) => id)).toEqual(["first", "slow", "quick"]);
  });
});
