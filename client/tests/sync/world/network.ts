import axios, { type AxiosAdapter, AxiosError } from "axios";
import { json, type Request, type Response, SERVER_URL } from "./server";
import type { Tab } from "./tab";

/** What becomes of one request. By default it arrives once, and is answered. */
export interface Fate {
  /** When each copy reaches the server. The first one's reply is the answer. */
  arrivesAfterMs?: number[];
  replyAfterMs?: number;
  /** Comes back in place of the server's reply, whether or not the request arrived. */
  instead?: Response | "silence";
}

const LEG_MS = 30;

export const portalPage = (status: number): Response => ({
  status,
  body: "<!doctype html><title>Crew Wi-Fi</title><form>Buy a voucher</form>",
});

export const refusal = (status: number, code: string, headers = {}): Response =>
  json(status, { code, message: `Refused with ${status}.`, field: null }, headers);

/** The request never reaches the server. */
export const answeredWith = (instead: Response | "silence"): Fate => ({
  arrivesAfterMs: [],
  instead,
});

export const REPLY_LOST: Fate = { instead: "silence" };

/** Stands under the real axios instance, so its interceptors and the token logic all run. */
export function adapterFor(tab: Tab): AxiosAdapter {
  const { device } = tab;
  const { world } = device;
  return (config) =>
    new Promise((resolve, reject) => {
      if (!tab.isAlive) return;
      if (device.link === "down") return reject(new AxiosError("Network Error", "ERR_NETWORK"));
      const headers = Object.entries(config.headers.toJSON(true));
      const request: Request = {
        method: config.method!.toUpperCase(),
        path: (config.params ? axios.getUri(config) : (config.baseURL ?? "") + config.url).slice(
          SERVER_URL.length,
        ),
        headers: Object.fromEntries(headers.map(([name, text]) => [name.toLowerCase(), `${text}`])),
        body: config.data,
      };
      if (!request.body) delete request.headers["content-type"];

      const cancelTimeout = tab.after(config.timeout!, () =>
        reject(new AxiosError("timeout", "ECONNABORTED", config)),
      );
      function deliver(answer: Response): void {
        if (world.crashesAt(tab)) return device.closeTab(tab);
        cancelTimeout();
        const { status, body, headers = {} } = answer;
        const response = { status, statusText: "", data: body, headers, config };
        if (config.validateStatus?.(status) ?? true) resolve(response);
        else reject(new AxiosError(`Status ${status}`, undefined, config, null, response));
      }

      const fate =
        device.link === "portal" ? answeredWith(portalPage(200)) : world.fateOf(request, tab);
      const { arrivesAfterMs = [LEG_MS], replyAfterMs = LEG_MS, instead } = fate;
      const reply = (real?: Response) => {
        const answer = instead ?? real;
        if (answer && answer !== "silence") tab.after(replyAfterMs, () => deliver(answer));
      };
      if (arrivesAfterMs.length === 0) reply();
      arrivesAfterMs.forEach((ms, copy) =>
        world.time.after(ms, async () => {
          const real = await world.serve(request, tab);
          if (copy === 0) reply(real);
        }),
      );
    });
}
