import { type AxiosInstance, type AxiosResponse, isAxiosError } from "axios";
import type { AccountRef } from "./state";

declare module "axios" {
  interface AxiosRequestConfig {
    /** Send only as this account, or not at all. By default, whoever is signed in at the call. */
    account?: AccountRef;
    /** The call names its own address and credentials. */
    anonymous?: boolean;
    isRetry?: boolean;
  }
}

export interface TokenSource {
  currentAccount(): AccountRef;
  getAccessToken(account: AccountRef): Promise<string>;
  renewAccessToken(rejected: string, account: AccountRef): Promise<string>;
  /** Hears the code of each refusal, and null for each success. */
  heed(code: string | null, account: AccountRef): void;
}

/** Sends calls to the account's server with its token, and repeats one once after a 401. */
export function attachBearer(http: AxiosInstance, source: TokenSource): void {
  http.interceptors.request.use(async (config) => {
    if (config.anonymous) return config;
    config.account ??= source.currentAccount();
    config.baseURL = `${config.account.serverUrl}/api`;
    config.headers.Authorization = `Bearer ${await source.getAccessToken(config.account)}`;
    return config;
  });

  async function inspect(response: AxiosResponse, error?: unknown): Promise<AxiosResponse> {
    const { config, status, data } = response;
    // A caller's `validateStatus` may hand a refusal over as a success.
    const code: unknown = status >= 400 ? data?.code : null;
    if (config.account && typeof code === "string") {
      if (status === 401 && !config.isRetry) {
        const rejected = String(config.headers.Authorization).replace("Bearer ", "");
        await source.renewAccessToken(rejected, config.account);
        return http.request({ ...config, isRetry: true });
      }
      source.heed(code, config.account);
    } else if (config.account && status < 300 && typeof data === "object") {
      source.heed(null, config.account);
    }
    if (error) throw error;
    return response;
  }

  http.interceptors.response.use(inspect, (error: unknown) =>
    isAxiosError(error) && error.response ? inspect(error.response, error) : Promise.reject(error),
  );
}
