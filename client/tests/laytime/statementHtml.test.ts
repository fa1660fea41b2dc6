import { resultOf } from "@maritime/domain/laytime/calculate";
import { finalised } from "@maritime/domain/laytime/finalise";
import { laytimeSchema, type Laytime } from "@maritime/domain/laytime/laytime";
import { expect, test } from "vitest";
import { statementHtml, statementName } from "@/laytime/statementHtml";
import { CALL, showers, TERMS } from "../../../domain/tests/laytime/examples";

const parse = (call: object = {}, terms: object = {}) =>
  laytimeSchema.parse({ ...TERMS, ...terms, ports: [{ ...CALL, ...call }] });
const htmlOf = (laytime: Laytime, paginatesTables = true) =>
  statementHtml({ laytime, result: resultOf(laytime)!, paginatesTables });

test("users' text stays text", () => {
  const text = `</title><img src="x"> & Co`;
  const inside = { ...showers(1, CALL.commencement, 0)[0], remark: text };
  const outside = { ...showers(1, CALL.completed, 0)[0], remark: text };
  const html = htmlOf(
    parse(
      { portName: text, events: [inside, outside] },
      { name: text, vesselName: text, cpTerms: text },
    ),
  );
  expect(html).not.toContain("<img");
  expect(html.split("&lt;/title&gt;&lt;img src=&quot;x&quot;&gt; &amp; Co")).toHaveLength(10);
});

test("a draft is marked, and a final statement is not", () => {
  expect(htmlOf(parse())).toContain("DRAFT");
  expect(htmlOf(finalised(parse())!)).not.toContain("DRAFT");
});

test("an unfinished call shows what it needs, and no balance", () => {
  const html = htmlOf(parse({ completed: null }));
  expect(html).toContain("Unfinished: needs completion.");
  expect(html).toContain("No balance");
});

test("a printer that cannot paginate gets every row, in short tables with headings", () => {
  const laytime = parse({ events: showers(30, CALL.commencement, 60) });
  const count = (html: string, text: string) => html.split(text).length - 1;
  const [long, short] = [htmlOf(laytime), htmlOf(laytime, false)];
  expect(count(short, "<td>")).toBe(count(long, "<td>"));
  expect([count(long, "Running total"), count(short, "Running total")]).toEqual([1, 6]);
});

test.each([
  ["M/V Ægir: No. 2?", "Laytime M V Ægir No 2 DRAFT"],
  ["../../海洋 #1%", "Laytime 海洋 1 DRAFT"],
  ["", "Laytime DRAFT"],
])("the vessel %j names the file %j", (vesselName, name) => {
  expect(statementName(parse({}, { vesselName }))).toBe(name);
});
