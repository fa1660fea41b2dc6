import type { Report } from "@maritime/domain/requests/report";
import type { PageQuery } from "@maritime/domain/requests/search";
import type { BoardChanges, BoardRequest, BoardThread } from "@maritime/domain/requests/wire";
import type { AxiosRequestConfig } from "axios";
import { api } from "@/session/session";
import type { AccountRef } from "@/session/state";
import type { FeedParts } from "./boardFeed";

export interface BoardApi extends Pick<FeedParts, "fetchChanges"> {
  fetchPage(query: Partial<PageQuery>): Promise<BoardRequest[]>;
  fetchRequest(id: string): Promise<BoardRequest>;
  markRead(thread: BoardThread, position: number): Promise<unknown>;
  setBlocked(memberId: string, blocked: boolean): Promise<unknown>;
  report(report: Report): Promise<unknown>;
}

const hasField = (name: string) => (body: unknown) =>
  typeof body === "object" && body !== null && name in body;

/** The board's calls, as one account and no other. */
export function boardApi(account: AccountRef): BoardApi {
  /** A Wi-Fi portal answers 200 too, so an answer counts only if it has the expected shape. */
  async function call<Answer>(config: AxiosRequestConfig, isOurs: (body: unknown) => boolean) {
    const { data } = await api.request<Answer>({ ...config, account });
    if (!isOurs(data)) throw new Error("The answer did not come from the server.");
    return data;
  }

  return {
    fetchChanges: (params) => call<BoardChanges>({ url: "/board", params }, hasField("replaces")),
    fetchPage: (params) => call({ url: "/requests", params }, Array.isArray),
    fetchRequest: (id) =>
      call({ url: `/requests/${encodeURIComponent(id)}` }, hasField("revision")),
    markRead({ requestId, responderId }, position) {
      const url = `/requests/${requestId}/threads/${responderId}/read`;
      return call({ method: "PUT", url, data: { position } }, hasField("position"));
    },
    setBlocked: (memberId, blocked) =>
      call({ method: blocked ? "PUT" : "DELETE", url: `/blocks/${memberId}` }, Array.isArray),
    report: (data) => call({ method: "POST", url: "/reports", data }, hasField("targetId")),
  };
}
