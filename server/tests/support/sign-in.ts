import { createHash, randomBytes, randomUUID } from "node:crypto";
import { callerFor } from "./callers";

export const PASSWORD = "ballast voyage 14 knots";

export const newAddress = () => `${randomUUID()}@example.test`;

export function postForm(url: string, fields: Record<string, string>): Promise<Response> {
  return fetch(url, { method: "POST", body: new URLSearchParams(fields), redirect: "manual" });
}

/** The authorize call, written out as any OAuth client would make it. */
export async function openSignInPage(url: string, overrides: Record<string, string> = {}) {
  const codeVerifier = randomBytes(32).toString("base64url");
  const query = new URLSearchParams({
    response_type: "code",
    client_id: "maritime-app",
    redirect_uri: "maritime://auth",
    scope: "offline_access",
    resource: `${url}/api`,
    prompt: "login",
    state: "some-state",
    code_challenge: createHash("sha256").update(codeVerifier).digest("base64url"),
    code_challenge_method: "S256",
    ...overrides,
  });
  const answer = await fetch(`${url}/auth/oauth2/authorize?${query}`, { redirect: "manual" });
  const page = new URL(answer.headers.get("location")!, url).href;
  return { page, codeVerifier, redirectUri: query.get("redirect_uri")! };
}

export interface Credentials {
  email?: string;
  password?: string;
  mode?: "in" | "up";
  invitation?: string;
}

/** Fills in the page, and gives what the app needs to ask for its tokens. */
export async function obtainCode(url: string, credentials: Credentials = {}, overrides = {}) {
  const { page, ...request } = await openSignInPage(url, overrides);
  const fields = { email: newAddress(), password: PASSWORD, mode: "up", ...credentials };
  const answer = await postForm(page, fields);
  const code = new URL(answer.headers.get("location") ?? url, url).searchParams.get("code");
  if (!code) throw new Error(`The sign-in page answered ${answer.status}.`);
  return { ...request, code, serverUrl: url, email: fields.email };
}

export async function askForTokens(url: string, grant: Record<string, string>) {
  const fields = { client_id: "maritime-app", resource: `${url}/api`, ...grant };
  const answer = await postForm(`${url}/auth/oauth2/token`, fields);
  return { status: answer.status, body: (await answer.json()) as any };
}

export const refresh = (url: string, refreshToken: string) =>
  askForTokens(url, { grant_type: "refresh_token", refresh_token: refreshToken });

/** One device, through the real page and token endpoint. By default it creates the account. */
export async function signInDevice(url: string, credentials: Credentials = {}) {
  const { code, codeVerifier, redirectUri, email } = await obtainCode(url, credentials);
  const { body } = await askForTokens(url, {
    grant_type: "authorization_code",
    code,
    code_verifier: codeVerifier,
    redirect_uri: redirectUri,
  });
  return {
    ...callerFor(url, body.access_token),
    email,
    refreshToken: body.refresh_token as string,
  };
}
