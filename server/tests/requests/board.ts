import { randomUUID } from "node:crypto";
import { expect, vi } from "vitest";
import type { TestMember } from "../support/callers";

export const pump = (fields: object = {}) => ({
  id: randomUUID(),
  type: "sparePart",
  title: "Fuel pump",
  region: "asiaPacific",
  ...fields,
});

export async function post(author: TestMember, fields: object = {}) {
  const { status, body } = await author.post("/api/requests", pump(fields));
  expect(status, JSON.stringify(body)).toBe(201);
  return body;
}

export function edit(author: TestMember, request: { id: string; version: string }, fields: object) {
  return author.put(`/api/requests/${request.id}`, fields, { "if-match": `"${request.version}"` });
}

export function send(sender: TestMember, request: { id: string }, fields: object) {
  return sender.post(`/api/requests/${request.id}/messages`, { id: randomUUID(), ...fields });
}

export async function messagesOn(member: TestMember, request: { id: string }): Promise<any[]> {
  return (await member.get(`/api/requests/${request.id}/messages`)).body;
}

export async function titles(member: TestMember, query: string): Promise<string[]> {
  const { body } = await member.get(`/api/requests?${query}`);
  return body.map((request: { title: string }) => request.title);
}

/** Records every event that reaches the member's socket. */
export async function listen(member: TestMember) {
  const socket = await member.connect();
  const events: { name: string; data: any }[] = [];
  socket.onAny((name, data) => events.push({ name, data }));
  const named = (name: string) =>
    events.filter((event) => event.name === name).map(({ data }) => data);
  return {
    socket,
    events,
    named,
    /** Events keep their order, so once a later post is here, all earlier ones are too. */
    async drain() {
      const { id } = await post(member, { title: "Marker", region: "africa" });
      const arrived = () => expect(events.map((event) => event.data?.id)).toContain(id);
      await vi.waitFor(arrived, { timeout: 10_000 });
      events.splice(events.findIndex((event) => event.data?.id === id));
    },
  };
}
