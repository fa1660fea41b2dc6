/** `npm start`: installs and builds what is missing, then serves. */
import { compileSqlite, installPackages, run } from "../support/install.js";

await installPackages();
await Promise.all([compileSqlite(), run("npm run -s build:web"), run("npm run -s build:server")]);

// In this process, so that a signal reaches the server.
process.argv.splice(2, 0, "serve");
await import("../../server/dist/main.js");
