/** Installs and builds what is missing, before the server, the tests or the benchmarks run. */
import { compileSqlite, installPackages, run } from "./install.js";

await installPackages();
await Promise.all([compileSqlite(), run("npm run -s build:web"), run("npm run -s build:server")]);
