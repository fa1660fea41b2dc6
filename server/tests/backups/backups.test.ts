import { once } from "node:events";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import BetterSqlite from "better-sqlite3";
import { expect, onTestFinished, test } from "vitest";
import { openSqlite } from "../../src/database/sqlite";
import { callerFor } from "../support/callers";
import { describeWithPostgres } from "../support/databases";
import { everyRow, exportOf, populate } from "../support/populate";
import { type DatabaseKind, newInstall, runAdmin, startTestServer } from "../support/server";
import { refresh, signInDevice } from "../support/sign-in";

const vessel = { name: "Later", ladenKts: 14, ballastKts: 15 };

async function start(database: DatabaseKind = "SQLite") {
  const server = await startTestServer(database);
  onTestFinished(server.close);
  return { ...server, file: (name: string) => join(server.settings.DATA_DIR, name) };
}

test("a restore under a running server brings back every row, and keeps what it replaced", async () => {
  const server = await start();
  const { author } = await populate(server.url);
  const before = await everyRow(server.db, ["install"]);
  expect(await server.admin("backup", server.file("backup"))).toMatchObject({ code: 0 });
  expect(statSync(server.file("backup")).mode & 0o777).toBe(0o600);

  expect((await author.put("/api/vessels/later", vessel)).status).toBe(200);
  const newcomer = await signInDevice(server.url);
  const closed = once((await author.connect()) as any, "disconnect");
  const restored = await server.admin("restore", server.file("backup"));
  expect(restored).toMatchObject({ code: 0 });

  expect(await everyRow(server.db, ["install"])).toEqual(before);
  await closed;
  expect((await author.get("/api/vessels/later")).status).toBe(404);
  expect((await author.put("/api/vessels/later", vessel)).status).toBe(200);
  expect((await newcomer.get("/api/account")).body.code).toBe("ACCOUNT_UNKNOWN");

  const kept = openSqlite(/kept as (.*)/.exec(restored.stdout)![1]!);
  expect((await everyRow(kept)).logins).toHaveLength(3);
  await kept.destroy();
});

test("a backup taken during writes holds all that were acknowledged before it", async () => {
  const server = await start();
  const member = await server.member();
  let written = 0;
  const write = async () => {
    expect((await member.put(`/api/vessels/v${written}`, vessel)).status).toBe(200);
    written++;
  };
  while (written < 20) await write();
  let isDone = false;
  const backup = server.admin("backup", server.file("backup")).finally(() => (isDone = true));
  while (!isDone) await write();
  expect(await backup).toMatchObject({ code: 0 });

  const file = new BetterSqlite(server.file("backup"), { readonly: true });
  expect(file.pragma("integrity_check", { simple: true })).toBe("ok");
  const ids = file.prepare("select id from records").pluck().all();
  expect(ids.length).toBeGreaterThanOrEqual(20);
  expect(new Set(ids)).toEqual(new Set(ids.map((_, index) => `v${index}`)));
  file.close();
});

test("on another machine's running server, a restore brings sign-ins along", async () => {
  const [old, fresh] = [await start(), await start()];
  const { author } = await populate(old.url);
  await signInDevice(fresh.url);
  await old.admin("backup", old.file("backup"));
  const closed = once((await (await fresh.member()).connect()) as any, "disconnect");
  expect(await fresh.admin("restore", old.file("backup"))).toMatchObject({ code: 0 });
  await closed;

  const moved = callerFor(fresh.url, author.token);
  await expect
    .poll(async () => (await moved.get("/api/account")).status, { timeout: 20_000 })
    .toBe(200);
  expect(await exportOf(moved)).toEqual(await exportOf(author));
  await signInDevice(fresh.url, { email: author.email, mode: "in" });
});

test("a file that is no whole backup of this format is refused, and nothing changes", async () => {
  const server = await start();
  await populate(server.url);
  const before = await everyRow(server.db);
  await server.admin("backup", server.file("good"));
  const good = readFileSync(server.file("good"));
  writeFileSync(server.file("text"), "name,dwt\n".repeat(200));
  writeFileSync(server.file("empty"), "");
  writeFileSync(server.file("cut"), good.subarray(0, good.length / 2));
  writeFileSync(server.file("newer"), good);
  new BetterSqlite(server.file("newer"))
    .exec("update install set value = '999' where name = 'format'")
    .close();

  const reasons = {
    text: "not a backup",
    empty: "not a backup",
    cut: "damaged",
    newer: "format 999",
    absent: "no database",
  };
  for (const [name, reason] of Object.entries(reasons)) {
    const answer = await server.admin("restore", server.file(name));
    expect(answer).toMatchObject({ code: 1, stderr: expect.stringContaining(reason) });
  }
  expect((await server.admin("backup", server.file("good"))).stderr).toContain("exists already");
  expect((await server.admin("backup", server.file("no/such"))).stderr).toContain("no folder");
  expect(await everyRow(server.db)).toEqual(before);
  expect(readdirSync(server.settings.DATA_DIR).join()).not.toMatch(/partial|restor/);
}, 180_000);

test("a restore replaces a database that is too damaged to open", async () => {
  const old = await start();
  await old.member();
  await old.admin("backup", old.file("backup"));
  const { environment, settings, remove } = await newInstall("SQLite");
  onTestFinished(remove);
  writeFileSync(join(settings.DATA_DIR, "maritime.sqlite"), "rubble".repeat(1000));
  expect(await runAdmin(environment, "restore", old.file("backup"))).toMatchObject({ code: 0 });
  expect((await runAdmin(environment, "members")).stdout).toContain("Test member");
});

describeWithPostgres("the move to PostgreSQL", () => {
  test("carries every row, and members stay signed in", async () => {
    const old = await startTestServer();
    onTestFinished(old.close);
    const { author } = await populate(old.url);
    const exported = await exportOf(author);
    const rows = await everyRow(old.db);

    const { environment, remove } = await newInstall("PostgreSQL");
    onTestFinished(remove);
    const url = environment.DATABASE_URL!;
    expect(await old.admin("move-to-postgres", url)).toMatchObject({ code: 0 });
    expect((await old.admin("move-to-postgres", url)).stderr).toContain("has members already");
    await old.close();

    const moved = await startTestServer("SQLite", {
      environment: { DATABASE_URL: url, PORT: old.environment.PORT },
    });
    onTestFinished(moved.close);
    expect(await everyRow(moved.db)).toEqual(rows);
    expect(await exportOf(author)).toEqual(exported);
    expect((await refresh(moved.url, author.refreshToken)).status).toBe(200);
    expect((await author.put("/api/vessels/later", vessel)).status).toBe(200);
    expect((await moved.admin("backup", "unused")).stderr).toContain("pg_dump");
  });
});
