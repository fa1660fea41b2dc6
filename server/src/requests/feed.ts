import { type PageQuery, searchTerms } from "@maritime/domain/requests/search";
import type { BoardRequest } from "@maritime/domain/requests/wire";
import { sql } from "kysely";
import type { Database } from "../database/tables";
import { findRequestRow, VIEW_COLUMNS, viewRequests } from "./request-rows";
import { SIGNATURE_COLUMNS, signatureOf } from "./signature";
import { noBlock } from "./visibility";

function holdsAll(terms: string[]) {
  const wanted = signatureOf(terms);
  const bits = SIGNATURE_COLUMNS.filter((column) => wanted[column] > 0).map(
    (column) => sql`(${sql.ref(column)} & ${wanted[column]}) = ${wanted[column]}`,
  );
  // A term is letters and digits, so it holds no wildcard.
  const words = terms.map((term) => sql`"searchText" like ${`%${term}%`}`);
  return sql<boolean>`${sql.join([...bits, ...words], sql` and `)}`;
}

/** One page of the board. It runs over public text alone, never a thread or a hidden vessel. */
export async function listRequests(
  db: Database,
  memberId: string,
  { q, type, region, portId, status, sort, after, limit }: PageQuery,
): Promise<BoardRequest[]> {
  let query = db.selectFrom("requests").select(VIEW_COLUMNS).limit(limit);
  query =
    status === "all" ? query.where("status", "!=", "removed") : query.where("status", "=", status);
  if (type) query = query.where("type", "=", type);
  if (region) query = query.where("region", "=", region);
  if (portId) query = query.where("portId", "=", portId);
  const terms = searchTerms(q);
  if (terms.length > 0) query = query.where(holdsAll(terms));

  const last = after ? await findRequestRow(db, after) : undefined;
  if (after && !last) return [];
  if (sort === "newest") {
    if (last) query = query.where("position", "<", last.position);
    query = query.orderBy("position", "desc");
  } else {
    if (last) query = query.where(sql<boolean>`(due, position) > (${last.due}, ${last.position})`);
    query = query.orderBy("due").orderBy("position");
  }
  return viewRequests(db, await query.where(noBlock(memberId, "authorId")).execute(), memberId);
}
