import { resolve } from "node:path";
import { type AddCommands, withContext } from "../../admin/context";
import type { ImportReport } from "./run";

const MOST_IDS_LISTED = 20;

function counted(ids: string[]): string {
  const listed = ids.length > 0 && ids.length <= MOST_IDS_LISTED;
  return listed ? `${ids.length} (${ids.join(", ")})` : String(ids.length);
}

function describe(report: ImportReport): string[] {
  const source = report.kind === "operator" ? "Your own port data" : "World Port Index";
  return [
    ...report.missingColumns.map((name) => `The file has no column “${name}”.`),
    ...report.notes.map(({ line, message }) => `Note on line ${line}: ${message}`),
    ...report.skipped.map(({ line, message }) => `Skipped line ${line}: ${message}`),
    `${source}: added ${counted(report.added)}, changed ${counted(report.changed)}, ` +
      `unchanged ${report.unchanged}, skipped ${report.skipped.length}.`,
  ];
}

export const importPortsCommand: AddCommands = (program) => {
  program
    .command("import-ports")
    .argument("<file>", "the World Port Index CSV, or a CSV of your own port data")
    .description("add ports, drafts, services, berths and ratings")
    .action((file: string) =>
      withContext(async (context) => {
        const { importPorts } = await import("./run");
        // npm runs a script from the project's root, and says where it was called from.
        const path = resolve(process.env.INIT_CWD ?? "", file);
        const report = await importPorts(context, path, (text) => console.error(text));
        console.log(describe(report).join("\n"));
        if (report.added.length + report.changed.length + report.unchanged === 0) {
          throw new Error("No row could be used, so nothing was changed.");
        }
      }),
    );
};
