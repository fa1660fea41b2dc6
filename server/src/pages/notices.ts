import type { FastifyInstance } from "fastify";
import type { Settings } from "../settings";
import { html, type Markup } from "./html";
import { operatorContact, sendPage } from "./layout";

const privacy = (contact: Markup) =>
  html`<article>
    <p>
      Your data is kept on your devices and on this server, and travels between them encrypted. It
      is not sold or used for advertising. For any question about it, ask ${contact}.
    </p>
    <h2>The personal information collected, and why</h2>
    <ul>
      <li>
        <b>E-mail address and a hash of your password,</b> to sign you in. No member sees them.
      </li>
      <li><b>Name, company and role,</b> shown to members beside your requests and messages.</li>
      <li>
        <b>Your records:</b> vessels, estimates, laytime, bunker plans, stowage checks, voyages,
        liked ports, and agents with their contact details, so that your devices stay in step. No
        other member sees them.
      </li>
      <li>
        <b>Requests,</b> with any contact or vessel details that you publish in them, shown to
        members. <b>Messages and quotes</b> go only to the other person in the thread.
      </li>
      <li><b>Reports and blocks,</b> so that abuse can be dealt with.</li>
      <li>
        <b>A hash of your network address,</b> for about an hour after a sign-in, to slow down
        password guessing. The server's log holds your member id and the kind of each call, and no
        content.
      </li>
    </ul>
    <p>The server's operator can read its database, and keeps its backups.</p>
    <h2>Other companies</h2>
    <ul>
      <li>
        If crash reports are set up, Sentry receives the fault, the kind of device and your member
        id, and no record content. You can turn them off in the app's settings.
      </li>
      <li>On a phone, the map's provider learns which area you view, in order to draw it.</li>
    </ul>
    <p>
      Your position is read only when you ask for it as one end of a distance. It reaches the server
      only as part of an estimate or plan that you save.
    </p>
    <h2>Your choices</h2>
    <p>
      In the app's settings you can change your profile, export your data, and delete your account.
      You can also <a href="/delete-account">delete it here</a>. Deletion erases your records,
      profile and contact details at once. People you wrote to keep the thread, under the name
      “Deleted member”. Backups made earlier hold your data until the operator discards them.
    </p>
  </article>`;

const terms = (contact: Markup) =>
  html`<article>
    <h2>Check the figures</h2>
    <p>
      Results follow from what you enter and from public data that can be wrong or out of date.
      Check them against the charter party and the ship's own documents before you rely on them.
      Distances, positions, drafts and weather are not for navigation.
    </p>
    <h2>The requests board</h2>
    <p>
      Post only real requests and real offers. Abuse, harassment, spam, and unlawful or
      objectionable content are not tolerated. You can report any post and block any member. The
      operator may remove content and suspend accounts.
    </p>
    <p>A deal is between the members who make it. Names and companies are not verified.</p>
    <h2>Your account</h2>
    <p>
      Keep your password to yourself. Your records remain yours: you can export them or delete your
      account at any time, as the <a href="/privacy">privacy notice</a> describes.
    </p>
    <p>The service comes as it is, without warranty. For help or a complaint, ask ${contact}.</p>
  </article>`;

export function serveNotices(http: FastifyInstance, settings: Settings): void {
  const contact = operatorContact(settings);
  http.get("/privacy", (_request, reply) => sendPage(reply, "Privacy", privacy(contact)));
  http.get("/terms", (_request, reply) => sendPage(reply, "Terms of use", terms(contact)));
}
