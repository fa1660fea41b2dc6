import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { afterAll, describe, expect, it } from "vitest";
import { readRouteRows } from "../../../scripts/distances/rows";

const CASES = fileURLToPath(new URL("fixtures/routes.csv", import.meta.url));
const MAIN = fileURLToPath(new URL("../../../scripts/distances/main.ts", import.meta.url));
const HEADINGS = "from_lat,from_lon,to_lat,to_lon";

const folder = mkdtempSync(join(tmpdir(), "maritime-routes-"));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(text: string): string {
  const file = join(folder, "routes.csv");
  writeFileSync(file, text);
  return file;
}

function distances(file: string) {
  return spawnSync(process.execPath, ["--import", "tsx", MAIN, file], { encoding: "utf8" });
}

describe("the worked routes, through the distances command", () => {
  const lines = distances(CASES).stdout.trim().split("\n");
  const words = (text = "") => text.split(" ").filter(Boolean);

  readRouteRows(CASES).forEach(({ cells }, index) => {
    it(cells.title!, () => {
      const answer = JSON.parse(lines[index]!);
      if (cells.error) return expect(answer).toEqual({ error: cells.error });
      expect(answer.nm).toBeGreaterThanOrEqual(Number(cells.min_nm));
      expect(answer.nm).toBeLessThanOrEqual(Number(cells.max_nm));
      expect(answer.ecaNm).toBeGreaterThanOrEqual(Number(cells.min_eca_nm));
      expect(answer.ecaNm).toBeLessThanOrEqual(Number(cells.max_eca_nm || cells.max_nm));
      if (cells.zones) expect(answer.zones).toEqual(words(cells.zones));
      expect(answer.passages).toEqual(expect.arrayContaining(words(cells.uses)));
      for (const passage of words(cells.avoids)) expect(answer.passages).not.toContain(passage);
      expect(answer.line[0]).toEqual([Number(cells.from_lat), Number(cells.from_lon)]);
      expect(answer.line.at(-1)).toEqual([Number(cells.to_lat), Number(cells.to_lon)]);
    });
  });
});

describe("a file of routes", () => {
  it("may be saved with a byte-order mark, semicolons and decimal commas", () => {
    const text = `\uFEFF${HEADINGS.replaceAll(",", ";")};open\r\n51,9;4,5;-33,9;18,4;Kiel\r\n`;
    const [{ query } = { query: null }] = readRouteRows(fileOf(text));
    expect(query?.to).toEqual({ lat: -33.9, lon: 18.4, isPort: true });
    expect(query?.closed).toEqual(["corinth", "northern-sea-route", "northwest-passage"]);
  });

  it("may count longitude past 180°", () => {
    const [row] = readRouteRows(fileOf(`${HEADINGS}\n10,179,10,190`));
    expect(row?.query.to.lon).toBe(-170);
  });

  it.each([
    ["from_lat,from_lon,to_lat\n1,2,3", /no column named to_lon/],
    [`${HEADINGS}\n1,2,3,4\n95,2,3,4`, /Line 3: from_lat must be decimal degrees/],
    [`${HEADINGS}\n1,,3,4`, /Line 2: from_lon/],
    [`${HEADINGS},closed\n1,2,3,4,sues`, /closed may name only suez/],
    [`${HEADINGS},date\n1,2,3,4,6/1/2027`, /date must be a day/],
  ])("is refused with the cause: %j", (text, message) => {
    expect(() => readRouteRows(fileOf(text))).toThrow(message);
  });

  it("ends the command with status 2 and no output when it cannot be read", () => {
    expect(distances(join(folder, "absent.csv"))).toMatchObject({ status: 2, stdout: "" });
  });
});
