import { expect, test } from "vitest";
import { describeOnBothDatabases } from "../support/databases";
import { edit, listen, messagesOn, post, send } from "./board";

const usd = (price: number) => ({ quote: { price, currency: "USD" } });

describeOnBothDatabases("threads", (server) => {
  async function cast() {
    const author = await server.member();
    const first = await server.member({ displayName: "Secret Supplier" });
    return { author, first, second: await server.member(), request: await post(author) };
  }

  test("no byte of one supplier's thread reaches another", async () => {
    const { author, first, second, request } = await cast();
    const onlooker = await server.member();
    const sockets = [await listen(second), await listen(onlooker)];
    for (const { socket } of sockets) socket.emit("request:join", request.id);

    const quote = (await send(first, request, { body: "Secret offer", ...usd(4321.75) })).body;
    await send(second, request, { body: "Our offer" });
    const toFirst = { responderId: first.id };
    const reply = (await send(author, request, { ...toFirst, body: "Secret reply" })).body;
    await send(author, request, { ...toFirst, chosenQuoteId: quote.id });
    await edit(author, request, { status: "fulfilled" });

    const received: unknown[] = [];
    const path = `/api/requests/${request.id}`;
    for (const rival of [second, onlooker]) {
      const answers = await Promise.all([
        ...[path, `${path}/messages`, `${path}/messages?responderId=${first.id}`, "/api/board"]
          .concat("/api/board?after=0", "/api/requests?status=all", "/api/blocks")
          .map((address) => rival.get(address)),
        send(rival, request, { ...toFirst, body: "Let me in" }),
        send(rival, request, { id: quote.id, body: "The same id" }),
        rival.put(`${path}/threads/${first.id}/read`, { position: 1 }),
      ]);
      expect(answers.slice(-3).map(({ status }) => status)).toEqual([403, 403, 404]);
      expect((await rival.get("/api/requests?status=all&q=secret")).body).toEqual([]);
      received.push(answers.map(({ body }) => body));
    }
    for (const socket of sockets) await socket.drain();
    received.push(sockets.map(({ events }) => events));

    const bytes = JSON.stringify(received);
    for (const secret of ["Secret", "4321.75", first.id, quote.id, reply.id]) {
      expect(bytes).not.toContain(secret);
    }
    expect(bytes).toContain("Our offer");
    expect((await onlooker.get(path)).body.responderCount).toBe(2);
    expect(await messagesOn(onlooker, request)).toEqual([]);
    expect(sockets[1]!.named("message:new")).toEqual([]);
  });

  test("a message reaches both members of its thread, once", async () => {
    const { author, first, request } = await cast();
    const sockets = [await listen(author), await listen(first)];
    const message = { id: crypto.randomUUID(), body: "In stock" };
    await Promise.all([1, 2].map(() => send(first, request, message)));
    for (const socket of sockets) {
      await socket.drain();
      expect(socket.named("message:new")).toMatchObject([{ ...message, responderId: first.id }]);
    }
  });

  test("an author cannot respond to their own request, or write to a stranger", async () => {
    const { author, first, request } = await cast();
    for (const [responderId, code] of [
      [undefined, "OWN_REQUEST"],
      [author.id, "OWN_REQUEST"],
      [first.id, "THREAD_NOT_FOUND"],
    ]) {
      expect((await send(author, request, { responderId, body: "Hello" })).body.code).toBe(code);
    }
  });

  test("a closed request takes no new thread, and existing ones go on", async () => {
    const { author, first, second, request } = await cast();
    await send(first, request, { body: "In stock" });
    await edit(author, request, { status: "closed" });
    expect(await send(second, request, { body: "Too late" })).toMatchObject({
      status: 422,
      body: { code: "REQUEST_CLOSED" },
    });
    expect((await send(first, request, { body: "Delivery at 10:00" })).status).toBe(201);
    expect((await author.get(`/api/requests/${request.id}`)).body.responderCount).toBe(1);
  });

  test("only a standing quote is chosen, and choosing again moves the choice", async () => {
    const { author, first, second, request } = await cast();
    const choose = ({ body }: { body: { id: string; responderId: string } }) =>
      send(author, request, { responderId: body.responderId, chosenQuoteId: body.id });
    const old = await send(first, request, usd(900));
    const standing = await send(first, request, usd(950));
    const rival = await send(second, request, usd(990));

    expect((await choose(old)).body.code).toBe("QUOTE_SUPERSEDED");
    expect((await send(first, request, { chosenQuoteId: standing.body.id })).status).toBe(403);
    expect((await choose(standing)).status).toBe(201);
    expect(await messagesOn(second, request)).toHaveLength(1);

    await choose(rival);
    const chosenFor = async (member: typeof first) =>
      (await member.get("/api/board")).body.threads[0].chosenQuoteId;
    expect([await chosenFor(first), await chosenFor(second)]).toEqual([null, rival.body.id]);
    expect((await messagesOn(first, request)).at(-1).body).toMatch(/no longer the chosen/);
  });

  test("a read mark only moves forward, and reaches the reader's devices alone", async () => {
    const { author, first, request } = await cast();
    const { position } = (await send(first, request, { body: "In stock" })).body;
    const [otherDevice, supplier] = [await listen(author), await listen(first)];
    const path = `/api/requests/${request.id}/threads/${first.id}/read`;
    await author.put(path, { position });
    await author.put(path, { position: 1 });

    await otherDevice.drain();
    await supplier.drain();
    expect(otherDevice.named("thread:updated")).toMatchObject([{ readPosition: position }]);
    expect(supplier.named("thread:updated")).toEqual([]);
    expect((await author.get("/api/board")).body.threads[0].readPosition).toBe(position);
  });

  test.each([{ body: "x".repeat(1001) }, { body: " " }, usd(-1), { body: "fuck" }])(
    "bad message %# is refused and starts no thread",
    async (fields) => {
      const { author, first, request } = await cast();
      expect((await send(first, request, fields)).status).toBe(422);
      expect((await author.get("/api/board")).body.threads).toEqual([]);
    },
  );
});
