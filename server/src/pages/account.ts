import {
  currentPassword,
  emailAddress,
  MIN_PASSWORD_LENGTH,
  newPassword,
} from "@maritime/domain/accounts/account";
import type { FastifyInstance, FastifyReply } from "fastify";
import * as z from "zod";
import { deleteAccount } from "../accounts/erase";
import { spendLink } from "../accounts/links";
import type { Context } from "../context";
import { Refused, validate } from "../http/refused";
import { checkPassword, hashPassword, replacePassword, wrongPassword } from "../sign-in/passwords";
import { html } from "./html";
import { fields, OPEN_THE_APP, refusalFor, sendPage, typed } from "./layout";

function sendResetForm(reply: FastifyReply, refusal?: Refused): FastifyReply {
  const password = {
    name: "password",
    label: "New password",
    type: "password",
    autocomplete: "new-password",
    hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  } as const;
  return sendPage(
    reply,
    "Choose a new password",
    html`<p>Every device will be signed out. Work that a device has not sent yet stays on it.</p>
      <form method="post">${fields([password], refusal)}<button>Set password</button></form>`,
  );
}

export function serveReset(http: FastifyInstance, { db, clock }: Context): void {
  http.get("/reset-password", (_request, reply) => sendResetForm(reply));

  http.post("/reset-password", async ({ body, query }, reply) => {
    try {
      const { password } = validate(z.object({ password: newPassword }), body ?? {});
      const hash = await hashPassword(password);
      await db.transaction().execute(async (transaction) => {
        const link = await spendLink(transaction, clock(), "reset", typed(query, "token"));
        if (!link?.subject) {
          throw new Refused(403, "BAD_LINK", "This link is used or too old. Ask for a new one.");
        }
        await replacePassword(transaction, link.subject, hash);
      });
      return sendPage(
        reply,
        "Password changed",
        html`<p>Sign in with it on each device.</p>
          ${OPEN_THE_APP}`,
      );
    } catch (error) {
      return sendResetForm(reply, refusalFor(reply, error));
    }
  });
}

function sendDeletionForm(reply: FastifyReply, refusal?: Refused): FastifyReply {
  const email = typed(reply.request.body, "email");
  const list = fields(
    [
      { name: "email", label: "E-mail", type: "email", autocomplete: "username", value: email },
      { name: "password", label: "Password", type: "password", autocomplete: "current-password" },
    ],
    refusal,
  );
  return sendPage(
    reply,
    "Delete your account",
    html`<p>
        Your private records, profile and contact details are erased, here and on each device when
        it next connects. People you wrote to keep the thread, under the name “Deleted member”.
      </p>
      <p>This cannot be undone. To keep a copy, first use Export my data in the app's settings.</p>
      <form method="post">${list}<button class="danger">Delete my account</button></form>`,
  );
}

const deletionSchema = z.object({ email: emailAddress, password: currentPassword });

/** Needs no app, as the stores require, and works for a suspended member too. */
export function serveDeletion(http: FastifyInstance, context: Context): void {
  http.get("/delete-account", (_request, reply) => sendDeletionForm(reply));

  http.post("/delete-account", async ({ body }, reply) => {
    try {
      const { email, password } = validate(deletionSchema, body ?? {});
      const memberId = await checkPassword(context, email, password);
      if (!memberId) throw wrongPassword();
      await deleteAccount(context, memberId);
      return sendPage(reply, "Account deleted", html`<p>The account of ${email} is erased.</p>`);
    } catch (error) {
      return sendDeletionForm(reply, refusalFor(reply, error));
    }
  });
}
