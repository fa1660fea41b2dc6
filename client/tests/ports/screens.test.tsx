import { act, fireEvent, screen } from "expo-router/testing-library";
import { likePort } from "@/ports/hooks/useLikes";
import { openApp, signInOffline } from "../support/app";

// The route loads its screen with `import()`, which Jest cannot run.
jest.mock("@/app/ports/liked", () => require("@/ports/components/LikedPorts"));

beforeAll(signInOffline);

test.each([
  ["/ports", "Aabenraa"],
  ["/ports/CNSGH", "China · CNSHA"],
  ["/ports/compare?ids=NLRTM,BRSSZ", "Maximum draft"],
  ["/agents/new?portId=NLRTM", "Rotterdam, NL"],
])("%s opens on a phone with no link", async (path, text) => {
  await openApp(path);
  expect(await screen.findByText(text)).toBeTruthy();
});

test("a liked port is removed without a gesture", async () => {
  await openApp("/ports/liked");
  await screen.findByText("Like a port from the Ports list");
  await act(() => likePort("BRSSZ"));
  fireEvent.press(await screen.findByRole("button", { name: "Edit" }));
  fireEvent.press(screen.getByRole("button", { name: "Remove Santos" }));
  expect(await screen.findByText("Like a port from the Ports list")).toBeTruthy();
});
