#!/usr/bin/env node
import { Command } from "commander";
import { COMMANDS } from "./admin/commands";

const program = new Command("maritime").description(
  "Runs and looks after a Maritime Toolkit server. Settings come from the environment.",
);
for (const addCommands of COMMANDS) addCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
