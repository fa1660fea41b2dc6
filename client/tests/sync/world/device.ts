import type { KeyValueStorage, StorageEntry } from "@/platform/keyValueStorage";
import type { TabLink } from "@/platform/tabLink";
import { accountKeys, rowNameIn } from "@/sync/engine/keys";
import type { Row } from "@/sync/engine/row";
import { RowFormat } from "@/sync/engine/rowFormat";
import { SERVER_URL } from "./server";
import { Tab } from "./tab";
import type { World } from "./world";

interface LockRequest {
  tab: Tab;
  grant(): void;
}

export const keysOf = (accountId: string) => accountKeys({ serverUrl: SERVER_URL, accountId });

/** A phone, or a browser with its tabs: what outlives a crash, and what tabs share. */
export class Device {
  readonly stored = new Map<string, string>();
  tabs: Tab[] = [];
  link: "up" | "down" | "portal" = "up";
  isFull = false;
  canList = true;
  sharesLocks = true;
  clockErrorMs = 0;
  format = new RowFormat();
  private readonly locks = new Map<string, LockRequest[]>();
  private readonly listeners = new Set<{ tab: Tab; topic: string; hear(message: unknown): void }>();

  constructor(
    readonly world: World,
    readonly name: string,
  ) {}

  openTab(): Tab {
    const tab = new Tab(this);
    this.tabs.push(tab);
    return tab;
  }

  /** Nothing that the tab was waiting for ever resolves, and its locks pass on. */
  closeTab(tab: Tab): void {
    tab.isAlive = false;
    this.tabs = this.tabs.filter((other) => other !== tab);
    for (const [name, queue] of this.locks) {
      const rest = queue.filter((request) => request.tab !== tab);
      this.locks.set(name, rest);
      if (rest[0] !== queue[0]) rest[0]?.grant();
    }
  }

  /** The account's readable rows, as stored. */
  rows(accountId: string): Row[] {
    const keys = keysOf(accountId);
    return [...this.stored]
      .filter(([key]) => key.startsWith(keys.rows))
      .flatMap(([key, text]) => this.format.decode(rowNameIn(keys, key), text) ?? []);
  }

  tabLinkFor(tab: Tab): TabLink {
    return {
      exclusive: async (shared, task) => {
        const name = this.sharesLocks ? shared : `${this.tabs.indexOf(tab)}/${shared}`;
        await new Promise<void>((grant) => {
          const queue = [...(this.locks.get(name) ?? []), { tab, grant }];
          if (!tab.isAlive) return;
          this.locks.set(name, queue);
          if (queue.length === 1) grant();
        });
        try {
          return await task();
        } finally {
          const queue = this.locks.get(name)!;
          if (queue[0]?.tab === tab) {
            queue.shift();
            queue[0]?.grant();
          }
        }
      },
      tell: (topic, message) => {
        for (const listener of this.listeners) {
          if (listener.tab === tab || listener.topic !== topic) continue;
          listener.tab.after(this.world.dice.below(20), () => {
            if (this.listeners.has(listener)) listener.hear(message);
          });
        }
      },
      listen: (topic, hear) => {
        const listener = { tab, topic, hear };
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
      },
    };
  }

  /** Each call takes a moment, runs in the order given, and may be the tab's last. */
  storageFor(tab: Tab): KeyValueStorage {
    const { world, stored } = this;
    const step = <Result>(work: (isCutShort: boolean) => Result) =>
      new Promise<Result>((resolve, reject) =>
        tab.after(1, () => {
          const crashes = world.crashesAt(tab);
          try {
            const result = work(crashes);
            if (!crashes) resolve(result);
          } catch (error) {
            if (!crashes) reject(error);
          }
          if (crashes) this.closeTab(tab);
        }),
      );
    const write = (entries: [string, string | null][]) =>
      step((isCutShort) => {
        const fails = this.isFull && entries.some(([, text]) => text !== null);
        const share = isCutShort || (fails && entries.length > 1) ? 0.5 : fails ? 0 : 1;
        for (const [key, text] of entries) {
          if (share < 1 && !world.dice.chance(share)) continue;
          if (text === null) stored.delete(key);
          else stored.set(key, text);
          world.onStored(this, key, text);
        }
        if (fails) throw new Error("QuotaExceededError");
      });
    return {
      get: (key) => step(() => stored.get(key) ?? null),
      getMany: (keys) => step(() => keys.map((key) => stored.get(key) ?? null)),
      entries: (prefix) =>
        step((): StorageEntry[] => {
          if (!this.canList) throw new Error("UnknownError");
          return [...stored].filter(([key]) => key.startsWith(prefix));
        }),
      set: (key, text) => write([[key, text]]),
      setMany: write,
      remove: (key) => write([[key, null]]),
      removeMany: (keys) => write(keys.map((key) => [key, null])),
    };
  }
}
