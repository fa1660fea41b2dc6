/** Runs every suite, whatever the earlier ones found, and adds up their counts. */
import { spawnSync } from "node:child_process";
import { existsSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { CHROMIUM, findOnPath } from "../e2e/support/programs";

/** Vitest writes Jest's form of report, and Playwright its own. */
interface Report {
  numPassedTests?: number;
  numFailedTests?: number;
  numPendingTests?: number;
  stats?: { expected: number; flaky: number; unexpected: number; skipped: number };
}

const folder = mkdtempSync(join(tmpdir(), "maritime-tests-"));
const reportFile = join(folder, "report.json");
const total = { passed: 0, failed: 0, skipped: 0 };
const faults: string[] = [];

function runSuite(name: string, command: string, cwd = "."): void {
  console.log(`\n${name}\n`);
  rmSync(reportFile, { force: true });
  const env = { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile };
  if (spawnSync(command, { cwd, env, shell: true, stdio: "inherit" }).status !== 0)
    faults.push(name);
  const report: Report = existsSync(reportFile) ? JSON.parse(readFileSync(reportFile, "utf8")) : {};
  total.passed +=
    report.numPassedTests ?? (report.stats ? report.stats.expected + report.stats.flaky : 0);
  total.failed += report.numFailedTests ?? report.stats?.unexpected ?? 0;
  total.skipped += report.numPendingTests ?? report.stats?.skipped ?? 0;
}

function nameAsSkipped(what: string, install: string): void {
  console.log(`\nSkipped: ${what}. To run them: ${install}`);
  if (process.env.CI === "true") faults.push(what);
}

runSuite(
  "Domain, server and sync",
  `vitest run --reporter=default --reporter=json --outputFile="${reportFile}"`,
);
runSuite("Screens on iOS and Android", `jest --json --outputFile="${reportFile}"`, "client");
if (CHROMIUM) runSuite("Browser", "playwright test --reporter=list,json");
else
  nameAsSkipped(
    "the browser tests",
    "apt-get install chromium, or set CHROMIUM to a browser's path",
  );
if (!findOnPath("pdftotext"))
  nameAsSkipped("the PDF tests", "apt-get install poppler-utils, or brew install poppler");

rmSync(folder, { recursive: true });
console.log(`\n${total.passed} passed, ${total.failed} failed, ${total.skipped} skipped`);
if (faults.length > 0) {
  console.log(`Not passed: ${faults.join("; ")}.`);
  process.exitCode = 1;
}
