import type { AxiosInstance } from "axios";
import type { AccountRef } from "@/session/state";
import type { Send } from "@/sync/engine/calls";

const TIMEOUT_MS = 30_000;
/** A large record gets the time that it needs on a link of 16 kbit/s. */
const MS_PER_BYTE = 0.5;

/** Sends through the shared axios instance, as this account or not at all. */
export function sendAs(http: AxiosInstance, account: AccountRef): Send {
  return async ({ method, path, headers, body }) => {
    const response = await http.request<unknown>({
      account,
      method,
      url: path,
      headers,
      data: body,
      timeout: TIMEOUT_MS + Math.round(JSON.stringify(body ?? null).length * MS_PER_BYTE),
      validateStatus: null,
    });
    const retryAfter = response.headers["retry-after"] as string | undefined;
    return { status: response.status, body: response.data, retryAfter };
  };
}
