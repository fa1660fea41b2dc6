/** What the app loads on a phone before it calculates, so the Hermes run loads it too. */
export const PHONE_POLYFILLS: (string | URL)[] = [
  new URL("../../client/src/platform/zonePolyfills.ts", import.meta.url),
];
