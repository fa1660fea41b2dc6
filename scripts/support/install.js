/** Runs on a fresh clone, so it is plain JavaScript and imports nothing that must be installed. */
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** Runs a shell command in the repository. Its output goes to stderr, leaving stdout to the caller. */
export async function run(command, environment = {}) {
  const env = { ...process.env, ...environment };
  const child = spawn(command, { cwd: ROOT, env, shell: true, stdio: ["ignore", 2, 2] });
  const [status] = await once(child, "exit");
  if (status !== 0) {
    console.error(`This step failed: ${command}`);
    process.exit(1);
  }
}

function packagesIn(lockfile) {
  const path = join(ROOT, lockfile);
  return existsSync(path) ? JSON.parse(readFileSync(path, "utf8")).packages : {};
}

/** No install script runs here: none is needed but SQLite's, and Sentry's would try a download. */
export async function installPackages() {
  const installed = packagesIn("node_modules/.package-lock.json");
  const isComplete = Object.entries(packagesIn("package-lock.json")).every(
    ([path, { optional, version }]) =>
      optional || !path.includes("node_modules/") || installed[path]?.version === version,
  );
  if (isComplete) return;
  console.error("Installing packages…");
  const verb = Object.keys(installed).length === 0 ? "ci" : "install --no-save";
  await run(`npm ${verb} --include=dev --ignore-scripts --no-audit --no-fund --loglevel=error`);
}

/** The driver is native code, so it is also made again after a change of Node version. */
export async function compileSqlite() {
  const probe = "new (require('better-sqlite3'))(':memory:')";
  if (spawnSync(process.execPath, ["-e", probe], { cwd: ROOT }).status === 0) return;
  console.error("Preparing SQLite, which can take two minutes…");
  await run("npm rebuild better-sqlite3 --ignore-scripts=false --loglevel=error", { JOBS: "max" });
}

export async function installWhatIsMissing() {
  await installPackages();
  await compileSqlite();
}
