import { requestSchema } from "@maritime/domain/requests/request";
import { expect, test } from "vitest";
import { postRequest } from "../../src/requests/posts";
import { describeOnBothDatabases } from "../support/databases";
import { edit, post, pump, send } from "./board";

describeOnBothDatabases(
  "catching up",
  (server) => {
    test("gives what changed after the cursor, and then nothing", async () => {
      const [author, supplier] = [await server.member(), await server.member()];
      const [request] = [await post(author), await post(author)];
      const start = (await supplier.get("/api/board")).body;
      expect(start).toMatchObject({ replaces: "all", restored: false, requests: { length: 2 } });

      await send(supplier, request, { body: "In stock" });
      await edit(author, request, { status: "closed" });
      const next = (await supplier.get(`/api/board?after=${start.cursor}`)).body;
      expect(next).toMatchObject({
        replaces: null,
        requests: [{ id: request.id, status: "closed" }],
        threads: [{ requestId: request.id, otherId: author.id }],
        messages: { length: 2 },
      });
      const idle = (await supplier.get(`/api/board?after=${next.cursor}`)).body;
      expect(idle).toMatchObject({ cursor: next.cursor, requests: [], threads: [], messages: [] });
    });

    test("skips no post of those that commit while it runs", async () => {
      const [author, reader] = [await server.member(), await server.member()];
      let { cursor } = (await reader.get("/api/board")).body;
      const seen = new Set<string>();
      const catchUp = async () => {
        const { body } = await reader.get(`/api/board?after=${cursor}`);
        for (const { id } of body.requests) seen.add(id);
        cursor = body.cursor;
      };
      let posting = true;
      const posts = Promise.all(Array.from({ length: 40 }, () => post(author))).finally(
        () => (posting = false),
      );
      while (posting) await catchUp();
      await catchUp();
      expect(seen).toEqual(new Set((await posts).map(({ id }) => id)));
    });

    test("starts over when the device holds a revision that the server never issued", async () => {
      const member = await server.member();
      const { cursor } = (await member.get("/api/board")).body;
      for (const query of [
        `after=${cursor + 1}`,
        `after=${cursor}&held=${cursor - 1e9},${cursor}`,
      ]) {
        const { body } = await member.get(`/api/board?${query}`);
        expect(body).toMatchObject({ restored: true, replaces: "all" });
      }
    });

    test("after a long absence gives the newest requests and the member's own", async () => {
      const [away, busy] = [await server.member(), await server.member()];
      const own = await post(away, { status: "closed" });
      const { cursor } = (await away.get("/api/board")).body;
      for (let count = 0; count < 501; count++) {
        await postRequest(server.context, busy.id, requestSchema.parse(pump()));
      }
      const { body } = await away.get(`/api/board?after=${cursor}`);
      expect(body).toMatchObject({ replaces: "requests", requests: { length: 201 } });
      expect(body.requests).toContainEqual(own);
    }, 120_000);
  },
  { environment: { POSTS_PER_HOUR: "1000" } },
);
