import { renderRouter, screen } from "expo-router/testing-library";
import { secrets } from "@/platform/secrets";
import { storage } from "@/platform/storage";
import { api } from "@/session/session";

const ACCOUNT = { serverUrl: "https://toolkit.test", accountId: "member-1" };
const PROFILE = {
  id: "member-1",
  displayName: "Test member",
  company: null,
  roleTag: "operator",
  createdAt: "2026-01-01T00:00:00.000Z",
};

/** A phone that was signed in, and now has no link. */
export async function signInOffline() {
  api.defaults.adapter = () => Promise.reject(new Error("Network Error"));
  await storage.set(
    "session",
    JSON.stringify({ ...ACCOUNT, email: "member@example.test", profile: PROFILE }),
  );
  await secrets.set(
    "session.tokens",
    JSON.stringify({
      ...ACCOUNT,
      accessToken: "access",
      refreshToken: "refresh",
      renewAt: Number.MAX_SAFE_INTEGER,
    }),
  );
}

/** The whole app, as a phone would open it at this address. */
export async function openApp(initialUrl: string) {
  renderRouter("./src/app", { initialUrl });
  await screen.findAllByRole("heading", {}, { timeout: 30_000 });
}
