import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type * as z from "zod";
import type { Authenticate } from "../accounts/authenticate";
import { type Caller, turnAway } from "../accounts/standing";
import type { Context, Feature } from "../context";
import { notFound } from "./errors";
import { validate } from "./refused";

declare module "fastify" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges the caller's fields in
  interface FastifyRequest extends Caller {}
  interface FastifySchema {
    summary?: string;
    /** Marks, in the OpenAPI document, a route that needs no token. */
    isPublic?: boolean;
    /** Marks a route that reads `If-Match`. */
    takesVersion?: boolean;
    /** Describes the body of a success. It checks nothing. */
    answer?: z.ZodType;
  }
}

interface ZodTypes extends FastifyTypeProvider {
  validator: this["schema"] extends z.ZodType ? z.output<this["schema"]> : unknown;
  serializer: unknown;
}

/**
 * Fastify, where a route's `schema.params`, `querystring` and `body` are zod schemas.
 * They validate and type the call, and the OpenAPI document is made from them.
 */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypes
>;

export async function serveApi(
  api: Api,
  context: Context,
  features: Feature[],
  authenticate: Authenticate,
): Promise<void> {
  api.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => ({
    value: validate(schema, input),
  }));

  // Many clients name JSON as the type of every call, a DELETE with no body included.
  const parseJson = api.getDefaultJsonParser("error", "error");
  api.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body === "" ? done(null, undefined) : parseJson(request, body, done)),
  );

  api.decorateRequest("memberId", "");
  api.decorateRequest("signInId", "");
  api.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    if (!request.headers.authorization) throw turnAway("UNAUTHENTICATED");
  });
  // Once the body is in: over a slow link, an account can be deleted while it is still arriving.
  api.addHook("preValidation", async (request) => {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const { memberId, signInId } = await authenticate(token);
    request.memberId = memberId;
    request.signInId = signInId;
  });
  api.setNotFoundHandler(notFound);
  // Or the web app's own wildcard would answer.
  api.get("/*", notFound);

  for (const feature of features) await feature.routes?.(api, context);
}
