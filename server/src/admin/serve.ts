import { readSettings } from "../settings";
import type { AddCommands } from "./context";

export const serveCommand: AddCommands = (program) => {
  program
    .command("serve")
    .description("serve the API, the sign-in page, the socket and the web app")
    .action(async () => {
      const settings = readSettings(process.env);
      // A log that cannot be written, on a full disk or a closed pipe, must not end the server.
      process.stdout.on("error", () => {});
      const { startServer } = await import("../server");
      const server = await startServer(settings);

      // A terminal and npm each pass on one Ctrl-C, so a second signal must not cut the first short.
      let closing: Promise<void> | undefined;
      for (const signal of ["SIGINT", "SIGTERM"]) {
        process.on(signal, () => (closing ??= server.close().then(() => process.exit())));
      }
      console.log(`Maritime Toolkit is at ${settings.PUBLIC_URL}`);
      if (settings.SIGN_UP === "invitation")
        console.log("New members need a link from the invite command.");
    });
};
