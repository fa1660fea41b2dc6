import {
  currentPassword,
  emailAddress,
  MIN_PASSWORD_LENGTH,
  newPassword,
} from "@maritime/domain/accounts/account";
import { AUTHORIZE_PATH } from "@maritime/domain/accounts/oauth";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import * as z from "zod";
import { signUp } from "../accounts/sign-up";
import { turnAway } from "../accounts/standing";
import type { Context } from "../context";
import { type Refused, validate } from "../http/refused";
import { destinationOf } from "../sign-in/oauth-routes";
import { checkPassword, slowGuessing, wrongPassword } from "../sign-in/passwords";
import type { SignInService } from "../sign-in/service";
import { html } from "./html";
import { fields, OPEN_THE_APP, operatorContact, refusalFor, sendPage, typed } from "./layout";

const formSchema = z.discriminatedUnion(
  "mode",
  [
    z.object({ mode: z.literal("in"), email: emailAddress, password: currentPassword }),
    z.object({ mode: z.literal("up"), email: emailAddress, password: newPassword }),
  ],
  "Choose Sign in or Create account.",
);

/** What is passed back to the authorize call. `prompt` is not: the password has now been asked. */
const REQUEST_PARAMETERS = [
  "response_type",
  "client_id",
  "redirect_uri",
  "scope",
  "state",
  "nonce",
  "resource",
  "code_challenge",
  "code_challenge_method",
];

const invitationIn = ({ body, query }: FastifyRequest) =>
  typed(body, "invitation") || typed(query, "invitation");

function sendForm({ settings }: Context, reply: FastifyReply, refusal?: Refused): FastifyReply {
  const { body, query } = reply.request;
  const isInvited = typed(query, "invitation") !== "";
  const isNew = isInvited || (typed(body, "mode") === "up" && refusal?.code !== "ADDRESS_TAKEN");
  const asksInvitation = isNew && settings.SIGN_UP === "invitation" && (!isInvited || refusal);
  const buttons = [
    html`<button name="mode" value="in">Sign in</button>`,
    html`<button name="mode" value="up">Create account</button>`,
  ];
  const list = fields(
    [
      {
        name: "email",
        label: "E-mail",
        type: "email",
        autocomplete: "username",
        value: typed(body, "email"),
      },
      {
        name: "password",
        label: "Password",
        type: "password",
        autocomplete: isNew ? "new-password" : "current-password",
        hint: `For a new account, choose at least ${MIN_PASSWORD_LENGTH} characters.`,
      },
      ...(asksInvitation
        ? [
            {
              name: "invitation",
              label: "Invitation link",
              type: "text" as const,
              autocomplete: "off",
              value: invitationIn(reply.request),
              isOptional: true,
            },
          ]
        : []),
    ],
    refusal,
  );
  return sendPage(
    reply,
    isNew ? "Create your account" : "Sign in",
    html`<form method="post">${list}${isNew ? buttons.reverse() : buttons}</form>
      <p class="note">
        By creating an account you accept the <a href="/terms">terms</a> and the
        <a href="/privacy">privacy notice</a>.
      </p>
      <p class="note">Forgot your password? Ask ${operatorContact(settings)} for a reset link.</p>`,
  );
}

/** The page sets no cookie, so a shared computer remembers nobody and every sign-in asks again. */
export function serveSignIn(http: FastifyInstance, context: Context, signIn: SignInService): void {
  const { db, settings } = context;

  async function authorize(email: string, password: string, query: unknown): Promise<string> {
    const asked = REQUEST_PARAMETERS.map((name): [string, string] => [
      name,
      typed(query, name),
    ]).filter(([, value]) => value);
    const provider = await signIn.provider();
    const opened = await slowGuessing(context, email, () => provider.signIn(email, password));
    if (!opened) throw wrongPassword();
    const { standing } = await db
      .selectFrom("members")
      .select("standing")
      .where("id", "=", opened.memberId)
      .executeTakeFirstOrThrow();
    if (standing === "suspended") throw turnAway("ACCOUNT_SUSPENDED");

    const url = `${settings.PUBLIC_URL}${AUTHORIZE_PATH}?${new URLSearchParams(asked)}`;
    return destinationOf(
      await provider.handle(new Request(url, { headers: { cookie: opened.cookie } })),
    );
  }

  http.get("/sign-in", (request, reply) => {
    if (!typed(request.query, "error")) return sendForm(context, reply);
    // The reason is in the address, for a developer. Anyone can write it, so it is not shown.
    const advice = html`<p>
      The request did not come from the app, or the app was opened at another address than
      <a href="${settings.PUBLIC_URL}">${settings.PUBLIC_URL}</a>.
    </p>`;
    return sendPage(reply.code(400), "Sign-in cannot start", advice);
  });

  http.post("/sign-in", async (request, reply) => {
    try {
      const { mode, email, password } = validate(formSchema, request.body ?? {});
      if (mode === "up")
        await signUp(context, { email, password, invitation: invitationIn(request) });
      if (typed(request.query, "client_id")) {
        return reply.redirect(await authorize(email, password, request.query), 303);
      }
      // An invitation's link is opened in a browser, with no app waiting for the answer.
      if (mode === "in" && !(await checkPassword(context, email, password))) throw wrongPassword();
      const next = html`<p>Sign in as ${email}, here or in the phone app.</p>
        <p>If the phone app asks for a server, it is ${settings.PUBLIC_URL}</p>
        ${OPEN_THE_APP}`;
      return sendPage(reply, "Your account is ready", next);
    } catch (error) {
      return sendForm(context, reply, refusalFor(reply, error));
    }
  });
}
