import { once } from "node:events";
import { COLLECTIONS } from "@maritime/domain/records/collections";
import { afterEach, expect, test } from "vitest";
import { setSuspended } from "../../src/accounts/standing";
import { tidyUp } from "../../src/chores";
import { describeOnBothDatabases } from "../support/databases";
import {
  CONTACT,
  everyRow,
  exportOf,
  populate,
  PRIVATE_MARK,
  SHARED_ID,
} from "../support/populate";
import {
  newAddress,
  openSignInPage,
  PASSWORD,
  postForm,
  refresh,
  signInDevice,
} from "../support/sign-in";

const DAY_MS = 86_400_000;
const NEW_PASSWORD = "another long password";

let aheadMs = 0;
const clock = () => Date.now() + aheadMs;
afterEach(() => void (aheadMs = 0));

describeOnBothDatabases(
  "accounts",
  (server) => {
    test("a new password signs out the other devices at once, and not this one", async () => {
      const device = await signInDevice(server.url);
      const { email } = device;
      const other = await signInDevice(server.url, { email, mode: "in" });
      const closed = once((await other.connect()) as any, "disconnect");

      const change = (currentPassword: string) =>
        device.put("/api/account/password", { currentPassword, newPassword: NEW_PASSWORD });
      expect((await change("not mine")).body).toMatchObject({ field: "currentPassword" });
      expect((await other.get("/api/account")).status).toBe(200);
      expect((await change(PASSWORD)).status).toBe(200);

      expect((await other.get("/api/account")).body.code).toBe("SIGNED_OUT");
      expect((await refresh(server.url, other.refreshToken)).status).toBe(400);
      await closed;
      expect((await device.get("/api/account")).status).toBe(200);
      expect((await refresh(server.url, device.refreshToken)).status).toBe(200);
      await expect(signInDevice(server.url, { email, mode: "in" })).rejects.toThrow("401");
      await signInDevice(server.url, { email, mode: "in", password: NEW_PASSWORD });
    });

    test("a reset link works once, within a day, and signs every device out", async () => {
      const device = await signInDevice(server.url);
      const link = (await server.admin("reset-password", device.email)).stdout.trim();
      const reset = async (password: string) => (await postForm(link, { password })).status;

      aheadMs = DAY_MS + 60_000;
      expect(await reset(NEW_PASSWORD)).toBe(403);
      aheadMs = 0;
      expect(await reset("short")).toBe(422);
      expect(await reset(NEW_PASSWORD)).toBe(200);
      expect(await reset("a third long password")).toBe(403);
      expect((await device.get("/api/account")).status).toBe(401);
      await signInDevice(server.url, { email: device.email, mode: "in", password: NEW_PASSWORD });
    });

    test("a suspended member can neither call nor sign in, until let back", async () => {
      const device = await signInDevice(server.url);
      const { id, email } = (await device.get("/api/account")).body;
      await setSuspended(server.db, id, true);
      expect((await device.get("/api/account")).body.code).toBe("ACCOUNT_SUSPENDED");
      await expect(signInDevice(server.url, { email, mode: "in" })).rejects.toThrow("403");
      await setSuspended(server.db, id, false);
      expect((await device.get("/api/account")).status).toBe(200);
    });

    test("a device 90 days away has an expired token, and is still signed in", async () => {
      const device = await signInDevice(server.url);
      aheadMs = 90 * DAY_MS;
      await tidyUp(server.context);
      expect((await device.get("/api/account")).body.code).toBe("TOKEN_EXPIRED");
      expect((await refresh(server.url, device.refreshToken)).status).toBe(200);
    });

    test("an export holds all of a member's data, and a deletion leaves none of it", async () => {
      const { author, supplier } = await populate(server.url);
      const exported = await exportOf(author);
      expect(exported).toMatchObject({
        account: { email: author.email },
        profile: { displayName: "The author" },
        requests: [{ contactValue: CONTACT }],
        messages: [{ id: "offer" }, { id: "reply" }],
      });
      for (const collection of Object.keys(COLLECTIONS)) {
        expect(exported[collection]).toMatchObject([{ fieldOfALaterBuild: PRIVATE_MARK }]);
      }
      expect((await exportOf(supplier)).vessels).toEqual([]);

      const remove = (password: string) => author.call("DELETE", "/api/account", { password });
      expect((await remove("not mine")).status).toBe(422);
      expect((await remove(PASSWORD)).status).toBe(200);

      const stored = JSON.stringify(await everyRow(server.db));
      for (const trace of [
        author.email,
        CONTACT,
        "The author",
        "Firm of the author",
        "fieldOfALaterBuild",
      ]) {
        expect(stored).not.toContain(trace);
      }
      const thread = await supplier.get(`/api/requests/${SHARED_ID}/messages`);
      expect(thread.body).toHaveLength(2);
      expect(JSON.stringify((await supplier.get("/api/board")).body)).toContain("Deleted member");

      // Another device comes back with an old token and its own copy.
      aheadMs = 21 * DAY_MS;
      const upload = await author.put(`/api/vessels/${SHARED_ID}`, exported.vessels[0]);
      expect(upload).toMatchObject({ status: 410, body: { code: "ACCOUNT_DELETED" } });
      await expect(author.connect()).rejects.toMatchObject({ data: { code: "ACCOUNT_DELETED" } });
      aheadMs = 0;
      const again = await signInDevice(server.url, { email: author.email });
      expect((await again.get("/api/vessels")).body).toEqual([]);
    });

    test("the web page deletes an account, and a write caught in flight goes too", async () => {
      const device = await signInDevice(server.url);
      const { id, email } = (await device.get("/api/account")).body;
      const page = `${server.url}/delete-account`;
      expect((await postForm(page, { email, password: "not mine" })).status).toBe(401);
      expect((await postForm(page, { email, password: PASSWORD })).status).toBe(200);
      expect((await device.get("/api/account")).status).toBe(410);

      const late = {
        id,
        displayName: "Late write",
        company: null,
        roleTag: "agent",
        createdAt: "",
      } as const;
      await server.db.insertInto("profiles").values(late).execute();
      aheadMs = 60_000;
      await tidyUp(server.context);
      expect(JSON.stringify(await everyRow(server.db))).not.toContain("Late write");
    });
  },
  { clock },
);

describeOnBothDatabases(
  "sign-up by invitation",
  (server) => {
    const signUp = async (page: string, fields: Record<string, string> = {}) => {
      const answer = await postForm(page, {
        email: newAddress(),
        password: PASSWORD,
        mode: "up",
        ...fields,
      });
      return { status: answer.status, page: await answer.text() };
    };
    const invite = async (...words: string[]) =>
      (await server.admin("invite", ...words)).stdout.trim();

    test("needs one, and offers a field to paste it in", async () => {
      const { page } = await openSignInPage(server.url);
      expect(await signUp(page)).toMatchObject({
        status: 403,
        page: expect.stringContaining('name="invitation"'),
      });
      expect((await signUp(page, { invitation: "made-up" })).status).toBe(403);
      expect((await signUp(page, { invitation: await invite() })).status).toBe(303);
    });

    test("a link makes one account, however many try it at once", async () => {
      const link = await invite();
      const answers = await Promise.all([signUp(link), signUp(link), signUp(link)]);
      expect(answers.map(({ status }) => status).sort()).toEqual([200, 403, 403]);
    });

    test("a link for one address is not spent by another", async () => {
      const email = newAddress();
      const link = await invite(email.toUpperCase());
      expect((await signUp(link)).page).toContain("another e-mail address");
      expect((await signUp(link, { email })).page).toContain("Your account is ready");
      await signInDevice(server.url, { email, mode: "in" });
    });
  },
  { environment: { SIGN_UP: "invitation" } },
);
