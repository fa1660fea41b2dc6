import { test as base, expect } from "@playwright/test";
import { openDevice, type Device, type DeviceOptions } from "./devices";
import { startSite, type Site } from "./site";

interface Fixtures {
  /** Settings for this test's server: `test.use({ siteSettings })`. */
  siteSettings: Record<string, string>;
  site: Site;
  /** Opens another browser: a new member, or with `email` an existing member's second device. */
  newDevice: (options?: DeviceOptions) => Promise<Device>;
  /** A new member's phone, at Home. */
  device: Device;
}

/** Every test has a server of its own, and fails on an uncaught error in any of its pages. */
export const test = base.extend<Fixtures>({
  siteSettings: [{}, { option: true }],
  async site({ siteSettings }, use) {
    const site = await startSite(siteSettings);
    await use(site);
    await site.close();
  },
  async newDevice({ browser, site }, use) {
    const devices: Device[] = [];
    await use(async (options) => {
      const device = await openDevice(browser, site.url, options);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map(({ context }) => context.close()));
    expect(devices.flatMap(({ crashes }) => crashes)).toEqual([]);
  },
  device: async ({ newDevice }, use) => use(await newDevice()),
});

export { expect };
export { button, DESK, fillIn, labelled, PHONE, shown, signIn, type Device } from "./devices";
export { review } from "./review";
