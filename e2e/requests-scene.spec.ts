import {
  card,
  chooseFilter,
  choosePort,
  inDays,
  loseNextReply,
  openBoard,
  say,
  sendQuote,
  thread,
} from "./requests/steps";
import { button, expect, fillIn, labelled, review, shown, test } from "./support/test";

test("Acceptance 9: a post appears on another member's board, and the region filter hides it", async ({
  newDevice,
}) => {
  const [{ page: a }, { page: b }] = [await newDevice(), await newDevice()];
  await Promise.all([openBoard(a), openBoard(b)]);
  await expect(shown(b, "No open requests")).toBeVisible();
  await review(b, "board-empty");

  await button(a, "New request").click();
  await fillIn(a, { Title: "Sea cock, DN50" });
  await labelled(a, "Region").selectOption("northEurope");
  await button(a, "Post").click();
  await expect(card(b, "Sea cock, DN50")).toBeVisible({ timeout: 5000 });

  await chooseFilter(b, "Region", "Africa");
  await expect(card(b, "Sea cock")).toBeHidden();
  await b.reload();
  await expect(button(b, "Region: Africa")).toBeVisible();
  await chooseFilter(b, "Region", "North Europe");
  await expect(card(b, "Sea cock")).toBeVisible();
});

test("a fuel pump at Singapore: posted with no signal, three quotes, one chosen", async ({
  newDevice,
  site,
}) => {
  test.slow();
  const title = "Fuel pump for main engine";
  const superintendent = await newDevice({ name: "Superintendent", company: "Ship Managers" });
  const { page } = superintendent;
  const offers = [
    { name: "Alpha", price: 3900, delivers: inDays(5) },
    { name: "Bravo", price: 4250, delivers: inDays(2) },
    { name: "Charlie", price: 4875, delivers: inDays(3) },
  ];
  const suppliers = [];
  for (const offer of offers) {
    const device = await newDevice({ name: offer.name, company: `${offer.name} Marine` });
    await openBoard(device.page);
    suppliers.push({ ...offer, ...device });
  }
  const [cheapest, winner, dearest] = suppliers.map((supplier) => supplier.page);

  await test.step("she posts with no signal", async () => {
    await openBoard(page);
    await superintendent.goOffline();
    await expect(shown(page, /^Offline, as of \d\d:\d\d$/)).toBeVisible();
    await button(page, "New request").click();
    await fillIn(page, { Title: title, Description: "Plunger seized. Needed before we sail." });
    await choosePort(page, "Singapore");
    await labelled(page, "Needed by").fill(inDays(4));
    await labelled(page, "Urgent").check();
    await button(page, /^Maker, part number/).click();
    await fillIn(page, { Maker: "Yanmar", "Part number": "6N18-4410", Quantity: 1, Unit: "set" });
    await review(page, "request-form");
    await button(page, "Post").click();
    await expect(card(page, title)).toContainText("Waiting to send");
    await expect(page).toHaveURL("/requests");
    await page.reload();
    await expect(card(page, title)).toContainText("Waiting to send");
    await review(page, "board-waiting");
  });

  await test.step("on reconnecting it appears once on every board, though its reply is lost", async () => {
    const wasLost = await loseNextReply(page, /\/api\/requests$/);
    await superintendent.goOnline();
    await wasLost();
    await expect(shown(page, /waiting to send/i)).toHaveCount(0);
    for (const { page: board } of [superintendent, ...suppliers]) {
      await expect(card(board, title)).toHaveCount(1);
    }
  });

  await test.step("three suppliers answer, across a server restart and a lost reply", async () => {
    for (const { page: supplier } of suppliers) await card(supplier, title).click();
    await review(winner!, "request-for-supplier");
    for (const { page: supplier } of suppliers) await button(supplier, "Respond").click();
    const wasLost = await loseNextReply(cheapest!, /\/messages$/);
    await sendQuote(cheapest!, offers[0]!.price, offers[0]!.delivers);
    await wasLost();
    await site.stop("SIGKILL");
    await sendQuote(winner!, offers[1]!.price, offers[1]!.delivers);
    await expect(thread(winner!)).toContainText("Waiting to send");
    await site.start();
    await sendQuote(dearest!, offers[2]!.price, offers[2]!.delivers);
    await expect(card(page, title)).toContainText("3 unread", { timeout: 60_000 });
    await expect(card(page, title)).toContainText("3 responders");
  });

  await test.step("she sees three unread threads, and the cheapest quote is late", async () => {
    await card(page, title).click();
    for (const { name } of offers) {
      await expect(button(page, new RegExp(`^${name}, `))).toContainText("1 unread");
    }
    await review(page, "request-for-author");
    await button(page, "Compare 3 quotes").click();
    const names = await page.getByRole("columnheader").allTextContents();
    const column = names.findIndex((name) => name.includes("Alpha"));
    const cells = (row: string) => page.getByRole("row", { name: row }).getByRole("cell");
    await expect(cells("Price").nth(column)).toContainText("3,900.00Cheapest");
    await expect(cells("Delivery date").nth(column)).toContainText("Late");
    await expect(shown(page, /^Late$/)).toHaveCount(1);
    await review(page, "quotes");
  });

  await test.step("the departure moves, and all three are told", async () => {
    await button(page, "Back").click();
    await button(page, "Edit").click();
    await button(page, /^Vessel, ETA and ETD/).click();
    await labelled(page, "ETD date").fill(inDays(3));
    await fillIn(page, { "ETD time": "18:00" });
    await button(page, "Save").click();
    for (const { page: supplier } of suppliers) {
      await expect(thread(supplier)).toContainText(/The ETD is now .*, 18:00/);
    }
  });

  await test.step("she chooses one, and the others learn only that it is filled", async () => {
    await button(page, "Compare 3 quotes").click();
    await button(page, "Choose the quote from Bravo").click();
    await expect(shown(page, "Choose USD 4,250.00 from Bravo Marine?")).toBeVisible();
    await button(page, "Choose quote").click();
    await button(page, "Mark fulfilled").click();
    await expect(thread(winner!)).toContainText("I have chosen your quote");
    for (const loser of [cheapest!, dearest!]) {
      await expect(thread(loser)).toContainText("The request has been fulfilled.");
      await expect(thread(loser).getByRole("group", { name: "Quote" })).toHaveCount(1);
      await expect(loser.locator("body")).not.toContainText(/Bravo|4,250|chosen/i);
    }
  });

  await test.step("she and the winner arrange delivery", async () => {
    await button(page, "Message Bravo").click();
    await say(page, "Please deliver by launch to the eastern anchorage.");
    await expect(thread(winner!)).toContainText("eastern anchorage");
    await say(winner!, "Launch booked for 09:00.");
    await expect(thread(page)).toContainText("Launch booked for 09:00.");
    await review(page, "thread-for-author");
    await review(winner!, "thread-for-supplier");
  });

  await test.step("a price raised afterwards does not pass for the chosen one", async () => {
    await sendQuote(winner!, 9999, offers[1]!.delivers);
    await button(page, /^Open the request/).click();
    const row = button(page, /^Bravo, /);
    await expect(row).toContainText("Changed since USD 4,250.00 was chosen");
    await expect(row).not.toContainText("Chosen");
    await button(page, /^Singapore, SG/).click();
    await expect(labelled(page, "Congestion")).toBeVisible();
  });
});
