import { card, openBoard } from "./requests/steps";
import { chooseVessel } from "./support/fleet";
import { startSite } from "./support/site";
import { button, expect, fillIn, labelled, shown, test } from "./support/test";

test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright needs the pattern
  async site({}, use) {
    const site = await startSite({}, ["npm", "start"]);
    await use(site);
    await site.close();
  },
});

test("the main job: sign in, add a vessel, price a voyage, work offline, see a request arrive", async ({
  device,
  newDevice,
}) => {
  test.slow();
  const { page } = device;

  await test.step("a 14/15 kt vessel feeds the Estimator", async () => {
    await button(page, "Add your first vessel").click();
    await fillIn(page, {
      Name: "Test One",
      "Laden speed": 14,
      "Ballast speed": 15,
      "IFO at sea, laden": 30,
      "MGO at sea, generators": 0.1,
    });
    await button(page, "Save").click();
    await expect(page.getByRole("heading", { name: "Test One" })).toBeVisible();
    await page.goto("/estimates/new");
    await chooseVessel(page, "Test One");
    await expect(labelled(page, "Laden speed")).toHaveValue("14");
    await expect(labelled(page, "Ballast speed")).toHaveValue("15");
  });

  await test.step("the estimate reopens with the same TCE", async () => {
    await fillIn(page, { "Laden speed": 12, "Laden distance": 10000 });
    await expect(labelled(page, "Sea days")).toContainText("34.72");
    await fillIn(page, {
      Name: "Grain",
      "Cargo quantity": 55000,
      "Freight rate": 25,
      Commission: 3.75,
      "Port costs": 120000,
      "IFO price": 600,
      "MGO price": 800,
    });
    await expect(labelled(page, "TCE")).toContainText("16,579.00");
    await button(page, "Save").click();
    await expect(page.getByRole("heading", { name: "Grain" })).toBeVisible();
    await page.reload();
    await expect(labelled(page, "TCE")).toContainText("16,579.00");
  });

  await test.step("a vessel added offline reaches a second browser", async () => {
    await device.goOffline();
    await page.reload();
    await expect(labelled(page, "TCE")).toContainText("16,579.00");
    await page.goto("/fleet/new");
    await fillIn(page, { Name: "Test Two", "Laden speed": 11, "Ballast speed": 12 });
    await button(page, "Save").click();
    await expect(page.getByRole("heading", { name: "Test Two" })).toBeVisible();
    await device.goOnline();

    const office = await newDevice({ email: device.email });
    await button(office.page, /^Fleet/).click();
    await expect(shown(office.page, "Test Two")).toBeVisible();
  });

  await test.step("a request arrives on another member's board", async () => {
    const supplier = await newDevice({ name: "Supplier" });
    await openBoard(supplier.page);
    await openBoard(page);
    await button(page, "New request").click();
    await fillIn(page, { Title: "Fuel pump" });
    await labelled(page, "Region").selectOption("asiaPacific");
    await button(page, "Post").click();
    await expect(card(supplier.page, "Fuel pump")).toBeVisible({ timeout: 5000 });
  });
});
