import { screen } from "expo-router/testing-library";
import { openApp, signInOffline } from "./support/app";

beforeAll(signInOffline);

it.each([
  ["/", "Maritime Toolkit"],
  ["/fleet/new", "New vessel"],
  ["/laytime/new", /laytime/i],
])("%s opens", async (path, title) => {
  await openApp(path);
  expect(await screen.findByRole("heading", { name: title })).toBeTruthy();
});
