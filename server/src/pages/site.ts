import formBody from "@fastify/formbody";
import helmet from "@fastify/helmet";
import type { FastifyError, FastifyInstance } from "fastify";
import type { Context } from "../context";
import { asRefused } from "../http/errors";
import { pageHeaders } from "../http/headers";
import { HOUR_MS, spendAllowance } from "../http/rate-limit";
import { serveWebApp } from "../http/web-app";
import { serveOAuth } from "../sign-in/oauth-routes";
import type { SignInService } from "../sign-in/service";
import { serveDeletion, serveReset } from "./account";
import { html } from "./html";
import { refusalFor, sendPage } from "./layout";
import { serveNotices } from "./notices";
import { serveSignIn } from "./sign-in";

/** Everything outside /api: the OAuth endpoints, the server's own pages and the web app. */
export async function serveSite(
  site: FastifyInstance,
  context: Context,
  signIn: SignInService,
): Promise<void> {
  const { db, settings, clock } = context;
  await site.register(helmet, pageHeaders(settings));
  await site.register(formBody);
  serveOAuth(site, context, signIn);

  await site.register(async (pages) => {
    pages.setErrorHandler((error: FastifyError, request, reply) => {
      const { message } = refusalFor(reply, asRefused(error, request));
      return sendPage(reply, "That did not work", html`<p role="alert">${message}</p>`);
    });
    // Each form costs a password hash. The limit is generous: a ship or an office is one address.
    pages.addHook("preHandler", async ({ method, ip }) => {
      if (method !== "POST") return;
      await spendAllowance(db, clock(), {
        key: `address:${signIn.disguise(ip)}`,
        limit: settings.SIGN_INS_PER_HOUR,
        windowMs: HOUR_MS,
        message: `This network has passed its limit of ${settings.SIGN_INS_PER_HOUR} sign-ins an hour.`,
      });
    });
    serveSignIn(pages, context, signIn);
    serveReset(pages, context);
    serveDeletion(pages, context);
    serveNotices(pages, settings);
  });

  await serveWebApp(site, settings.WEB_DIR);
}
