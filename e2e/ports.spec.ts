import type { Page } from "@playwright/test";
import { fileURLToPath } from "node:url";
import { startWeatherSource } from "../server/tests/ports/weather-source";
import type { Site } from "./support/site";
import { test as base, button, expect, labelled, review, shown } from "./support/test";

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  async siteSettings({}, use) {
    const source = await startWeatherSource();
    await use({ WEATHER_URL: source.url });
    source.close();
  },
});

async function importTestData(site: Site) {
  for (const name of ["index.csv", "operator.csv"]) {
    const path = fileURLToPath(new URL(`../server/tests/ports/fixtures/${name}`, import.meta.url));
    expect((await site.admin("import-ports", path)).code).toBe(0);
  }
}

const search = (page: Page, text: string) =>
  page.getByRole("searchbox", { name: "Search ports" }).fill(text);

async function like(page: Page, ...names: string[]) {
  for (const name of names) {
    await search(page, name);
    await button(page, `Like ${name}`).click();
    await expect(button(page, `Unlike ${name}`)).toBeVisible();
  }
}

const likedRows = (page: Page) => button(page, /^(Santos|Rotterdam|Durban) /);

test("Acceptance 11: a liked port appears in Liked ports and on Home, until it is unliked", async ({
  device: { page },
}) => {
  await button(page, /^Ports/).click();
  await like(page, "Santos");
  await button(page, "Liked ports").click();
  await expect(likedRows(page)).toHaveText([/Santos/]);
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Liked ports" })).toBeVisible();
  await review(page, "home-liked");

  await likedRows(page).click();
  await button(page, "Unlike Santos").click();
  await expect(button(page, "Like Santos")).toBeVisible();
  await page.goBack();
  await expect(button(page, /^Ports/)).toBeVisible();
  await expect(likedRows(page)).toHaveCount(0);
  await page.goto("/ports/liked");
  await expect(shown(page, "Like a port from the Ports list")).toBeVisible();
});

test("liked ports move and go by gesture or by button, and another device follows", async ({
  device,
  newDevice,
}) => {
  const { page } = device;
  await button(page, /^Ports/).click();
  await like(page, "Santos", "Rotterdam", "Durban");
  await button(page, "Liked ports").click();
  await expect(likedRows(page)).toHaveText([/Santos/, /Rotterdam/, /Durban/]);

  const first = (await likedRows(page).first().boundingBox())!;
  const y = first.y + first.height / 2;
  await page.mouse.move(200, y);
  await page.mouse.down();
  await page.waitForTimeout(1500);
  await page.mouse.move(200, y + first.height * 2.2, { steps: 20 });
  await page.waitForTimeout(500);
  await page.mouse.up();
  await expect(likedRows(page)).toHaveText([/Rotterdam/, /Durban/, /Santos/]);

  await page.mouse.move(330, y);
  await page.mouse.down();
  await page.mouse.move(60, y, { steps: 6 });
  await page.mouse.up();
  await expect(likedRows(page)).toHaveText([/Durban/, /Santos/]);
  await expect(page).toHaveURL(/liked$/);

  await button(page, "Edit").click();
  await button(page, "Move Santos up").click();
  await review(page, "ports-liked");
  const other = await newDevice({ email: device.email });
  await expect(likedRows(other.page)).toHaveText([/Santos/, /Durban/]);
  await button(page, "Remove Santos").click();
  await expect(likedRows(other.page)).toHaveText([/Durban/]);
});

test("Acceptance 12: three ports are compared in aligned columns", async ({
  site,
  device: { page },
}) => {
  await importTestData(site);
  await button(page, /^Ports/).click();
  for (const name of ["Rotterdam", "Santos", "Hamburg"]) {
    await search(page, name);
    await page.getByRole("checkbox", { name: `Compare ${name}`, exact: true }).click();
  }
  await search(page, "san");
  await expect(page.getByRole("checkbox", { checked: false }).first()).toBeDisabled();
  await review(page, "ports-list");
  await button(page, "Compare 3 ports").click();

  const row = (name: string) =>
    page.getByRole("row").filter({ has: page.getByRole("rowheader", { name }) });
  await expect(row("Maximum draft").getByRole("cell")).toHaveText([/20.5 m/, /13.5 m/, /Unknown/]);
  await expect(row("Maximum draft").getByRole("cell", { name: /Best/ })).toHaveText([/20.5 m/]);
  await expect(row("Wind").getByRole("cell")).toHaveText([/18.2 kts/, /18.2 kts/, /18.2 kts/]);
  await expect(row("Wind").getByRole("cell", { name: /Best/ })).toHaveCount(0);

  const edges = await page
    .getByRole("row")
    .evaluateAll((rows) =>
      rows.map((each) =>
        [...each.querySelectorAll("[role=cell]")].map((cell) =>
          Math.round(cell.getBoundingClientRect().x),
        ),
      ),
    );
  expect(edges).toHaveLength(10);
  for (const [column, name] of [/^Rotterdam/, /^Santos/, /^Hamburg/].entries()) {
    const x = Math.round((await button(page, name).boundingBox())!.x);
    expect(edges.map((cells) => cells[column])).toEqual(edges.map(() => x));
  }
  await review(page, "ports-compare");
});

test("Port detail takes a congestion report, and opens offline with the time of its data", async ({
  site,
  device,
}) => {
  const { page } = device;
  await importTestData(site);
  await page.goto("/ports/NLRTM");
  await expect(labelled(page, "Maximum draft")).toContainText(/20.5 m.*operator, imported/);
  await expect(labelled(page, "Congestion")).toContainText("Unknown");
  await page.getByRole("radio", { name: "High" }).click();
  await expect(labelled(page, "Congestion")).toContainText(/High1 member report/);
  await expect(labelled(page, "Wave height")).toContainText("1.8");
  await review(page, "port");
  await page.getByRole("table", { name: "Berths" }).scrollIntoViewIfNeeded();
  await review(page, "port-berths");

  await device.goOffline();
  await page.clock.setFixedTime(Date.now() + 5.5 * 3_600_000);
  await page.reload();
  await expect(
    shown(page, /Offline. Showing data last updated \d+ \w+ \d{4}, \d\d:\d\d/),
  ).toBeVisible();
  await expect(labelled(page, "Wind")).toContainText(/18kts from NStale: 5 h ago/);
  await expect(labelled(page, "Congestion")).toContainText(/High.*5 h ago/);
  await expect(page.getByRole("row", { name: "Test berth 1 18.65 m 365 m" })).toBeVisible();
  await expect(labelled(page, "Map: Rotterdam").locator("path").first()).toHaveAttribute("d", /^M/);
  await page.getByRole("radio", { name: "Low" }).click();
  await expect(shown(page, "Not reported")).toBeVisible();
});

base(
  "with no import and no weather source, a port's facts read as unknown",
  async ({ device: { page } }) => {
    await page.goto("/ports");
    await button(page, "Country").click();
    await page.getByRole("searchbox", { name: "Search", exact: true }).fill("norw");
    await button(page, "Norway").click();
    await button(page, "ECA").click();
    await button(page, "Inside an ECA").click();
    await search(page, "ber");
    await expect(button(page, /^Bermeo/)).toHaveCount(0);
    await button(page, /^Bergen Norway/).click();
    await expect(labelled(page, "Weather and waves")).toContainText("Not available");
    await expect(labelled(page, "Maximum draft")).toContainText("Unknown");
    await expect(labelled(page, "Safety rating")).toContainText("Not rated");
    await expect(page.getByRole("group", { name: "ECA", exact: true })).toContainText("North Sea");
    await review(page, "port-unknown");
  },
);
