import type { Page } from "@playwright/test";
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { findOnPath } from "../support/programs";
import { button, expect, fillIn, labelled, shown, test, type Device } from "../support/test";

export const PDFTOTEXT = findOnPath("pdftotext");

/** Each time is given as "2026-06-05 08:00", or as "08:00" to take the day that is offered. */
export async function enterTimes(page: Page, times: Record<string, string>) {
  for (const [label, text] of Object.entries(times)) {
    const [time, day] = text.split(" ").reverse();
    if (day) await labelled(page, `${label} date`).fill(day);
    await labelled(page, `${label} time`).fill(time!);
  }
}

export async function choosePort(page: Page, code: string) {
  await button(page, /^Port: /).click();
  await page.getByRole("searchbox").fill(code);
  await page.getByRole("searchbox").press("Enter");
}

/** Friday 08:00 to Tuesday 08:00 at Singapore, with 96 hours allowed, at 24,000 a day. */
export async function enterWeekendCall(page: Page) {
  await fillIn(page, { "Demurrage rate": 24_000 });
  await choosePort(page, "SGSIN");
  await page.getByRole("radio", { name: "Hours" }).click();
  await fillIn(page, { "Allowed laytime": 96 });
  await enterTimes(page, {
    "NOR tendered": "2026-06-05 02:00",
    Commenced: "08:00",
    Completed: "2026-06-09 08:00",
  });
}

export async function startCalculation(page: Page) {
  await button(page, /^Laytime/).click();
  await button(page, "New calculation").click();
}

/** Puts a calculation on the server, and opens it from the list once it has synced. */
export async function openSeeded(
  { page, api }: Device,
  laytime: Record<string, unknown> & { id: string; name: string },
) {
  const answer = await (await api()).put(`/api/laytime/${laytime.id}`, laytime);
  expect(answer.status).toBeLessThan(300);
  await page.goto("/laytime");
  await shown(page, laytime.name).click();
}

/** Presses Export, and gives the text of each page of the PDF made from what it printed. */
export async function exportedPages({ page, context }: Device): Promise<string[]> {
  // A headless browser has no print dialogue, so the document is taken as it is handed over.
  await page.evaluate(() => {
    const whenLoaded = ({ target }: Event) => {
      if (!(target instanceof HTMLIFrameElement)) return;
      const frame = target.contentWindow!;
      frame.print = () => {
        // The app's content policy binds the frame too, and must let its style through.
        if (frame.document.styleSheets.length > 0) target.dataset.printed = target.srcdoc;
      };
    };
    document.addEventListener("load", whenLoaded, true);
  });
  await button(page, "Export").click();
  const html = await page.locator("iframe[data-printed]").getAttribute("data-printed");

  const paper = await context.newPage();
  await paper.setContent(html!);
  const path = test.info().outputPath("statement.pdf");
  await paper.pdf({ path, preferCSSPageSize: true });
  await paper.close();
  const { stdout } = await promisify(execFile)(PDFTOTEXT!, ["-layout", path, "-"]);
  return stdout.replace(/ +/g, " ").split("\f").slice(0, -1);
}
