import { sampleEstimate, sampleVessel } from "../domain/tests/fleet/samples";
import { awaitVessel, chooseVessel, seed } from "./support/fleet";
import { button, expect, fillIn, labelled, review, shown, test } from "./support/test";

const VOYAGE = {
  "Laden distance": "10,000",
  "Cargo quantity": 55000,
  "Freight rate": 25,
  Commission: 3.75,
  "IFO price": 600,
  "MGO price": 800,
};

test("Acceptance 1: a new vessel is in the Estimator's picker, and fills in her speeds", async ({
  device: { page },
}) => {
  await button(page, /^Fleet/).click();
  await review(page, "fleet-empty");
  await button(page, "Add your first vessel").click();
  await fillIn(page, { Name: "Aurora", "Laden speed": 14, "Ballast speed": 15 });
  await button(page, "Save").click();
  await expect(button(page, /^For stowage/)).toContainText("deadweight, constants and grain");
  await review(page, "vessel-bare");

  await page.goto("/estimates");
  await button(page, "New estimate").click();
  await chooseVessel(page, "Aurora");
  await expect(labelled(page, "Laden speed")).toHaveValue("14");
  await expect(labelled(page, "Ballast speed")).toHaveValue("15");
  await review(page, "estimate-blank");
});

test("Acceptance 3: 10,000 NM laden at 12 kts is 34.72 sea days", async ({ device: { page } }) => {
  await page.goto("/estimates/new");
  await fillIn(page, { "Laden speed": 12, "Laden distance": "10,000" });
  await expect(labelled(page, "Sea days")).toContainText("34.72");
  await expect(labelled(page, "TCE")).toContainText("—");
  await expect(shown(page, /Still needs .*freight rate.*IFO price/)).toBeVisible();
});

test("Acceptance 4: a saved estimate is listed after a restart, with the same TCE", async ({
  device,
}) => {
  const { page } = device;
  await seed(device, { vessels: [sampleVessel()] });
  await awaitVessel(page, sampleVessel());
  await button(page, "Start: Estimate").click();
  await fillIn(page, { Name: "Soya to Qingdao", ...VOYAGE, "Port costs": 120000 });
  await expect(labelled(page, "TCE")).toContainText("16,579.00");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Soya to Qingdao" })).toBeVisible();
  await review(page, "estimate");
  await button(page, "Go to the result").click();
  await expect(labelled(page, "TCE")).toBeInViewport();
  await review(page, "estimate-result");

  await page.goto("/estimates");
  await button(page, /Soya to Qingdao/).click();
  await expect(labelled(page, "TCE")).toContainText("16,579.00");

  await fillIn(page, { "Freight rate": 10 });
  await button(page, "Duplicate").click();
  await expect(page.getByRole("heading", { name: "Soya to Qingdao (copy)" })).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /\(copy\)/)).toContainText("-6,290.00");
  await expect(button(page, /16,579.00/)).toBeVisible();
  await review(page, "estimates");
});

test("a wrong figure stays as typed, blanks only what needs it, and is not saved", async ({
  device,
}) => {
  const { page } = device;
  await seed(device, { estimates: [sampleEstimate()], vessels: [sampleVessel()] });
  await page.goto("/estimates/grain");
  await fillIn(page, { Commission: 10.01, "ECA miles": 8761 });
  await button(page, "Save").click();
  await expect(shown(page, /^Commission must be from 0 to 10%/)).toBeVisible();
  await expect(shown(page, /^ECA miles are part of/)).toBeVisible();
  await expect(labelled(page, "TCE")).toContainText("—");
  await expect(labelled(page, "Revenue")).toContainText("1,375,000.00");

  await page.reload();
  await expect(page.getByRole("textbox", { name: "Commission" })).toHaveValue("10.01");
  await fillIn(page, { Commission: 3.75, "ECA miles": 1752 });
  await expect(labelled(page, "TCE")).toContainText("15,935.94");
});

test("an edited figure shows Fleet's and resets, and switching vessel asks first", async ({
  device,
}) => {
  const { page } = device;
  const other = sampleVessel({ id: "other", name: "Other ship", ladenKts: 13.5 });
  await seed(device, { estimates: [sampleEstimate()], vessels: [sampleVessel(), other] });
  await page.goto("/estimates/grain");
  await fillIn(page, { "Laden speed": 11 });
  await expect(shown(page, "Edited here. Fleet: 12 kts")).toBeVisible();
  await review(page, "estimate-edited");
  await button(page, "Reset Laden speed").click();
  await expect(labelled(page, "TCE")).toContainText("16,785.94");
  await expect(shown(page, "Unsaved changes")).toBeHidden();

  await fillIn(page, { "Laden speed": 11 });
  await chooseVessel(page, "Other ship");
  await button(page, "Keep my figures").click();
  await expect(labelled(page, "Laden speed")).toHaveValue("11");
  await chooseVessel(page, "Other ship");
  await button(page, "Switch").click();
  await expect(labelled(page, "Laden speed")).toHaveValue("13.5");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Other ship, 55,000 t" })).toBeVisible();
  await chooseVessel(page, "Test Supramax");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Test Supramax, 55,000 t" })).toBeVisible();

  await page.goto("/stowage/new");
  await expect(button(page, "Vessel: Test Supramax")).toBeVisible();
});

test("offline, the picker adds a vessel without losing the form", async ({ device }) => {
  const { page } = device;
  await page.goto("/estimates/new");
  await device.goOffline();
  await fillIn(page, { "Laden distance": 3360 });
  await button(page, /^Vessel:/).click();
  await review(page, "picker-empty");
  await button(page, "Add a vessel").click();
  const sheet = page.getByRole("dialog", { name: "New vessel" });
  await sheet.getByLabel("Name").fill("Aurora");
  await sheet.getByLabel("Laden speed").fill("14");
  await sheet.getByLabel("Ballast speed").fill("15");
  await sheet.getByRole("button", { name: "Save" }).click();
  await expect(button(page, "Vessel: Aurora")).toBeVisible();
  await expect(labelled(page, "Sea days")).toContainText("10.00");
});

test("a saved estimate is frozen until it is updated from Fleet", async ({ device }) => {
  const { page } = device;
  await seed(device, { estimates: [sampleEstimate({ name: "Grain" })], vessels: [sampleVessel()] });
  await awaitVessel(page, sampleVessel());
  await button(page, "Edit").click();
  await fillIn(page, { "Laden speed": 15 });
  await button(page, "Save").click();

  await button(page, /^Grain/).click();
  await expect(shown(page, "has changed in Fleet")).toBeVisible();
  await expect(labelled(page, "TCE")).toContainText("16,785.94");
  await review(page, "estimate-frozen");
  await button(page, "Update from Fleet").click();
  await expect(shown(page, "12 → 15 kts")).toBeVisible();
  await expect(shown(page, "16,785.94 → 20,659.93")).toBeVisible();
  await review(page, "update-from-fleet");
  await button(page, "Update").click();
  await button(page, "Save").click();
  await expect(shown(page, "Unsaved changes")).toBeHidden();

  await page.reload();
  await expect(labelled(page, "TCE")).toContainText("20,659.93");
  await expect(shown(page, "has changed in Fleet")).toBeHidden();
});

test("Which ship ranks the fleet, flags those that cannot do it, and takes one", async ({
  device,
}) => {
  const { page } = device;
  const vessels = [
    sampleVessel(),
    sampleVessel({ id: "eco", name: "Eco", ifoSeaLadenTpd: 24 }),
    sampleVessel({ id: "handy", name: "Handy", dwt: 38000, ifoSeaLadenTpd: 15 }),
    sampleVessel({ id: "bare", name: "Bare", ifoSeaLadenTpd: null }),
  ];
  await seed(device, { vessels, estimates: [sampleEstimate()] });
  await page.goto("/estimates/grain");
  await button(page, /Which ship for this cargo/).click();
  await expect(page.getByRole("dialog").getByRole("button", { name: /USD/ })).toHaveText([
    /1\. Eco.*18,585\.94/,
    /2\. Test Supramax.*In this estimate/,
    /Handy.*Cannot lift it: 17,328 t too much/,
    /Bare.*Lacks IFO at sea \(laden\)/,
  ]);
  await review(page, "which-ship");
  await button(page, /1\. Eco/).click();
  await expect(labelled(page, "TCE")).toContainText("18,585.94");
});

test("deleting an estimate that a voyage links to confirms, then clears the link", async ({
  device,
}) => {
  const { page } = device;
  const voyage = { id: "v1", name: "Voyage 12", vesselId: "supramax", estimateId: "grain" };
  const api = await seed(device, {
    vessels: [sampleVessel()],
    estimates: [sampleEstimate()],
    voyages: [voyage],
  });
  await page.goto("/estimates/grain");
  await expect(button(page, /Voyage 12/)).toBeVisible();
  await button(page, "Delete estimate").click();
  await expect(shown(page, "It is linked to “Voyage 12”")).toBeVisible();
  await button(page, "Delete").click();
  await expect(button(page, "New estimate")).toBeVisible();
  // The list of voyages hides a dead link by itself, so only the stored change shows the app's work.
  await expect
    .poll(async () => (await api.get("/api/changes")).body.changes)
    .toContainEqual(
      expect.objectContaining({ value: expect.objectContaining({ ...voyage, estimateId: null }) }),
    );
});

test("an estimate stored with no copy of its vessel opens, and takes her figures", async ({
  device,
}) => {
  const { page } = device;
  const { vessel, vesselAsTaken, ...bare } = sampleEstimate();
  await seed(device, { vessels: [sampleVessel()], estimates: [bare] });
  await page.goto("/estimates/grain");
  await button(page, "Update from Fleet").click();
  await button(page, "Update").click();
  await expect(labelled(page, "TCE")).toContainText("16,785.94");
});
