import { defineConfig } from "@playwright/test";
import { LAUNCH_OPTIONS } from "./e2e/support/programs";

/** Each test starts the built server over the built web app: run `npm run build` first. */
export default defineConfig({
  testDir: "e2e",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: process.env.CI === "true",
  // A test that passes only on its second try is listed as flaky.
  retries: process.env.CI === "true" ? 1 : 0,
  reporter: "list",
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
