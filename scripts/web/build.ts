/** Builds the web app into client/dist, unless it was already built from the same sources. */
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join, parse } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
const CLIENT = join(ROOT, "client");
const DIST = join(CLIENT, "dist");
const STAMP = join(DIST, ".sources");

const SOURCES = [
  "client/src",
  "client/assets",
  "client/public",
  "client/app.config.ts",
  "client/metro.config.js",
  "client/babel.config.js",
  "domain/src",
  "domain/data",
  "scripts/web",
  "package-lock.json",
];

function filesUnder(path: string): string[] {
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

function sourcesHash(): string {
  const hash = createHash("sha256").update(process.env.SENTRY_DSN ?? "");
  for (const file of SOURCES.flatMap((source) => filesUnder(join(ROOT, source)))) {
    hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  return hash.digest("hex");
}

async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import("workbox-build");
  const routes = readdirSync(join(CLIENT, "src/app"))
    .map((name) => parse(name).name)
    .filter((name) => /^[a-z-]+$/.test(name));
  await generateSW({
    globDirectory: DIST,
    globPatterns: ["**/*"],
    // The default leaves out node_modules, a path that the icon font is exported under.
    globIgnores: ["metadata.json", "**/sentry-*.js"],
    swDest: join(DIST, "sw.js"),
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    dontCacheBustURLsMatching: /[-.][0-9a-f]{32}\./,
    // Only the app's own routes: the sign-in page and the API must reach the server.
    navigateFallback: "/index.html",
    navigateFallbackAllowlist: [new RegExp(`^/(${routes.join("|")})?([/?]|$)`)],
    // /auth is also the route of the phone's redirect.
    navigateFallbackDenylist: [/^\/auth\//],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

async function precompress(file: string): Promise<void> {
  const bytes = readFileSync(file);
  // 10 saves 8% of the first load. The sea chart would take long and gain little.
  const params = { [constants.BROTLI_PARAM_QUALITY]: file.endsWith(".bin") ? 9 : 10 };
  const [br, gz] = await Promise.all([
    promisify(brotliCompress)(bytes, { params }),
    promisify(gzip)(bytes),
  ]);
  writeFileSync(`${file}.br`, br);
  writeFileSync(`${file}.gz`, gz);
}

const sources = sourcesHash();
if (!existsSync(STAMP) || readFileSync(STAMP, "utf8") !== sources) {
  console.error("Building the web app…");
  const { status } = spawnSync(
    process.execPath,
    [fileURLToPath(import.meta.resolve("expo/bin/cli")), "export", "--platform", "web"],
    {
      cwd: CLIENT,
      stdio: ["ignore", "ignore", "inherit"],
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  );
  if (status !== 0) process.exit(1);
  await writeServiceWorker();
  await Promise.all(
    filesUnder(DIST)
      .filter((file) => !file.endsWith(".png"))
      .map(precompress),
  );
  writeFileSync(STAMP, sources);
}
