import { once } from "node:events";
import { io } from "socket.io-client";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { openPostgres } from "../../src/database/postgres";
import type { Database } from "../../src/database/tables";
import { type Environment, readSettings } from "../../src/settings";
import { listen, post, pump } from "../requests/board";
import { callerFor, memberMaker, type TestMember } from "../support/callers";
import { describeWithPostgres } from "../support/databases";
import { freePort } from "../support/ports";
import { type Cluster, startPostgres } from "../support/postgres";
import { type ServerProcess, spawnServer } from "../support/process";
import { runAdmin } from "../support/server";
import { signInDevice } from "../support/sign-in";

const PATIENCE = { timeout: 30_000, interval: 100 };

describeWithPostgres("two processes on one PostgreSQL", () => {
  let cluster: Cluster;
  let environment: Environment;
  let db: Database;
  let first: ServerProcess;
  let second: ServerProcess;
  let member: () => Promise<TestMember>;

  const start = async () => spawnServer({ ...environment, PORT: String(await freePort()) });
  const at = (server: ServerProcess, { id, token }: TestMember) => ({
    id,
    ...callerFor(server.url, token),
  });

  beforeAll(async () => {
    cluster = await startPostgres();
    environment = { DATABASE_URL: cluster.url, POSTS_PER_HOUR: "4", LOG_LEVEL: "error" };
    // Together, so that they race for the migrations and the keys.
    [first, second] = await Promise.all([start(), start()]);
    db = openPostgres(cluster.url);
    member = await memberMaker(db, readSettings({ PUBLIC_URL: first.url }));
  }, 120_000);

  afterAll(async () => {
    await Promise.all([first?.stop(), second?.stop(), db?.destroy()]);
    await cluster?.stop();
  });

  test("a token from one is good on the other", async () => {
    const { token, email } = await signInDevice(first.url);
    expect((await callerFor(second.url, token).get("/api/account")).body.email).toBe(email);
    await signInDevice(second.url, { email, mode: "in" });
  });

  test("a post on one reaches a socket on the other, past 8 KB too", async () => {
    const reader = await listen(at(second, await member()));
    const author = await member();
    const ids = [
      (await post(author)).id,
      (await post(author, { description: "🚢".repeat(2000) })).id,
    ];
    const heard = () => reader.named("request:created").map(({ id }) => id);
    await vi.waitFor(() => expect(heard().sort()).toEqual(ids.sort()), PATIENCE);
  });

  test("a rate limit counts on both", async () => {
    const author = await member();
    for (const server of [first, second, first, second]) await post(at(server, author));
    expect((await author.post("/api/requests", pump())).status).toBe(429);
  });

  test("a suspension holds on both", async () => {
    const suspect = await member();
    const sockets = await Promise.all(
      [first, second].map((server) => at(server, suspect).connect()),
    );
    const closed = sockets.map((socket) => once(socket as any, "disconnect"));
    expect(await runAdmin(environment, "suspend", suspect.id)).toMatchObject({ code: 0 });
    await Promise.all(closed);
    for (const server of [first, second]) {
      expect((await at(server, suspect).get("/api/profile")).status).toBe(403);
    }
  });

  test("one is killed, and its client catches up on the other", async () => {
    const doomed = await start();
    const [reader, author] = [await member(), await member()];
    const { cursor } = (await at(doomed, reader).get("/api/board")).body;
    const closed = once((await at(doomed, reader).connect()) as any, "disconnect");
    const acknowledged = await post(at(doomed, author));
    await doomed.stop("SIGKILL");
    await closed;
    const missed = await post(author);

    const resumed = await listen(at(second, reader));
    const { requests } = (await at(second, reader).get(`/api/board?after=${cursor}`)).body;
    expect(requests.map(({ id }: any) => id).sort()).toEqual([acknowledged.id, missed.id].sort());
    const { id } = await post(author);
    await vi.waitFor(
      () =>
        expect(resumed.named("request:created")).toContainEqual(expect.objectContaining({ id })),
      PATIENCE,
    );
  });

  test("PostgreSQL restarts: neither crashes, and clients are made to catch up", async () => {
    const [reader, author] = [await member(), await member()];
    const socket = io(second.url, { auth: { token: reader.token }, transports: ["websocket"] });
    onTestFinished(() => void socket.close());
    await once(socket as any, "connect");
    const reconnected = once(socket as any, "connect");

    await cluster.restart();
    for (const { url } of [first, second]) {
      await vi.waitFor(
        async () => expect((await fetch(`${url}/health`)).status).toBe(200),
        PATIENCE,
      );
    }
    await reconnected;
    const heard = once(socket as any, "request:created");
    const { id } = await post(author);
    expect(await heard).toMatchObject([{ id }]);
    expect([first.child.exitCode, second.child.exitCode]).toEqual([null, null]);
  });

  test("/health says when the database is gone, and a shutdown still ends", async () => {
    await cluster.stop();
    expect((await fetch(`${first.url}/health`)).status).toBe(503);
    expect(await first.stop()).toBe(0);
  });
});
