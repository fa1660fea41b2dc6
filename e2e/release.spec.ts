import { appendFileSync, cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { button, expect, fillIn, labelled, shown, test } from "./support/test";

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright needs the pattern
  async siteSettings({}, use) {
    const WEB_DIR = mkdtempSync(join(tmpdir(), "maritime-web-"));
    cpSync("client/dist", WEB_DIR, { recursive: true, filter: (file) => !/sw\.js\./.test(file) });
    await use({ WEB_DIR });
    rmSync(WEB_DIR, { recursive: true });
  },
});

test("a new release waits to be asked for, and the open form survives it", async ({
  device: { page },
  siteSettings,
}) => {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => true));
  await page.goto("/fleet/new");
  await fillIn(page, { Name: "Half typed", "Laden speed": 13.5 });

  // A browser takes any change in the service worker's bytes for a new release.
  appendFileSync(join(siteSettings.WEB_DIR, "sw.js"), "\n// the next release");
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect(shown(page, "A new version is ready.")).toBeVisible();
  await expect(labelled(page, "Name")).toHaveValue("Half typed");

  await Promise.all([page.waitForEvent("load"), button(page, "Update now").click()]);
  await expect(labelled(page, "Laden speed")).toHaveValue("13.5");
  await expect(shown(page, "A new version is ready.")).toBeHidden();
});
