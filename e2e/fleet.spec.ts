import type { Page } from "@playwright/test";
import { sampleEstimate, sampleVessel } from "../domain/tests/fleet/samples";
import { awaitVessel, manyEstimates, manyVessels, seed } from "./support/fleet";
import { button, expect, fillIn, labelled, review, shown, test } from "./support/test";

const vesselRows = (page: Page) => button(page, /kts/);

test("the vessel form refuses and warns at the field, and takes holds in ft³", async ({
  device,
}) => {
  const { page } = device;
  const elder = sampleVessel({ imo: "9074729" });
  await seed(device, { vessels: [elder] });
  await awaitVessel(page, elder);
  await page.goto("/fleet/new");
  await fillIn(page, { Deadweight: 58328, Constants: 58328, "IMO number": "9074728" });
  await button(page, "Save").click();
  await expect(shown(page, /^Enter the vessel's name/)).toBeVisible();
  await expect(shown(page, /^Constants must be below deadweight/)).toBeVisible();
  await expect(shown(page, /^The IMO number's check digit does not match/)).toBeVisible();
  await review(page, "vessel-form");

  await fillIn(page, { Name: "Borealis", "Laden speed": "12,5", "Ballast speed": 13 });
  await fillIn(page, { Constants: 0, "IMO number": "9074729", "Grain capacity": "2,555,371" });
  await expect(shown(page, "Test Supramax has this IMO number too.")).toBeVisible();
  await expect(shown(page, /0.9 to 1.8 is usual/)).toBeVisible();
  await button(page, /^Convert from ft³/).click();
  await expect(labelled(page, "Grain capacity")).toHaveValue(/^72,?360$/);

  await page.getByRole("radio", { name: "ft³" }).click();
  await labelled(page, "Bale capacity").pressSequentially("2600000");
  await expect(shown(page, "Saved as 73,624 m³.")).toBeVisible();
  await expect(shown(page, /^Bale is above grain/)).toBeVisible();
  await review(page, "vessel-form-capacity");
  await button(page, "Save").click();

  await expect(page.getByRole("heading", { name: "Borealis" })).toBeVisible();
  await expect(labelled(page, "Laden speed")).toContainText("12.5");
  await expect(labelled(page, "Constants")).toContainText("0");
  await expect(button(page, /^For estimates/)).toContainText("Add her IFO at sea");
});

test("the list searches and sorts, and a sister ship leaves out the IMO number", async ({
  device,
}) => {
  const { page } = device;
  const longName = "The Extraordinarily Long Named Bulk Carrier Of The Southern Ocean Line No. 2";
  await seed(device, {
    vessels: [
      sampleVessel({ id: "a", name: "Star 10", dwt: 82000, imo: "9074729" }),
      sampleVessel({ id: "b", name: "Star 2", dwt: 38000 }),
      sampleVessel({ id: "c", name: "Ålesund" }),
      sampleVessel({ id: "d", name: longName, dwt: null }),
    ],
  });
  await page.goto("/fleet");
  await expect(vesselRows(page)).toHaveText([/Ålesund/, /Star 2/, /Star 10/, /Southern/]);
  await button(page, /^Sort/).click();
  await button(page, "Largest first").click();
  await expect(vesselRows(page)).toHaveText([/Star 10/, /Ålesund/, /Star 2/, /Southern/]);
  await page.getByRole("searchbox").fill("ales");
  await expect(vesselRows(page)).toHaveText([/Ålesund/]);
  await page.getByRole("searchbox").fill("");
  await review(page, "fleet");

  await button(page, /Star 10/).click();
  await button(page, "Duplicate as sister ship").click();
  await expect(page.getByRole("textbox", { name: "Deadweight" })).toHaveValue("82,000");
  await expect(labelled(page, "IMO number")).toHaveValue("");
  await fillIn(page, { Name: "Star 11" });
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Star 11" })).toBeVisible();
});

test("an active voyage blocks deletion; otherwise her work opens and she can be restored", async ({
  device,
}) => {
  const { page } = device;
  const voyage = { id: "v1", name: "Voyage 12", vesselId: "supramax", status: "active" };
  const api = await seed(device, {
    vessels: [sampleVessel()],
    estimates: [sampleEstimate({ name: "Wheat" })],
    voyages: [voyage],
  });
  await awaitVessel(page, sampleVessel());
  await expect(button(page, /Voyage 12/)).toBeVisible();
  await review(page, "vessel");
  await button(page, "Delete vessel").click();
  await expect(shown(page, "She is on 1 active voyage: “Voyage 12”")).toBeVisible();
  await button(page, "OK").click();

  const [{ version }] = (await api.get("/api/voyages")).body;
  await api.put("/api/voyages/v1", { ...voyage, status: "completed" }, { "If-Match": version });
  await page.reload();
  await expect(button(page, /Voyage 12/)).not.toContainText("Active");
  await button(page, "Delete vessel").click();
  await expect(shown(page, "She is used by 1 voyage and 1 estimate")).toBeVisible();
  await button(page, "Delete").click();
  await expect(button(page, "Deleted (1)")).toBeVisible();

  await page.goto("/estimates/grain");
  await expect(button(page, "Vessel: Test Supramax (deleted)")).toBeVisible();
  await expect(labelled(page, "TCE")).toContainText("16,785.94");

  await page.goto("/fleet");
  await button(page, "Deleted (1)").click();
  await button(page, /Test Supramax/).click();
  await expect.poll(async () => (await api.get("/api/vessels")).body).toEqual([]);
  await button(page, "Restore").click();
  await expect(button(page, "Start: Estimate")).toBeVisible();
  await expect.poll(async () => (await api.get("/api/vessels")).body).toHaveLength(1);
});

/** Scrolls the list under the pointer until a row far down it is drawn. */
async function scrollToRow(page: Page, title: string) {
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await page.getByText(title, { exact: true }).count()).toBe(1);
  }).toPass({ intervals: [20], timeout: 90_000 });
}

test("500 vessels and 5,000 estimates open and scroll", async ({ device }) => {
  test.slow();
  const { page } = device;
  const vessels = manyVessels(500);
  await page.goto("about:blank");
  await seed(device, { vessels, estimates: manyEstimates(5000, vessels) });

  await page.goto("/estimates");
  await expect(shown(page, "5,000 estimates")).toBeVisible({ timeout: 120_000 });
  const rows = page.getByText(/^Cargo \d+$/);
  await rows.first().hover();
  await scrollToRow(page, "Cargo 4850");
  expect(await rows.count()).toBeLessThan(200);

  await page.getByRole("searchbox").fill("cargo 4321");
  await button(page, /Cargo 4321/).click();
  await button(page, /Which ship for this cargo/).click();
  await expect(button(page, /^1\. Test ship/)).toBeVisible();

  await page.goto("/fleet");
  await expect(shown(page, "500 vessels")).toBeVisible();
  await vesselRows(page).first().hover();
  await scrollToRow(page, "Test ship 120");
  await page.getByRole("searchbox").fill("500");
  await button(page, /Test ship 500/).click();
  await button(page, "Show all 10").click();
  await expect(shown(page, "10 estimates")).toBeVisible();
});
