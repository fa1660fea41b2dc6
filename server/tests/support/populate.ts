import { type Collection, COLLECTIONS } from "@maritime/domain/records/collections";
import type { Database } from "../../src/database/tables";
import type { Answer } from "./callers";
import { validSample } from "./generate";
import { signInDevice } from "./sign-in";

/** Is in every private record, and in the thread, of the members that `populate` makes. */
export const PRIVATE_MARK = "for-our-eyes-only";
export const CONTACT = "purchasing@example.test";

/** The id of the populated request, and of the author's record in most collections. */
export const SHARED_ID = "first";

function accepted({ status, body }: Answer) {
  if (status >= 300) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

async function join(url: string, name: string) {
  const device = await signInDevice(url, { email: `${name}@example.test` });
  const profile = {
    displayName: `The ${name}`,
    company: `Firm of the ${name}`,
    roleTag: "operator",
  };
  return { ...device, id: accepted(await device.post("/api/profile", profile)).id as string };
}

/** Through the API: two members, a record in every collection, a tombstone, a thread and a report. */
export async function populate(url: string) {
  const author = await join(url, "author");
  const supplier = await join(url, "supplier");

  for (const collection of Object.keys(COLLECTIONS) as Collection[]) {
    const sample = validSample(COLLECTIONS[collection].schema, [SHARED_ID], 1);
    const record = { ...sample, deletedAt: undefined, fieldOfALaterBuild: PRIVATE_MARK };
    accepted(await author.put(`/api/${collection}/${sample.id}`, record));
  }
  const agent = validSample(COLLECTIONS.agents.schema, ["gone"], 1);
  const { version } = accepted(await author.put("/api/agents/gone", agent));
  accepted(await author.delete("/api/agents/gone", { "if-match": `"${version}"` }));

  const request = { id: SHARED_ID, type: "sparePart", title: "Fuel pump", region: "asiaPacific" };
  const contact = { contactMethod: "email", contactValue: CONTACT };
  accepted(await author.post("/api/requests", { ...request, ...contact }));
  const thread = `/api/requests/${SHARED_ID}/messages`;
  const quote = { price: 1250.5, currency: "USD" };
  accepted(await supplier.post(thread, { id: "offer", body: `In stock, ${PRIVATE_MARK}`, quote }));
  accepted(await author.post(thread, { id: "reply", body: "Agreed", responderId: supplier.id }));
  const report = { id: "report", targetType: "request", targetId: SHARED_ID, reason: "other" };
  accepted(await supplier.post("/api/reports", report));
  return { author, supplier };
}

/** Every row of every table that both databases have, in an order that neither decides. */
export async function everyRow(
  db: Database,
  except: string[] = [],
): Promise<Record<string, string[]>> {
  const rows: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    if (["socket_io_attachments", ...except].includes(name)) continue;
    const found = await db
      .selectFrom(name as "members")
      .selectAll()
      .execute();
    rows[name] = found.map((row) => JSON.stringify(row)).sort();
  }
  return rows;
}

/** "Export my data" without the time of the export. */
export async function exportOf(member: { get(path: string): Promise<Answer> }) {
  const { exportedAt, ...data } = accepted(await member.get("/api/account/export"));
  return data;
}
