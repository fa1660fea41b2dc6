/** Bundles the server into server/dist. Only the root package's own dependencies stay outside. */
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { ROOT } from "../support/install.js";

const DIST = join(ROOT, "server/dist");
const { dependencies } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"));

const { outputFiles } = await build({
  absWorkingDir: ROOT,
  entryPoints: ["server/src/main.ts"],
  outdir: DIST,
  bundle: true,
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  external: Object.keys(dependencies),
  // The CommonJS packages in the bundle load Node's own modules with it.
  banner: {
    js: 'const require = process.getBuiltinModule("module").createRequire(import.meta.url);',
  },
  write: false,
});

// A file that is already right is left alone, since another server may be reading it.
mkdirSync(DIST, { recursive: true });
for (const { path, contents } of outputFiles) {
  if (!existsSync(path) || !readFileSync(path).equals(contents)) {
    writeFileSync(path, contents, { mode: 0o755 });
  }
}
for (const path of readdirSync(DIST).map((name) => join(DIST, name))) {
  if (!outputFiles.some((file) => file.path === path)) rmSync(path);
}
