import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { Slot } from "expo-router";
import * as WebBrowser from "expo-web-browser";
import { Text } from "react-native";
import { SessionGate } from "@/account/components/SessionGate";
import { SignedInRedirect } from "@/account/components/SignedInRedirect";
import { signInState } from "@/account/hooks/useSignIn";
import { secrets } from "@/platform/secrets";
import { api, session } from "@/session/session";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (bytes: Uint8Array) => require("node:crypto").randomFillSync(bytes),
  digestStringAsync: async (_name: string, text: string) =>
    require("node:crypto").createHash("sha256").update(text).digest("base64"),
}));

const SERVER = "https://ships.example.test";
const claims = Buffer.from(JSON.stringify({ sub: "member", iat: 0, exp: 3600 })).toString(
  "base64url",
);
const ANSWERS: Record<string, object> = {
  "/api/config": { product: "maritime-toolkit", publicUrl: SERVER },
  "/auth/oauth2/token": { access_token: `e30.${claims}.x`, refresh_token: "r", expires_in: 3600 },
  "/api/account": { id: "member", email: "master@example.test", profile: { id: "member" } },
};

const browser = jest.mocked(WebBrowser.openAuthSessionAsync);
const redirectFrom = (url: string) =>
  `maritime://auth?code=c&state=${new URL(url).searchParams.get("state")}`;
let exchanges = 0;

function launch(link: string | null = null) {
  jest.spyOn(require("expo-linking"), "useLinkingURL").mockReturnValue(link);
  const routes = {
    _layout: () => (
      <SessionGate>
        <Slot />
      </SessionGate>
    ),
    index: () => <Text>Home</Text>,
    auth: SignedInRedirect,
  };
  renderRouter(routes, { initialUrl: link ? "/auth" : "/" });
}

async function press(name: string | RegExp) {
  const target = await screen.findByRole("button", { name });
  await act(async () => fireEvent.press(target));
}

beforeEach(async () => {
  api.defaults.adapter = async (config) => {
    if (config.url?.endsWith("/token")) exchanges++;
    return {
      config,
      status: 200,
      statusText: "",
      headers: {},
      data: ANSWERS[config.url!.replace(SERVER, "")],
    };
  };
  await session.signOut();
  await session.chooseServer(SERVER);
  signInState.failure = null;
  exchanges = 0;
  browser.mockReset();
});

test("the button opens the server's page with PKCE, and its answer opens Home", async () => {
  browser.mockImplementation(async (url) => ({ type: "success", url: redirectFrom(url) }));
  launch();
  await press("Sign in");
  await screen.findByText("Home");

  const opened = new URL(browser.mock.calls[0]![0]);
  expect(opened.origin + opened.pathname).toBe(`${SERVER}/auth/oauth2/authorize`);
  expect(Object.fromEntries(opened.searchParams)).toMatchObject({
    client_id: "maritime-app",
    redirect_uri: "maritime://auth",
    resource: `${SERVER}/api`,
    scope: "offline_access",
    prompt: "login",
    code_challenge_method: "S256",
  });
  expect(await secrets.get("session.tokens")).toContain(claims);
});

test("The sign-in redirect opens the app from cold: sign-in finishes", async () => {
  browser.mockResolvedValue({ type: "dismiss" } as WebBrowser.WebBrowserAuthSessionResult);
  launch();
  await press("Sign in");
  await waitFor(() => expect(browser).toHaveBeenCalled());
  await waitFor(() => expect(signInState.busy).toBe(false));
  screen.unmount();

  launch(redirectFrom(browser.mock.calls[0]![0]));
  await screen.findByText("Home");
  expect(exchanges).toBe(1);
});

test("The sign-in redirect opens the app from cold, unasked for: it offers Retry", async () => {
  launch("maritime://auth?code=c&state=unknown");
  await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByText("Sign-in did not finish. Try again.")).toBeTruthy();
  expect(exchanges).toBe(0);
});

test("a phone with no browser is told so", async () => {
  browser.mockRejectedValue(new Error("No matching browser activity found"));
  launch();
  await press("Sign in");
  await screen.findByText(/has a web browser/);
});

test("a phone can be pointed at another server", async () => {
  launch();
  await press(/Server/);
  fireEvent.changeText(screen.getByLabelText("Server address"), "Other.Example.test/sign-in");
  await press("Save");
  await screen.findByText("https://other.example.test");
});

test("a release build refuses an http:// server", () => {
  const scope = globalThis as unknown as { __DEV__: boolean };
  scope.__DEV__ = false;
  try {
    jest.isolateModules(() => {
      const { allowedServer } = require("@/account/allowedServer");
      expect(allowedServer.safeParse("http://ships.example.test").success).toBe(false);
      expect(allowedServer.safeParse(SERVER).success).toBe(true);
    });
  } finally {
    scope.__DEV__ = true;
  }
});
