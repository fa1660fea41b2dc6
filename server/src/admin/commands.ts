import { accountCommands } from "../accounts/commands";
import { backupCommands } from "../backups/commands";
import { moderationCommands } from "../requests/commands";
import type { AddCommands } from "./context";
import { serveCommand } from "./serve";
import { importPortsCommand } from "../ports/import/command";

export const COMMANDS: AddCommands[] = [
  // The install
  serveCommand,
  backupCommands,
  accountCommands,

  // The board
  moderationCommands,

  // Ports
  importPortsCommand,
];
