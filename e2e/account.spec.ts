import { readFileSync } from "node:fs";
import { newAddress, PASSWORD } from "../server/tests/support/sign-in";
import { button, expect, fillIn, labelled, review, shown, signIn, test } from "./support/test";

const VESSEL = { name: "Kestrel", ladenKts: 14, ballastKts: 15 };

test("an invited member signs up without JavaScript, then in, and lands where they were going", async ({
  browser,
  site,
}) => {
  const email = newAddress();
  const plain = await browser.newPage({ javaScriptEnabled: false });
  await plain.goto((await site.admin("invite")).stdout.trim());
  await plain.getByLabel("E-mail").fill(email);
  await plain.getByLabel("Password").fill(PASSWORD);
  await plain.keyboard.press("Enter");
  await expect(plain.getByRole("heading")).toHaveText("Your account is ready");
  await plain.close();

  const context = await browser.newContext();
  const page = await context.newPage();
  await page.goto(`${site.url}/fleet`);
  await button(page, "Sign in").waitFor();
  await review(page, "sign-in");
  await button(page, "Sign in").click();
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password").fill("not the password");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toContainText("password is wrong");
  await review(page, "sign-in-page");
  await page.getByLabel("Password").fill(PASSWORD);
  await page.keyboard.press("Enter");

  await button(page, "Continue").click();
  await expect(shown(page, /^Choose your role/)).toBeVisible();
  await review(page, "first-profile");
  await fillIn(page, { Name: "Chartering desk" });
  await labelled(page, "Role").selectOption("broker");
  await button(page, "Continue").click();
  await expect(page).toHaveURL(`${site.url}/fleet`);
  await context.close();
});

test("a slow server gives a spinner, then Retry at 15 s", async ({ browser, site }) => {
  const page = await browser.newPage({ serviceWorkers: "block" });
  await page.route("**/api/config", () => {}, { times: 1 });
  await page.goto(site.url);
  await button(page, "Sign in").click();
  await expect(button(page, "Sign in")).toHaveAttribute("aria-busy", "true");
  await button(page, "Retry").click({ timeout: 45_000 });
  await expect(page.getByLabel("E-mail")).toBeVisible();
  await page.close();
});

test("a new password signs the other device out, which continues offline and signs in again", async ({
  device,
  newDevice,
}) => {
  await (await device.api()).put("/api/vessels/kestrel", VESSEL);
  const other = await newDevice({ email: device.email });
  await other.page.goto("/fleet");
  await expect(shown(other.page, "Kestrel")).toBeVisible();

  const { page } = device;
  const change = async (from: string, to: string) => {
    await labelled(page, "Current password").fill(from);
    await labelled(page, "New password").fill(to);
    await button(page, "Save").click();
  };
  await page.goto("/settings/password");
  await change("not the password", PASSWORD);
  await expect(shown(page, /^This is not your password/)).toBeVisible();
  await review(page, "change-password");
  await change(PASSWORD, PASSWORD);
  await expect(shown(page, "Password changed")).toBeVisible();

  await expect(shown(other.page, "This device was signed out")).toBeVisible();
  await review(other.page, "refused");
  await button(other.page, "Continue offline").click();
  await button(other.page, /^Fleet/).click();
  await expect(shown(other.page, "Kestrel")).toBeVisible();
  await button(other.page, "Sign in to sync").click();
  await signIn(other.page, device.email);
  await (await device.api()).put("/api/vessels/osprey", { ...VESSEL, name: "Osprey" });
  await expect(
    button(other.page, /Sea and ECA miles/).or(shown(other.page, "Kestrel")),
  ).toBeVisible();
  await other.page.goto("/fleet");
  await expect(shown(other.page, "Osprey")).toBeVisible();
});

test("the profile is edited, the data exported, and the account deleted from every device", async ({
  device,
  newDevice,
}) => {
  await (await device.api()).put("/api/vessels/kestrel", VESSEL);
  const other = await newDevice({ email: device.email });
  const { page } = device;

  await page.goto("/settings/profile");
  await fillIn(page, { Company: "Harbour Lines" });
  await review(page, "profile");
  await button(page, "Save").click();
  await expect(page).toHaveURL(/\/settings$/);

  await page.goto("/settings/export");
  const download = page.waitForEvent("download");
  await button(page, "Export as JSON").click();
  expect(JSON.parse(readFileSync(await (await download).path(), "utf8"))).toMatchObject({
    profile: { company: "Harbour Lines" },
    vessels: [VESSEL],
  });
  await review(page, "export");

  await page.goto("/settings/delete");
  await labelled(page, "Password").fill(PASSWORD);
  await review(page, "delete-account");
  await button(page, "Delete my account").click();
  await button(page, "Delete").click();
  for (const each of [page, other.page]) {
    await expect(shown(each, "Your account was deleted")).toBeVisible();
  }
  await page.goto("/privacy");
  await expect(shown(page, "personal information collected")).toBeVisible();
  await review(page, "privacy");
});
