import { describe, expect, test } from "vitest";
import { figureReaders } from "../../src/tables/decimals";
import { decodeText } from "../../src/tables/decode";
import { readTable } from "../../src/tables/table";

const read = (text: string, maxRows = 100) =>
  readTable(text, { isHeading: (cell) => /^(name|draft|code)$/i.test(cell), maxRows });

const refusal = (code: string, message: RegExp) =>
  expect.objectContaining({ code, message: expect.stringMatching(message) });

describe("readTable", () => {
  test.each([
    ["commas", 'Name,Draft\nAlfa,"12,5"\n'],
    ["semicolons", "Name;Draft\r\nAlfa;12,5\r\n"],
    ["tabs", "Name\tDraft\nAlfa\t12,5"],
    ["old Mac line ends", "Name;Draft\rAlfa;12,5\r"],
    ["a byte-order mark and a separator line", "\uFEFFsep=;\nName;Draft\nAlfa;12,5"],
    ["titles and empty rows", "Ships, by name, 2027\n\n;;\nName;Draft;\n;;\n Alfa ; 12,5;\n\n"],
    ["headings on every page", "Name;Draft\nAlfa;12,5\nName;Draft\n"],
  ])("reads %s", (_, text) => {
    const { headings, rows } = read(text);
    expect(headings).toEqual(["Name", "Draft"]);
    expect(rows).toMatchObject([{ cells: ["Alfa", "12,5"], fault: null }]);
  });

  test("numbers rows by the line that they start on", () => {
    const { rows } = read('\n,,\nTitle\n\nName,Draft\n"Al\nfa",1\n\nBravo,2');
    expect(rows.map(({ line }) => line)).toEqual([6, 9]);
  });

  test("keeps unknown headings, and loses no row when there are none", () => {
    expect(read("Schiff;Tiefgang\nAlfa;12,5").headings).toEqual(["Schiff", "Tiefgang"]);
    const bare = read("Alfa\t12,5\nBravo\t9");
    expect(bare.headings).toEqual(["", ""]);
    expect(bare.rows).toHaveLength(2);
  });

  test("marks a row whose cells have shifted", () => {
    const { rows } = read("Name,Draft,Code\nAlfa,12,5,\nBravo,9,B\nCharlie,8,C\nDelta,7,5,D");
    expect(rows.map(({ fault }) => fault !== null)).toEqual([true, false, false, true]);
  });

  test("refuses what it cannot read, and names the cause", () => {
    expect(() => read(" \n;;\n")).toThrow(refusal("EMPTY", /empty/));
    expect(() => read("N\0a\0m\0e\0")).toThrow(refusal("NOT_TEXT", /CSV UTF-8/));
    expect(() => read('Name,Draft\nAlfa,1\n"Bravo,2\nCharlie,3')).toThrow(
      refusal("BAD_QUOTES", /Line 3/),
    );
    expect(() => read(`Name,Draft${",x".repeat(300)}`)).toThrow(refusal("TOO_MANY_COLUMNS", /250/));
  });

  test("takes rows up to the limit and no more", () => {
    expect(read(`Name,Draft${"\nAlfa,1".repeat(3)}`, 3).rows).toHaveLength(3);
    expect(() => read(`Name,Draft${"\nAlfa,1".repeat(4)}`, 3)).toThrow(
      refusal("TOO_MANY_ROWS", /more than 3 rows/),
    );
  });
});

describe("decodeText", () => {
  test("reads UTF-8, and refuses other bytes instead of garbling a name", () => {
    expect(decodeText(Buffer.from("\uFEFFNordlys Ø"))).toBe("Nordlys Ø");
    for (const bytes of [Buffer.from("Nordlys Ø", "latin1"), Buffer.from("\uFEFFA", "utf16le")]) {
      expect(() => decodeText(bytes)).toThrow(refusal("NOT_UTF8", /CSV UTF-8/));
    }
  });
});

describe("figureReaders", () => {
  const first = (...args: Parameters<typeof figureReaders>) => figureReaders(...args)[0]?.("1.250");

  test("settles two readings by what is possible, the column, the table, then the fallback", () => {
    expect(first([{ texts: ["1.250", "2,5"], isPossible: (n) => n < 30 }])).toEqual({
      value: 1.25,
    });
    expect(first([{ texts: ["1.250", "2.5"] }, { texts: ["3,5"] }])).toEqual({ value: 1.25 });
    expect(first([{ texts: ["1.250"] }, { texts: ["3,5"] }], ".")).toEqual({ value: 1250 });
    expect(first([{ texts: ["1.250", "1.000.000"] }])).toEqual({ value: 1250 });
    expect(first([{ texts: ["1.250"] }], ".")).toEqual({ value: 1.25 });
  });

  test("names both readings when nothing settles them", () => {
    expect(first([{ texts: ["1.250", "7"] }])).toEqual(refusal("AMBIGUOUS_NUMBER", /1250 or 1.25/));
  });
});
