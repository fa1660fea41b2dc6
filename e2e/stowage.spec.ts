import { sampleVessel } from "../domain/tests/fleet/samples";
import { awaitVessel, seed } from "./support/fleet";
import { button, expect, fillIn, labelled, review, shown, test } from "./support/test";

test("Acceptance 7: the add button is disabled after the fourth parcel", async ({
  device: { page },
}) => {
  await button(page, /^Stowage/).click();
  await button(page, "New stowage check").click();
  const add = button(page, "Add a parcel");
  for (let parcel = 2; parcel <= 4; parcel++) await add.click();
  await expect(labelled(page, "Parcel 4: Weight")).toBeVisible();
  await expect(add).toBeDisabled();

  await fillIn(page, { "Parcel 3: Weight": 300, "Parcel 4: Weight": 400 });
  await button(page, "Remove parcel 3").click();
  await expect(labelled(page, "Parcel 3: Weight")).toHaveValue("400");
  await expect(add).toBeEnabled();
});

test("a check on a vessel turns red when over, names the limit, and reopens", async ({
  device,
}) => {
  const { page } = device;
  await seed(device, { vessels: [sampleVessel()] });
  await awaitVessel(page, sampleVessel());
  await button(page, "Start: Stowage").click();
  await fillIn(page, { "Bunkers on board": 2000, "Parcel 1: Cargo": "Barley" });
  await fillIn(page, { "Parcel 1: Weight": 52000, "Parcel 1: Stowage factor": 51.2 });
  await expect(shown(page, "Is it in ft³/t?")).toBeVisible();
  await button(page, /^Convert from ft³/).click();
  await expect(labelled(page, "Parcel 1: Stowage factor")).toHaveValue("1.4498");

  await fillIn(page, { "Parcel 1: Stowage factor": 1.45 });
  await expect(labelled(page, "Deadweight used")).toContainText("92.9%4,000 t spare");
  await expect(labelled(page, "Cubic used")).toContainText("104.2%3,040 m³ over");
  await expect(labelled(page, "Cubic used").locator("rect").last()).toHaveAttribute(
    "fill",
    "#C70014",
  );
  await expect(shown(page, "Cubic capacity is the limiting factor.")).toBeVisible();
  await page.getByRole("radio", { name: "Bale" }).click();
  await expect(labelled(page, "Bale capacity")).toHaveValue("70,557");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Test Supramax, Barley" })).toBeVisible();
  await review(page, "stowage");

  await page.goto("/stowage");
  await button(page, /Barley/).click();
  await expect(labelled(page, "Cubic used")).toContainText("106.9%");

  await button(page, "Clear Vessel").click();
  await fillIn(page, { "Deadweight available": 52000, "Cubic available": 75400 });
  await expect(shown(page, "The cargo fits. Deadweight and cubic capacity limit")).toBeVisible();
});
