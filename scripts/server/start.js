/** `npm start`: installs and builds what is missing, then serves. */
import "../support/ready.js";

// npm hands a stop signal to the shell between it and this process, which dies without passing it on.
const shell = process.ppid;
const watch = setInterval(() => {
  if (process.ppid === shell) return;
  clearInterval(watch);
  process.kill(process.pid, "SIGTERM");
}, 200).unref();

// In this process, so that a signal reaches the server.
process.argv.splice(2, 0, "serve");
await import("../../server/dist/main.js");
