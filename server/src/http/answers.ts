import { type Profile, profileInputSchema } from "@maritime/domain/accounts/profile";
import type { PortConditions } from "@maritime/domain/ports/conditions";
import { CONGESTION_LEVELS } from "@maritime/domain/ports/congestion";
import type { Berth, Port } from "@maritime/domain/ports/port";
import { REGIONS } from "@maritime/domain/ports/regions";
import { type Collection, COLLECTIONS } from "@maritime/domain/records/collections";
import type { ChangesPage } from "@maritime/domain/records/wire";
import { messageSchema } from "@maritime/domain/requests/message";
import { requestSchema } from "@maritime/domain/requests/request";
import type { BoardMessage, BoardRequest } from "@maritime/domain/requests/wire";
import * as z from "zod";

/** The bodies of successful answers, for the OpenAPI document. A test holds real answers to them. */

const text = z.string();
const time = z.iso.datetime();
const figure = z.number().nullable();

export const profileAnswer: z.ZodType<Profile> = z.looseObject({
  ...profileInputSchema.shape,
  company: text.nullable(),
  id: text,
  createdAt: time,
});

const DERIVED: Partial<Record<Collection, z.ZodRawShape>> = {
  voyages: { laytimeIds: z.array(text) },
  "liked-ports": { userId: text, sortOrder: z.int() },
};

export function recordAnswer(collection: Collection): z.ZodType {
  const { shape } = COLLECTIONS[collection].schema;
  return z.looseObject({ ...shape, ...DERIVED[collection], ownerId: text, version: text });
}

export const tombstoneAnswer = z.looseObject({ id: text, version: text, deleted: z.literal(true) });

export const changesAnswer: z.ZodType<ChangesPage> = z.looseObject({
  changes: z.array(
    z.looseObject({
      collection: text,
      id: text,
      version: text,
      value: z.looseObject({}).nullable(),
    }),
  ),
  cursor: text.nullable(),
  remaining: z.int(),
});

const ordered = { position: z.int(), revision: z.int() };

export const requestAnswer: z.ZodType<BoardRequest> = z.looseObject({
  ...requestSchema.shape,
  ...ordered,
  authorId: text,
  authorName: text,
  authorCompany: text.nullable(),
  responderCount: z.int(),
  createdAt: time,
  version: text,
});

export const messageAnswer: z.ZodType<BoardMessage> = z.looseObject({
  ...messageSchema.shape,
  ...ordered,
  responderId: text,
  senderId: text,
  body: text,
  kind: z.enum(["message", "notice", "removed"]),
  sentAt: time,
});

const berth: z.ZodType<Berth> = z.looseObject({
  id: text,
  portId: text,
  name: text,
  maxDraftM: z.number(),
  maxLoaM: figure,
});

export const portAnswer: z.ZodType<Port> = z.looseObject({
  id: text,
  name: text,
  country: text,
  countryCode: text,
  lat: z.number(),
  lon: z.number(),
  tz: text,
  region: z.enum(REGIONS),
  aliases: z.array(text),
  formerIds: z.array(text),
  ecaZoneId: text.nullable(),
  congestion: z.enum([...CONGESTION_LEVELS, "unknown"]),
  safetyRating: figure,
  draftMaxM: figure,
  loaMaxM: figure,
  draftNotes: z.array(text),
  services: z.array(text),
  sellsFuel: z.boolean().nullable(),
  berths: z.array(berth),
  sources: z.record(
    text,
    z.looseObject({ kind: z.enum(["worldPortIndex", "operator"]), importedAt: time }),
  ),
  updatedAt: time.nullable(),
});

export const conditionsAnswer: z.ZodType<PortConditions> = z.looseObject({
  portId: text,
  fetchedAt: time.nullable(),
  tempC: figure,
  windKts: figure,
  windDir: text.nullable(),
  summary: text.nullable(),
  waveFetchedAt: time.nullable(),
  waveHeightM: figure,
  stale: z.boolean(),
});
