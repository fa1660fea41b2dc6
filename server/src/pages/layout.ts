import type { FastifyReply } from "fastify";
import { Refused } from "../http/refused";
import type { Settings } from "../settings";
import { html, type Markup } from "./html";
import { STYLE } from "./style";

export function sendPage(reply: FastifyReply, title: string, content: Markup): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Maritime Toolkit</title>
        <link rel="icon" href="/icon.png" />
        ${STYLE}
      </head>
      <body>
        <main>
          <div class="brand"><img src="/icon.png" alt="" /> Maritime Toolkit</div>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type("text/html; charset=utf-8").header("cache-control", "no-store").send(page.text);
}

interface Field {
  name: string;
  label: string;
  type: "email" | "password" | "text";
  autocomplete: string;
  value?: string;
  hint?: string;
  isOptional?: boolean;
}

/** A form's fields, with the refusal beside the one at fault, or above them all. */
export function fields(list: Field[], refusal?: Refused): Markup {
  const faulty = list.find(({ name }) => name === refusal?.details.field);
  const fault = html`<p class="fault" id="fault" role="alert">${refusal?.message}</p>`;
  const inputs = list.map(
    (field) =>
      html`<label for="${field.name}">${field.label}</label>
        <input
          id="${field.name}"
          name="${field.name}"
          type="${field.type}"
          autocomplete="${field.autocomplete}"
          autocapitalize="none"
          value="${field.value}"
          ${!field.isOptional && html`required`}
          ${field === faulty && html`aria-invalid="true" aria-describedby="fault" autofocus`}
        />
        ${field === faulty ? fault : field.hint && html`<p class="note">${field.hint}</p>`}`,
  );
  return html`${refusal && !faulty && fault}${inputs}`;
}

/** What was typed into a field, to put back when the form is refused. */
export function typed(source: unknown, name: string): string {
  const value = (source as Record<string, unknown> | null | undefined)?.[name];
  return typeof value === "string" ? value : "";
}

/** Sets the status of a refusal that a form will show. Any other error goes on its way. */
export function refusalFor(reply: FastifyReply, error: unknown): Refused {
  if (!(error instanceof Refused)) throw error;
  const { retryAfterSeconds } = error.details;
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  reply.code(error.status);
  return error;
}

export function operatorContact({ SUPPORT_EMAIL }: Settings): Markup {
  return SUPPORT_EMAIL
    ? html`<a href="mailto:${SUPPORT_EMAIL}">${SUPPORT_EMAIL}</a>`
    : html`whoever runs this server`;
}

export const OPEN_THE_APP = html`<a class="button" href="/">Open the web app</a>`;
