import type { ServerConfig } from "@maritime/domain/accounts/account";
import { apiResource, AUTHORIZE_PATH, CLIENT_ID, SCOPES } from "@maritime/domain/accounts/oauth";
import { AuthRequest, Prompt } from "expo-auth-session";
import { proxy, type Snapshot, useSnapshot } from "valtio";
import { allowedServer } from "@/account/allowedServer";
import { secrets } from "@/platform/secrets";
import { signInPage } from "@/platform/signInPage";
import { PATIENCE_MS } from "@/session/oauth";
import { explainFailure } from "@/session/refusals";
import { api, session } from "@/session/session";

/** Stored, because the system may close the app while the sign-in page is in front of it. */
const PENDING_KEY = "session.pending";

interface Pending {
  state: string;
  serverUrl: string;
  codeVerifier: string;
  returnTo: string;
}

interface SignInState {
  busy: boolean;
  failure: string | null;
  /** The screen that the member was on their way to. */
  returnTo: string;
}

export const signInState = proxy<SignInState>({ busy: false, failure: null, returnTo: "/" });

const answered = new Set<string>();
let stepsUnderWay = 0;

/** Shows a spinner during `work`, and then the reason it gives or throws, if any. */
async function step(work: () => Promise<string | void>): Promise<void> {
  stepsUnderWay++;
  Object.assign(signInState, { busy: true, failure: null });
  const failure = await work().catch(explainFailure);
  if (failure) signInState.failure = failure;
  signInState.busy = --stepsUnderWay > 0;
}

async function objectionTo(serverUrl: string): Promise<string | undefined> {
  const { error } = allowedServer.safeParse(serverUrl);
  if (error) return error.issues[0]?.message;
  const { data } = await api.get<Partial<ServerConfig> | null>(`${serverUrl}/api/config`, {
    anonymous: true,
    timeout: PATIENCE_MS,
  });
  if (data?.product !== "maritime-toolkit") {
    return "Something else answered. Check the server's address, or log in to this Wi-Fi first.";
  }
  if (data.publicUrl !== serverUrl && serverUrl.startsWith("https:")) {
    return `This server signs members in at ${data.publicUrl}. Use that address.`;
  }
}

export function startSignIn(returnTo: string): Promise<void> {
  return step(async () => {
    const { serverUrl } = session.state;
    const objection = await objectionTo(serverUrl);
    if (objection) return objection;

    const request = new AuthRequest({
      clientId: CLIENT_ID,
      redirectUri: signInPage.redirectUri,
      scopes: SCOPES,
      prompt: Prompt.Login,
      extraParams: { resource: apiResource(serverUrl) },
    });
    await request.getAuthRequestConfigAsync();
    const { state, codeVerifier = "" } = request;
    const pending: Pending = { state, codeVerifier, serverUrl, returnTo };
    await secrets.set(PENDING_KEY, JSON.stringify(pending));

    const authorizationEndpoint = serverUrl + AUTHORIZE_PATH;
    try {
      const redirect = await signInPage.open(request, { authorizationEndpoint });
      if (redirect) await takeRedirect(redirect);
    } catch {
      // A managed phone may have no browser, which is no fault of the server or the link.
      return "The sign-in page did not open. Check that this device has a web browser.";
    }
  });
}

function isNewRedirect(url: string): boolean {
  return url.startsWith(signInPage.redirectUri) && !answered.has(url);
}

/** Android hands the same redirect to the browser session and to the app's links. It is used once. */
export async function takeRedirect(url: string): Promise<void> {
  if (!isNewRedirect(url)) return;
  answered.add(url);
  await step(async () => {
    const answer = new URLSearchParams(/\?([^#]*)/.exec(url)?.[1]);
    const pending = JSON.parse((await secrets.get(PENDING_KEY)) ?? "null") as Pending | null;
    const code = answer.get("code");
    const unfinished = "Sign-in did not finish. Try again.";
    if (!code || pending?.state !== answer.get("state")) {
      await session.load();
      // Reloading the page that the redirect opened is no failure.
      return session.state.hasToken ? undefined : unfinished;
    }

    signInState.returnTo = pending.returnTo;
    await secrets.remove(PENDING_KEY);
    const { redirectUri } = signInPage;
    if (!(await session.finishSignIn({ ...pending, code, redirectUri }))) return unfinished;
  });
}

export function useSignIn(): Snapshot<SignInState> {
  return useSnapshot(signInState);
}
