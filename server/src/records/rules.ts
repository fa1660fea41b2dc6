import type { Collection } from "@maritime/domain/records/collections";
import { isLive } from "@maritime/domain/records/content";
import type { Content } from "@maritime/domain/records/wire";
import type { Database } from "../database/tables";
import { Refused } from "../http/refused";
import { findRow, valueOf } from "./read";

/** The rules that span records. They run under the owner's counter lock, so no write slips between. */

export const MAX_RECORDS = 50_000;
const MAX_NAMED_VOYAGES = 10;

/** An active voyage's vessel, or a laytime calculation's voyage. */
export function linkOf(collection: Collection, value: Content | null): string | null {
  const isActiveVoyage = collection === "voyages" && value?.status === "active";
  const link = isActiveVoyage ? value.vesselId : collection === "laytime" && value?.voyageId;
  return typeof link === "string" ? link : null;
}

async function refuseVesselInUse(db: Database, ownerId: string, vesselId: string) {
  const voyages = await db
    .selectFrom("records")
    .select("value")
    .where("ownerId", "=", ownerId)
    .where("collection", "=", "voyages")
    .where("linkId", "=", vesselId)
    .orderBy("id")
    .limit(MAX_NAMED_VOYAGES + 1)
    .execute();
  if (voyages.length === 0) return null;
  const names = voyages.slice(0, MAX_NAMED_VOYAGES).map((row) => `“${valueOf(row)?.name}”`);
  const list = names.join(", ") + (voyages.length > names.length ? " and more" : "");
  const message = `This vessel cannot be deleted while active voyages use her: ${list}.`;
  return new Refused(409, "VESSEL_IN_USE", message);
}

async function refuseDeletedVessel(db: Database, ownerId: string, vesselId: string) {
  const vessel = await findRow(db, { ownerId, collection: "vessels", id: vesselId });
  // A vessel that has not arrived yet is no reason to refuse.
  if (!vessel || isLive(valueOf(vessel))) return null;
  const message = "This voyage's vessel was deleted. Restore her, or choose another.";
  return new Refused(422, "VESSEL_DELETED", message, { field: "vesselId" });
}

export async function refuseByRules(
  db: Database,
  { ownerId, collection, id }: { ownerId: string; collection: Collection; id: string },
  value: Content | null,
): Promise<Refused | null> {
  if (collection === "vessels" && !isLive(value)) return refuseVesselInUse(db, ownerId, id);
  const vesselId = collection === "voyages" && linkOf(collection, value);
  return vesselId ? refuseDeletedVessel(db, ownerId, vesselId) : null;
}

export async function refuseOverLimit(
  db: Database,
  ownerId: string,
  counter: number,
): Promise<Refused | null> {
  // Nobody holds more records than they have made writes, which spares nearly everyone the count.
  if (counter <= MAX_RECORDS) return null;
  const { count } = await db
    .selectFrom("records")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("ownerId", "=", ownerId)
    .where("size", ">", 0)
    .executeTakeFirstOrThrow();
  if (count < MAX_RECORDS) return null;
  const message = "An account holds at most 50,000 records. Delete some, then retry.";
  return new Refused(422, "TOO_MANY_RECORDS", message);
}
