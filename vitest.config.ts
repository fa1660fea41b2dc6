import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

/** Everything that needs no React Native: `*.test.ts`. Component tests, `*.test.tsx`, run in Jest. */
export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("client/src", import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: ["domain", "server", "client"].map((name) => ({
      extends: true,
      test: {
        name,
        include: [`${name}/tests/**/*.test.ts`],
        globalSetup: name === "server" ? "server/tests/support/global-setup.ts" : [],
      },
    })),
  },
});
