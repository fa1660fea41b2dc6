import type { Page } from "@playwright/test";
import { button } from "./devices";

/** Gives the import screen a file, as its picker would. */
export async function chooseFile(page: Page, content: string | Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, "Choose a CSV file").click(),
  ]);
  await chooser.setFiles({ name: "fleet.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}

function imoOf(index: number): string {
  const digits = String(900_000 + index);
  const sum = [...digits].reduce((total, digit, place) => total + Number(digit) * (7 - place), 0);
  return `${digits}${sum % 10}`;
}

/** A list with every column filled, as a spreadsheet with decimal commas saves it. */
export function fleetList(rows: number): string {
  const headings =
    "Vessel;IMO;DWT;Constants;Grain;Bale;Draft;LOA;Laden kts;Ballast kts;IFO laden;IFO ballast;MGO sea;IFO port;MGO port";
  const lines = Array.from({ length: rows }, (_, index) => {
    const size = `${String(index % 1000).padStart(3, "0")}`;
    return `Test ship ${index + 1};${imoOf(index)};58.${size};350;72.${size};70.${size};12,8;189,99;13,${index % 10};14;28,5;26;0,1;3;0,2`;
  });
  return [headings, ...lines].join("\r\n");
}
