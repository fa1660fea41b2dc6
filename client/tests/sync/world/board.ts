import type { BoardChanges } from "@maritime/domain/requests/wire";
import { type BoardCopy, type BoardEvent, emptyBoard, lostInRestore } from "@/requests/boardCopy";
import { BoardFeed } from "@/requests/boardFeed";
import { BoardStorage } from "@/requests/boardStorage";
import type { LandedWrite } from "@/sync/device";
import type { Engine } from "@/sync/engine/engine";
import type { Tab } from "./tab";

/** The board's own feed and storage, wired as the app wires them but on the tab's virtual time. */
export class TabBoard {
  copy: BoardCopy | null = null;
  private readonly opened: Promise<{ feed: BoardFeed; save(): Promise<void> }>;

  constructor(
    private readonly tab: Tab,
    readonly engine: Engine,
  ) {
    const storage = new BoardStorage(engine.cache);
    const loading = storage.load().catch(() => ({ copy: emptyBoard(), asOf: null, reads: {} }));
    this.opened = loading.then((stored) => {
      const copy = (this.copy = stored.copy);
      const feed = new BoardFeed(copy, {
        memberId: engine.account.accountId,
        fetchChanges: (params) => this.fetchChanges(params),
        beforeApplying: (changes) => this.queueAgain(copy, changes),
      });
      return { feed, save: () => storage.save(stored) };
    });
  }

  hear(event: BoardEvent): void {
    void this.opened.then(({ feed }) => feed.hear(event));
  }

  async keep({ kind, row }: LandedWrite): Promise<void> {
    const { feed, save } = await this.opened;
    feed.hear({
      name: kind === "requests" ? "request:updated" : "message:new",
      data: row,
    } as never);
    void this.catchUp();
    await save();
  }

  async catchUp(): Promise<void> {
    const { feed, save } = await this.opened;
    await feed
      .catchUp()
      .then(save)
      .catch(() => {});
  }

  private async fetchChanges(params: object): Promise<BoardChanges> {
    const { data } = await this.tab.http.get("/board", { params, account: this.engine.account });
    if (data?.replaces === undefined) throw new Error("The answer did not come from the server.");
    return data;
  }

  private async queueAgain(copy: BoardCopy, changes: BoardChanges): Promise<void> {
    const { account, edits, index } = this.engine;
    const { requests, messages } = lostInRestore(copy, changes, account.accountId);
    for (const { post, version } of requests) {
      if (index.get({ kind: "requests", id: post.id })?.draft) continue;
      await edits.save("requests", [{ value: post, base: { version } }]);
    }
    for (const message of messages) {
      if (!index.get({ kind: "messages", id: message.id })) await edits.saveMessage(message, false);
    }
  }
}
