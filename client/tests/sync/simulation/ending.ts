import { orderLikes } from "@maritime/domain/ports/likes";
import { isSameJson } from "@maritime/domain/records/content";
import type { Row } from "@/sync/engine/row";
import { type Device, keysOf } from "../world/device";
import type { Tab } from "../world/tab";
import type { World } from "../world/world";
import { type Act, type Ledger, stampOf } from "./ledger";
import { ALL_COLLECTIONS, type Members } from "./member";
import type { Watch } from "./watch";

const LINKS = ["vesselId", "estimateId", "voyageId", "requestId"];
/** Several times the longest backoff. */
const PATIENCE_MS = 30 * 60_000;

/** Once faults stop: lets everything drain, settles what needs attention, and checks the outcome. */
export class Ending {
  constructor(
    private readonly world: World,
    private readonly ledger: Ledger,
    private readonly watch: Watch,
    private readonly members: Members,
    private readonly accounts: string[],
  ) {}

  /** Signs each device in, and waits until only stuck records and their dependants are left. */
  async drain(isStuck: (row: Row) => boolean): Promise<void> {
    for (const device of this.world.devices) await this.signIn(device, this.accountFor(device));
    const waiting = () =>
      this.world.tabs.flatMap((tab) => {
        const drafts = tab.accountId ? tab.engine.index.drafts() : [];
        const mayWait = (row: Row) =>
          row.problem || isStuck(row) || drafts.some((other) => dependsOn(row, other));
        return drafts.filter((row) => !mayWait(row));
      });
    await this.world.time.until(() => waiting().length === 0, PATIENCE_MS);
    const [late] = waiting();
    this.watch.require(!late, 8, `${late?.kind}/${late?.id} waits for no reason`);
  }

  async settleEverything(): Promise<void> {
    const { devices, time } = this.world;
    for (let round = 0; round < 12 && !this.watch.violation; round++) {
      for (const device of devices) await this.signIn(device, this.accountFor(device));
      for (const tab of this.world.tabs) tab.wake();
      await time.pass(1000);
      const isBusy = ({ sync }: Tab) => sync.status.pendingCount > 0 && !sync.status.attentionCount;
      await time.until(() => !this.world.tabs.some(isBusy), PATIENCE_MS);

      const hasWork = (device: Device) => this.accountsWithWork(device).length > 0;
      if (!devices.some(hasWork) && this.isLevel()) return;
      for (const [tab] of devices.map(({ tabs }) => tabs)) {
        const rows = tab?.accountId ? tab.engine.index.drafts() : [];
        for (const row of rows) if (row.problem) this.members.settle(tab!, row, true);
      }
      // Long enough for any wait that the server imposed.
      await time.pass(round < 4 ? 1000 : 100_000);
    }
    const drafts = devices.flatMap((device) => this.accountsWithWork(device));
    this.watch.require(drafts.length === 0, 2, `drafts of ${drafts} are left`);
  }

  async check(): Promise<void> {
    const { ledger, watch, world } = this;
    const isReplaced = (act: Act) =>
      ledger
        .of(act.record, act.device)
        .some((later) => later.stamp > act.stamp && (later.wasStored || later.isDeletion));
    const onServer = watch.serverRows();
    for (const act of ledger.acts) {
      if (!act.isConfirmed || ledger.deletedAccounts.has(act.record.split("/")[0]!)) continue;
      // A record that never left the device is deleted with no call.
      const wasNeverSent = !ledger.of(act.record, act.device).some((other) => other.hasLanded);
      const isDone = act.isDeletion && (!onServer.get(act.record)?.value || wasNeverSent);
      const isSafe = act.hasLanded || act.isGivenUp || isDone || isReplaced(act);
      watch.require(isSafe, 1, `save ${act.stamp} of ${act.record} was lost`);
    }
    for (const { device, account, text } of watch.damaged) {
      const isKept =
        ledger.deletedAccounts.has(account) || [...device.stored.values()].includes(text);
      watch.require(isKept, 1, `an unreadable row of ${device.name} was overwritten`);
    }
    for (const { device, record } of watch.debts) {
      watch.require(false, 11, `${device.name} kept ${record} to itself`);
    }
    for (const tab of world.tabs) {
      watch.require(!tab.accountId || this.equalsServer(tab), 2, `${tab.device.name} differs`);
      watch.require(!tab.accountId || this.hasBoard(tab), 5, `${tab.device.name}'s board differs`);
    }
    const stamps = [...onServer.values()].flatMap(({ value }) => stampOf(value) ?? []);
    watch.require(new Set(stamps).size === stamps.length, 5, "a save exists twice");
    await this.checkDerivedFields();
  }

  private isLevel(): boolean {
    const isLevel = (tab: Tab) => !tab.accountId || (this.equalsServer(tab) && this.hasBoard(tab));
    const isOwed = ({ device, record }: { device: Device; record: string }) =>
      !record.startsWith(`${device.tabs[0]?.accountId}/`);
    return this.world.tabs.every(isLevel) && !this.watch.debts.some(isOwed);
  }

  private equalsServer(tab: Tab): boolean {
    const rows = this.world.server.rows(tab.accountId!).filter(({ value }) => value);
    return ALL_COLLECTIONS.every((collection) => {
      const expected = rows.filter((row) => row.collection === collection);
      const newestFirst = expected.sort((a, b) => b.counter - a.counter).map(({ value }) => value);
      return isSameJson(tab.shown(collection), newestFirst);
    });
  }

  private hasBoard({ board, accountId }: Tab): boolean {
    const { server } = this.world;
    const requests = server.query<any>("select id, revision, status from requests");
    const messages = server.query<any>(
      `select m.id from messages m join requests r on r.id = m."requestId"
       where ? in (r."authorId", m."responderId") and r.status != 'removed'`,
      accountId,
    );
    const copy = board?.copy;
    const isCurrent = ({ id, revision, status }: any) =>
      copy?.requests.has(id) ? copy.requests.get(id)!.revision === revision : status !== "open";
    return (
      requests.every(isCurrent) &&
      [...(copy?.requests.keys() ?? [])].every((id) => requests.some((row) => row.id === id)) &&
      messages.length === copy?.messages.size &&
      messages.every(({ id }) => copy.messages.has(id))
    );
  }

  private async checkDerivedFields(): Promise<void> {
    const { server, tabs } = this.world;
    const tab = tabs.find(({ accountId }) => accountId);
    if (!tab) return;
    const ids = (records: readonly any[]) => records.map(({ id }) => id);
    for (const { id, laytimeIds } of await server.read(tab.accountId!, "/api/voyages")) {
      const linked = ids(tab.shown("laytime").filter(({ voyageId }) => voyageId === id)).sort();
      this.watch.require(isSameJson(laytimeIds, linked), 2, `voyage ${id} has other laytimeIds`);
    }
    const likes = ids(tab.shown("liked-ports"));
    const order = orderLikes(likes, tab.shown("liked-order")[0]?.portIds ?? []);
    for (const { id, sortOrder } of await server.read(tab.accountId!, "/api/liked-ports")) {
      this.watch.require(order[sortOrder] === id, 2, `like ${id} has another sortOrder`);
    }
  }

  private accountsWithWork(device: Device): string[] {
    return this.accounts
      .filter((account) => !this.ledger.deletedAccounts.has(account))
      .filter((account) => device.rows(account).some(({ draft }) => draft));
  }

  /** The account that is signed in, until another has work waiting on the device and it has none. */
  private accountFor(device: Device): string {
    const current = device.tabs[0]?.session.state.accountId;
    const owing = this.watch.debts.filter((debt) => debt.device === device);
    const due = [...this.accountsWithWork(device), ...owing.map((d) => d.record.split("/")[0]!)];
    const standing = this.accounts.filter((account) => !this.ledger.deletedAccounts.has(account));
    const choices = due.length > 0 ? due : standing;
    return current && choices.includes(current) ? current : choices[0]!;
  }

  private async signIn(device: Device, account: string): Promise<void> {
    const { time } = this.world;
    const tab = device.tabs[0] ?? device.openTab();
    // A tab may have closed between changing the sign-in and telling the other.
    await time.finish(Promise.all(device.tabs.map(({ session }) => session.load())));
    const { accountId, hasToken } = tab.session.state;
    if (accountId && hasToken && this.ledger.deletedAccounts.has(accountId)) {
      tab.wake();
      await time.until(() => !tab.session.state.accountId, PATIENCE_MS);
      const left =
        device.rows(accountId).length + Number(device.stored.has(keysOf(accountId).marks));
      this.watch.require(left === 0, 9, `${device.name} kept records of a deleted account`);
    }
    if (accountId !== account || !hasToken) await time.finish(tab.signIn(account));
    await time.until(() => device.tabs.every((tab) => tab.accountId === account), 60_000);
  }
}

/** Whether one draft may have to wait for another: a child, a vessel's deletion, a later message. */
function dependsOn(row: Row, other: Row): boolean {
  const names = (from: Row, id: unknown) =>
    [from.draft, from.sent, from.server].some((part) =>
      LINKS.some((link) => part?.value?.[link] === id),
    );
  if (row.kind === "vessels") return other.kind === "voyages" && names(other, row.id);
  const isEarlierMessage = other.kind === "messages" && other.draft!.queue < row.draft!.queue;
  return names(row, other.id) || (row.kind === "messages" && isEarlierMessage);
}
