import { resolve } from "node:path";
import { isDeepStrictEqual, parseArgs } from "node:util";
import { readCases, runCases } from "./run";

const USAGE = `Usage: npm run -s cases -- FILE [--hermes]

Runs each case of FILE, { cases: [{ id, tool, input, expected }] }, through the app's calculators
and prints a JSON array of { id, actual }. Exits 1 when a result differs from its \`expected\`.

  --hermes   run on the Hermes VM, the phone's engine`;

async function main(): Promise<number> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { hermes: { type: "boolean" }, help: { type: "boolean", short: "h" } },
  });
  if (values.help) {
    console.log(USAGE);
    return 0;
  }
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) throw new Error(USAGE);

  // npm moves to the package's root, and names the caller's folder in INIT_CWD.
  const cases = await readCases(resolve(process.env.INIT_CWD ?? ".", file)).catch(
    (error: Error) => {
      throw new Error(`Cannot read ${file} as a file of cases: ${error.message}`);
    },
  );
  const answers = await runCases(cases, values.hermes ? "hermes" : "node");
  console.log(JSON.stringify(answers, null, 2));

  let status = 0;
  cases.forEach(({ id, expected }, index) => {
    const actual = answers[index]?.actual;
    if (expected === undefined || isDeepStrictEqual(actual, expected)) return;
    console.error(`${id}: expected ${JSON.stringify(expected)}\n  got ${JSON.stringify(actual)}`);
    status = 1;
  });
  return status;
}

process.exitCode = await main().catch((error: Error) => {
  console.error(error.message);
  return 2;
});
