import { AUTHORIZE_PATH, REVOKE_PATH, TOKEN_PATH } from "@maritime/domain/accounts/oauth";
import type { FastifyInstance, FastifyReply } from "fastify";
import { sql } from "kysely";
import * as z from "zod";
import { announceStandingChange } from "../accounts/standing";
import type { Context } from "../context";
import { isSqlite } from "../database/sqlite";
import type { Database } from "../database/tables";
import { Refused, validate } from "../http/refused";
import { hashToken } from "./keys";
import type { SignInService } from "./service";

const parameters = z.record(
  z.string(),
  z.string("Send each parameter once, as text.").regex(/^[^\0]*$/, "This cannot be stored."),
  "Send the parameters as a form.",
);

function parametersOf(input: unknown): URLSearchParams {
  return new URLSearchParams(validate(parameters, input));
}

/** Where better-auth sends the browser next. It answers with JSON when it thinks a script asked. */
export async function destinationOf(answer: Response): Promise<string> {
  const url = answer.headers.get("location") ?? ((await answer.json()) as { url?: string }).url;
  if (!url) throw new Refused(400, "BAD_SIGN_IN", "This sign-in request is not valid.");
  return url;
}

async function relay(reply: FastifyReply, answer: Response): Promise<FastifyReply> {
  reply.code(answer.status).header("cache-control", "no-store");
  return reply.type("application/json").send(await answer.text());
}

function signInOf(db: Database, refreshToken: string) {
  return db
    .selectFrom("oauthRefreshToken")
    .select("sessionId")
    .where("token", "=", hashToken(refreshToken));
}

/** The few endpoints of better-auth that are reachable. Passwords go through the pages alone. */
export function serveOAuth(
  http: FastifyInstance,
  { db, settings }: Context,
  signIn: SignInService,
): void {
  const ask = async (path: string, init?: RequestInit) =>
    (await signIn.provider()).handle(new Request(settings.PUBLIC_URL + path, init));

  http.get(AUTHORIZE_PATH, async ({ query }, reply) =>
    reply.redirect(await destinationOf(await ask(`${AUTHORIZE_PATH}?${parametersOf(query)}`))),
  );

  http.get("/auth/jwks", async (_request, reply) => relay(reply, await ask("/auth/jwks")));

  // One transaction, so that a crash or a second try in mid-rotation cannot strand a device.
  http.post(TOKEN_PATH, async (request, reply) => {
    const body = parametersOf(request.body);
    const refreshToken = body.get("refresh_token");
    const provider = await signIn.provider();
    const answer = await db.transaction().execute(async (transaction) => {
      if (refreshToken && !isSqlite(db)) {
        await sql`select pg_advisory_xact_lock(hashtext(${hashToken(refreshToken)}))`.execute(
          transaction,
        );
      }
      const answer = await provider.within(transaction, () =>
        ask(TOKEN_PATH, { method: "POST", body }),
      );
      if (answer.status >= 500) throw new Error("The token could not be issued.");
      if (answer.ok && refreshToken) {
        // Using a token shows that it arrived, so those before it need never be repeated.
        await transaction
          .deleteFrom("oauthRefreshToken")
          .where("sessionId", "in", signInOf(transaction, refreshToken))
          .where("revoked", "is not", null)
          .where("token", "!=", hashToken(refreshToken))
          .execute();
      }
      return answer;
    });
    return relay(reply, answer);
  });

  // Ends the device's whole sign-in, so that its access token and its sockets stop as well.
  http.post(REVOKE_PATH, async ({ body }) => {
    const { numDeletedRows } = await db
      .deleteFrom("signIns")
      .where("id", "in", signInOf(db, parametersOf(body).get("token") ?? ""))
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0) await announceStandingChange(db);
    return {};
  });
}
