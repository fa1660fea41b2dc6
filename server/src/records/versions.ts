import { randomUUID } from "node:crypto";
import { KNOWN_VERSION_HEADER, RESTORED, VERSION_PATTERN } from "@maritime/domain/records/wire";
import type { FastifyRequest } from "fastify";
import * as z from "zod";
import type { Database } from "../database/tables";
import { Refused, validate } from "../http/refused";

export const versionSchema = z.string().regex(VERSION_PATTERN, "This is not a version.");

/** The suffix tells it from the version with the same counter before a restore. */
export function newVersion(counter: number): string {
  return `${counter}-${randomUUID().slice(-12)}`;
}

/** The version in `If-Match`, quoted or not. Null for a new record. */
export function baseVersionOf({ headers }: Pick<FastifyRequest, "headers">): string | null {
  // A proxy that compresses an answer makes its ETag weak.
  return headers["if-match"]?.trim().replace(/^(?:W\/)?"(.*)"$/, "$1") || null;
}

export function knownVersionOf({ headers }: Pick<FastifyRequest, "headers">): string | null {
  const known = headers[KNOWN_VERSION_HEADER];
  return known ? validate(versionSchema, known) : null;
}

export function restored(): Refused {
  const message = "The server runs on a backup that is older than this device's records.";
  return new Refused(409, RESTORED, message);
}

export async function wasIssued(db: Database, ownerId: string, version: string): Promise<boolean> {
  const row = await db
    .selectFrom("recordVersions")
    .select("version")
    .where("ownerId", "=", ownerId)
    .where("version", "=", version)
    .executeTakeFirst();
  return row !== undefined;
}
