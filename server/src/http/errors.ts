import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { Refused } from "./refused";

/** SQLite's and PostgreSQL's codes for a full disk. */
const DISK_FULL_CODES = new Set(["SQLITE_FULL", "53100", "ENOSPC"]);

export function asRefused(error: FastifyError, request: FastifyRequest): Refused {
  if (error instanceof Refused) return error;
  if (error.code === "FST_ERR_CTP_BODY_TOO_LARGE") {
    return new Refused(413, "BODY_TOO_LARGE", "The body is larger than the limit of 1 MB.");
  }
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    return new Refused(error.statusCode, "BAD_REQUEST", error.message);
  }
  request.log.error({ err: error }, "call failed");
  return DISK_FULL_CODES.has(error.code)
    ? new Refused(507, "STORAGE_FULL", "The server's disk is full, so nothing was saved there.")
    : new Refused(500, "SERVER_ERROR", "The server could not do that. Try again.");
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, body, details } = asRefused(error, request);
  if (details.retryAfterSeconds) reply.header("retry-after", details.retryAfterSeconds);
  reply.code(status).send(body);
}

export function notFound(): never {
  throw new Refused(404, "NOT_FOUND", "There is nothing at this address.");
}
