import { readSettings } from "../settings";
import type { AddCommands } from "./context";

export const serveCommand: AddCommands = (program) => {
  program
    .command("serve")
    .description("serve the API, the sign-in page, the socket and the web app")
    .action(async () => {
      const settings = readSettings(process.env);
      const { startServer } = await import("../server");
      const server = await startServer(settings);
      console.log(`Maritime Toolkit is at ${settings.PUBLIC_URL}`);
      for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void server.close());
    });
};
