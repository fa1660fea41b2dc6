import { randomUUID } from "node:crypto";
import { catalogue } from "@maritime/domain/ports/catalogue";
import { orderLikes } from "@maritime/domain/ports/likes";
import { type Collection, COLLECTIONS } from "@maritime/domain/records/collections";
import { isLive, isSameJson } from "@maritime/domain/records/content";
import { refusalFrom } from "@maritime/domain/records/refusal";
import { type Content, contentOf, counterOf } from "@maritime/domain/records/wire";
import { messageSchema } from "@maritime/domain/requests/message";
import { isSamePost, requestSchema } from "@maritime/domain/requests/request";
import type * as z from "zod";
import type { Call, Reply, Send } from "@/sync/engine/calls";
import { StandInSocket } from "./socket";

interface Stored {
  collection: string;
  id: string;
  version: string;
  value: Content | null;
}

class Refusal {
  constructor(readonly reply: Reply) {}
}

function refuse(status: number, code: string, more: object = {}): never {
  throw new Refusal({ status, body: { code, message: code, field: null, ...more } });
}

function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(input);
  return error ? refuse(422, "INVALID", refusalFrom(error)) : data;
}

/** The stand-in for the shared database: the same routes in memory, and a switch to fail or delay. */
export class StandInStore {
  /** A status to refuse every call with, or "offline" to give no answer. */
  failure: number | "offline" | null = null;
  delayMs = 0;
  private counter = 0;
  private readonly issued = new Set<string>();
  private readonly records = new Map<string, Map<string, Stored>>();
  private readonly requests = new Map<string, any>();
  private readonly messages = new Map<string, any>();
  private readonly sockets = new Map<StandInSocket, string>();

  connect(memberId: string): StandInSocket {
    const socket = new StandInSocket();
    this.sockets.set(socket, memberId);
    return socket;
  }

  sendAs(memberId: string): Send {
    return async (call) => {
      if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
      if (this.failure === "offline") throw new Error("Network Error");
      try {
        if (this.failure) refuse(this.failure, "FAILURE_SWITCH");
        return structuredClone(this.route(memberId, call));
      } catch (error) {
        if (error instanceof Refusal) return error.reply;
        throw error;
      }
    };
  }

  private route(memberId: string, call: Call): Reply {
    const url = new URL(call.path, "https://stand-in.test");
    const [, name = "", id, below] = url.pathname.split("/");
    if (name === "requests") {
      return below ? this.thread(memberId, id!, call) : this.board(memberId, id, call);
    }
    if (name === "ports") return { status: 200, body: this.ports(id, url.searchParams.get("q")) };

    const known = call.headers["known-version"];
    if (known && !this.issued.has(known)) refuse(409, "RESTORED");
    if (!this.records.has(memberId)) this.records.set(memberId, new Map());
    const rows = this.records.get(memberId)!;
    if (name === "changes") return { status: 200, body: this.changes(rows, url.searchParams) };
    if (!(name in COLLECTIONS)) refuse(404, "NOT_FOUND");

    const flat = (row: Stored) => this.flatten(memberId, rows, row);
    if (!id) return { status: 200, body: live(rows, name).map(flat) };
    if (call.method !== "GET") {
      return { status: 200, body: flat(this.write(rows, name as Collection, id, call, flat)) };
    }
    const row = rows.get(`${name}/${id}`);
    return row?.value ? { status: 200, body: flat(row) } : refuse(404, "NOT_FOUND");
  }

  private changes(rows: Map<string, Stored>, query: URLSearchParams) {
    const after = query.get("after");
    const all = [...rows.values()]
      .filter(({ version }) => counterOf(version) > counterOf(after))
      .sort((a, b) => counterOf(a.version) - counterOf(b.version));
    const changes = all.slice(0, Number(query.get("limit") ?? 500));
    const cursor = changes.at(-1)?.version ?? after;
    return { changes, cursor, remaining: all.length - changes.length };
  }

  private write(
    rows: Map<string, Stored>,
    collection: Collection,
    id: string,
    { method, body, headers }: Call,
    flat: (row: Stored) => Content,
  ): Stored {
    const held = rows.get(`${collection}/${id}`);
    let value = method === "PUT" ? contentOf(parse(COLLECTIONS[collection].schema, body)) : null;
    if (!value && collection === "vessels" && held?.value) {
      value = { ...held.value, deletedAt: held.value.deletedAt ?? new Date().toISOString() };
    }
    if (held && isSameJson(held.value, value)) return held;
    if (held && headers["if-match"] !== `"${held.version}"`) {
      refuse(409, "CONFLICT", { current: flat(held) });
    }
    if (collection === "vessels" && !isLive(value)) {
      const names = live(rows, "voyages")
        .filter(({ value }) => value!.status === "active" && value!.vesselId === id)
        .map(({ value }) => value!.name);
      if (names.length > 0) refuse(409, "VESSEL_IN_USE", { message: names.join(", ") });
    }
    const vessel = collection === "voyages" && rows.get(`vessels/${value?.vesselId}`);
    if (value?.status === "active" && vessel && !isLive(vessel.value)) {
      refuse(422, "VESSEL_DELETED", { field: "vesselId" });
    }
    const row = { collection, id, value, version: `${++this.counter}-${randomUUID().slice(-12)}` };
    this.issued.add(row.version);
    rows.set(`${collection}/${id}`, row);
    return row;
  }

  private flatten(ownerId: string, rows: Map<string, Stored>, row: Stored): Content {
    const { collection, id, version, value } = row;
    if (!value) return { id, version, deleted: true };
    const ids = (some: Stored[]) => some.map(({ id }) => id);
    const flat: Content = { ...value, ownerId, version };
    if (collection === "voyages") {
      flat.laytimeIds = ids(live(rows, "laytime").filter(({ value }) => value!.voyageId === id));
    } else if (collection === "liked-ports") {
      const order = (live(rows, "liked-order")[0]?.value!.portIds ?? []) as string[];
      flat.sortOrder = orderLikes(ids(live(rows, collection)), order).indexOf(id);
      flat.userId = ownerId;
    }
    return flat;
  }

  private ports(id: string | undefined, query: string | null): unknown {
    if (id && !catalogue().some((port) => port.id === id)) refuse(404, "NOT_FOUND");
    const unknown = { tempC: null, windKts: null, windDir: null, summary: null, waveHeightM: null };
    if (id) return { portId: id, fetchedAt: null, ...unknown };
    const words = query?.toLowerCase() ?? "";
    return catalogue().filter(({ id, name }) => `${id} ${name}`.toLowerCase().includes(words));
  }

  private board(memberId: string, id: string | undefined, call: Call): Reply {
    if (call.method === "GET") {
      const open = [...this.requests.values()].filter(({ status }) => status === "open");
      const body = id ? this.requests.get(id) : open.reverse();
      return body ? { status: 200, body } : refuse(404, "NOT_FOUND");
    }
    const held = this.requests.get(id ?? String(call.body?.id));
    if (held && held.authorId !== memberId) refuse(403, "ID_TAKEN");
    const post = parse(requestSchema, { ...held, ...call.body });
    if (held && (!id || isSamePost(held, post))) return { status: 200, body: held };
    if (held && call.headers["if-match"] !== `"${held.version}"`) {
      refuse(409, "CONFLICT", { current: held });
    }
    const revision = ++this.counter;
    const createdAt = held?.createdAt ?? new Date().toISOString();
    const row = { ...post, authorId: memberId, createdAt, revision, version: `${revision}` };
    this.requests.set(row.id, row);
    for (const socket of this.sockets.keys()) {
      socket.emit(held ? "request:updated" : "request:created", row);
    }
    return { status: held ? 200 : 201, body: row };
  }

  private thread(memberId: string, requestId: string, call: Call): Reply {
    const { authorId } = this.requests.get(requestId) ?? refuse(404, "NOT_FOUND");
    if (call.method === "GET") {
      const body = [...this.messages.values()].filter(
        (row) => row.requestId === requestId && [authorId, row.responderId].includes(memberId),
      );
      return { status: 200, body };
    }
    const post = parse(messageSchema, { ...call.body, requestId });
    const held = this.messages.get(post.id);
    if (held)
      return held.senderId === memberId ? { status: 200, body: held } : refuse(403, "ID_TAKEN");
    const responderId = memberId === authorId ? post.responderId : memberId;
    if (!responderId) refuse(422, "OWN_REQUEST");
    const sent = { senderId: memberId, sentAt: new Date().toISOString(), revision: ++this.counter };
    const row = { ...post, ...sent, responderId };
    this.messages.set(row.id, row);
    for (const [socket, listener] of this.sockets) {
      if ([authorId, responderId].includes(listener)) socket.emit("message:new", row);
    }
    return { status: 201, body: row };
  }
}

function live(rows: Map<string, Stored>, collection: string): Stored[] {
  return [...rows.values()]
    .filter((row) => row.collection === collection && isLive(row.value))
    .sort((a, b) => a.id.localeCompare(b.id));
}
