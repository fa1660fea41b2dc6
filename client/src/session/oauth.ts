import { apiResource, CLIENT_ID, REVOKE_PATH, TOKEN_PATH } from "@maritime/domain/accounts/oauth";
import { type AxiosInstance, isAxiosError } from "axios";
import { jwtDecode } from "jwt-decode";
import type { AccountRef } from "./state";

/** How long a person is left watching a spinner. */
export const PATIENCE_MS = 15_000;

const RENEW_EARLY_MS = 60_000;

export interface Tokens extends AccountRef {
  accessToken: string;
  refreshToken: string;
  /** By the device's own clock, so it holds even when that clock is wrong. */
  renewAt: number;
}

interface TokenAnswer {
  access_token: string;
  refresh_token: string;
  expires_in: number;
}

function postForm<Answer>(http: AxiosInstance, url: string, fields: Record<string, string>) {
  const body = new URLSearchParams({ client_id: CLIENT_ID, ...fields }).toString();
  return http.post<Answer>(url, body, {
    anonymous: true,
    timeout: PATIENCE_MS,
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
  });
}

/** Spends a code or a refresh token. Null if the server refuses it; throws if it gave no verdict. */
export async function requestTokens(
  http: AxiosInstance,
  clock: () => number,
  serverUrl: string,
  grant: Record<string, string>,
): Promise<Tokens | null> {
  try {
    const fields = { ...grant, resource: apiResource(serverUrl) };
    const { data } = await postForm<TokenAnswer | null>(http, serverUrl + TOKEN_PATH, fields);
    // A Wi-Fi portal answers 200 as well.
    if (!data?.access_token || !data.refresh_token) throw new Error("The server did not answer.");
    const { sub, iat, exp } = jwtDecode<{ sub: string; iat: number; exp: number }>(
      data.access_token,
    );
    // The repeat of a lost answer carries the first token, with what is left of its life.
    const lifeMs = Math.min(exp - iat, data.expires_in) * 1000;
    return {
      serverUrl,
      accountId: sub,
      accessToken: data.access_token,
      refreshToken: data.refresh_token,
      renewAt: clock() + lifeMs - RENEW_EARLY_MS,
    };
  } catch (error) {
    const verdict: unknown = isAxiosError(error) && error.response?.data?.error;
    if (typeof verdict === "string" && verdict.startsWith("invalid_")) return null;
    throw error;
  }
}

export async function revokeTokens(http: AxiosInstance, tokens: Tokens): Promise<void> {
  await postForm(http, tokens.serverUrl + REVOKE_PATH, { token: tokens.refreshToken });
}
