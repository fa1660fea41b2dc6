/** `npm start`: installs and builds what is missing, then serves. */
import "../support/ready.js";

// In this process, so that a signal reaches the server.
process.argv.splice(2, 0, "serve");
await import("../../server/dist/main.js");
