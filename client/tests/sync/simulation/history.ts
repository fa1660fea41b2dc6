import type { Row } from "@/sync/engine/row";
import { type Device, keysOf } from "../world/device";
import { answeredWith, type Fate, portalPage, refusal, REPLY_LOST } from "../world/network";
import { type Backup, json, type Request, type SimServer } from "../world/server";
import type { Tab } from "../world/tab";
import { World } from "../world/world";
import { Ending } from "./ending";
import { Ledger, recordKey, stampOf } from "./ledger";
import { ALL_COLLECTIONS, Members } from "./member";
import { type Violation, Watch } from "./watch";

type Choices<Choice> = [weight: number, choice: Choice][];

const ACCOUNTS = ["ann", "bob"];
const STEPS = 32;
const YEAR_MS = 365 * 86_400_000;

/** One seeded history: three devices, two accounts, and everything that can go wrong between them. */
class History {
  private readonly ledger = new Ledger();
  private readonly watch: Watch;
  private readonly members: Members;
  private backup: Backup | null = null;
  /** Saves that the server fails on, or refuses, every time. */
  private readonly cursed = new Map<number, 500 | 422>();
  private readonly signingOut = new Set<Device>();
  private readonly lastFaults = new Map<Device, Fate | false>();
  private faultRate = 0;

  constructor(private readonly world: World) {
    this.watch = new Watch(world, this.ledger, ACCOUNTS);
    this.members = new Members(this.ledger, world.dice);
  }

  async run(): Promise<Violation | null> {
    const { world, watch } = this;
    const { dice, time } = world;
    for (const account of ACCOUNTS) await world.server.addAccount(account);
    for (const account of ["ann", "ann", "bob"]) await world.addDevice(account);

    // Something for two devices to disagree about.
    for (const kind of ["vessels", "voyages"] as const) {
      this.members.create(world.tabs[0]!, kind);
      await time.pass(10);
    }
    await time.pass(500);

    // Each history leans its own way, which reaches further than one blend of everything would.
    const lean = <Choice>(choices: Choices<Choice>): Choices<Choice> =>
      choices.map(([weight, choice]) => [weight * dice.pick([0, 1, 1, 3])!, choice]);
    const acts = lean(this.acts());
    const mishaps = lean(this.mishaps());
    const crashRate = dice.pick([0, 0.004, 0.02])!;
    this.faultRate = dice.pick([0.03, 0.15, 0.35])!;
    world.fateOf = (request, tab) => this.fateOf(request, tab);
    world.crashesAt = () => dice.chance(crashRate);
    world.eventDelays = () => dice.pick([[], [], [30], [30], [30, 900], [4000]])!;

    for (let step = 0; step < STEPS && !watch.violation; step++) {
      const device = dice.pick([...world.devices, ...world.devices.slice(0, 2)])!;
      const tab = dice.pick(device.tabs);
      if (!tab) device.openTab();
      else if (!tab.session.state.hasToken && dice.chance(0.6)) this.signIn(tab);
      else if (dice.chance(0.25)) await this.choose(mishaps)?.(tab);
      else if (tab.accountId) this.choose(acts)?.(tab);
      await time.pass(dice.pick([0, 2, 10, 40, 200, 200, 1500, 35_000])!);
    }
    if (!watch.violation) await this.end();
    for (const tab of world.tabs) tab.device.closeTab(tab);
    return watch.violation;
  }

  private async end(): Promise<void> {
    const { world, ledger, watch } = this;
    this.faultRate = 0;
    world.crashesAt = () => false;
    world.eventDelays = () => [];
    for (const device of world.devices) Object.assign(device, { link: "up", isFull: false });
    world.server.reviveSignIns();
    const ending = new Ending(world, ledger, watch, this.members, ACCOUNTS);
    // Every delayed request arrives, and every call under way is answered or times out.
    await world.time.pass(70_000);

    const isStuck = (row: Row) => this.cursed.get(stampOf(row.sent?.value) ?? 0) === 500;
    await ending.drain(isStuck);
    for (const [stamp, status] of this.cursed) if (status === 500) this.cursed.delete(stamp);
    await ending.settleEverything();
    await ending.check();
  }

  private choose<Choice>(choices: Choices<Choice>): Choice | undefined {
    let left = this.world.dice.next() * choices.reduce((sum, [weight]) => sum + weight, 0);
    return choices.find(([weight]) => (left -= weight) < 0)?.[1];
  }

  private acts(): Choices<(tab: Tab) => unknown> {
    const { members } = this;
    const { dice } = this.world;
    return [
      [4, (tab) => members.create(tab, dice.pick(ALL_COLLECTIONS)!)],
      [2, (tab) => members.create(tab, "vessels")],
      [4, (tab) => members.edit(tab)],
      [1, (tab) => members.openForm(tab)],
      [3, (tab) => members.saveOpenForm(tab)],
      [2, (tab) => members.remove(tab)],
      [2, (tab) => members.deleteOrRestoreVessel(tab)],
      [3, (tab) => members.startOrEndVoyage(tab)],
      [2, (tab) => members.toggleLike(tab)],
      [1, (tab) => members.reorderLikes(tab)],
      [1, (tab) => members.post(tab)],
      [1, (tab) => members.editPost(tab)],
      [2, (tab) => members.message(tab)],
      [1, (tab) => members.changeOrWithdraw(tab)],
      [2, (tab) => this.settleOne(tab)],
      [1, (tab) => tab.wake()],
    ];
  }

  private mishaps(): Choices<(tab: Tab) => unknown> {
    const { dice, server } = this.world;
    return [
      [5, (tab) => this.changeLink(tab.device)],
      [2, (tab) => tab.device.closeTab(tab)],
      [2, ({ device }) => device.tabs.length < 2 && device.openTab()],
      [2, ({ device }) => (device.isFull = !device.isFull && dice.chance(0.6))],
      [1, ({ device }) => (device.clockErrorMs = dice.pick([-YEAR_MS, 0, YEAR_MS])!)],
      [1, () => server.expireAccessTokens()],
      [1, () => server.expireSignIns()],
      [1, (tab) => this.signOut(tab)],
      [1, ({ device }) => this.damageRow(device)],
      [2, () => this.cursed.set(this.ledger.acts.length + 1, dice.chance(0.5) ? 500 : 422)],
      [5, () => this.backUpOrRestore()],
      [0.4, () => this.deleteAccount()],
    ];
  }

  private fateOf(request: Request, { device }: Tab): Fate {
    const { dice } = this.world;
    const record = this.watch.recordIn(request);
    const curse = record && this.cursed.get(stampOf(JSON.parse(request.body ?? "null")) ?? 0);
    if (curse === 422) this.watch.refused.add(`${device.name}/${record}`);
    if (curse) return answeredWith(refusal(curse, curse === 422 ? "INVALID" : "BUSY"));
    if (request.path.startsWith("/auth/")) return dice.chance(this.faultRate) ? this.fault() : {};

    // Faults come in runs, as when a token is refused again just after its renewal.
    const last = this.faultRate > 0 && this.lastFaults.get(device);
    const fault = last && dice.chance(0.3) ? last : dice.chance(this.faultRate) && this.fault();
    this.lastFaults.set(device, fault);
    return fault || {};
  }

  private fault(): Fate {
    const { dice } = this.world;
    const late = () => dice.pick([200, 3000, 20_000, 45_000])!;
    const retryAfter = dice.pick([{}, { "retry-after": "40" }]);
    return this.choose<Fate>([
      [2, answeredWith("silence")],
      [4, REPLY_LOST],
      [2, { arrivesAfterMs: [late()] }],
      [2, { replyAfterMs: late() }],
      [3, { arrivesAfterMs: [30, late()] }],
      [1, { instead: portalPage(502) }],
      [1, answeredWith(portalPage(dice.pick([200, 302, 401, 403, 404, 511])!))],
      [1, answeredWith(json(dice.pick([200, 403])!, { code: "PORTAL", message: "Log in" }))],
      [1, { instead: refusal(500, "BUSY") }],
      [2, answeredWith(refusal(dice.pick([408, 429, 500, 503])!, "BUSY", retryAfter))],
      [2, answeredWith(refusal(401, "TOKEN_EXPIRED"))],
    ])!;
  }

  private settleOne(tab: Tab): void {
    const row = this.world.dice.pick(tab.engine.index.drafts().filter(({ problem }) => problem));
    if (row) this.members.settle(tab, row);
  }

  private changeLink(device: Device): void {
    device.link = device.link === "up" ? this.world.dice.pick(["down", "portal"] as const)! : "up";
    for (const tab of device.tabs) {
      if (device.link === "up") tab.wake();
      if (device.link === "down") tab.sync.engine?.loop.doubtLink();
    }
  }

  private signIn(tab: Tab): void {
    const { dice } = this.world;
    const same = dice.chance(0.8) && tab.session.state.accountId;
    tab.signIn(same || dice.pick(ACCOUNTS)!).catch(() => {});
  }

  private signOut(tab: Tab): void {
    const { accountId, device } = tab;
    this.members.forms = this.members.forms.filter((form) => form.device !== device);
    this.watch.forgive(device, `${accountId}/`);
    this.signingOut.add(device);
    const done = () => this.signingOut.delete(device);
    tab.sync.signOut().then(done, done);
  }

  /** While the app is not running. */
  private damageRow(device: Device): void {
    const account = this.world.dice.pick(ACCOUNTS)!;
    const row = this.world.dice.pick(device.rows(account));
    if (!row) return;
    for (const tab of device.tabs) device.closeTab(tab);
    const key = `${keysOf(account).rows}${row.kind}/${row.id}`;
    const text = device.stored.get(key)!.slice(0, 40);
    device.stored.set(key, text);
    this.watch.damaged.push({ device, account, text });
    const record = recordKey(account, row.kind, row.id);
    this.ledger.giveUp(record, device);
    this.ledger.mayConflict.add(record);
    this.watch.forgive(device, record);
  }

  private backUpOrRestore(): void {
    const { server } = this.world;
    if (this.ledger.hasRestored || this.ledger.deletedAccounts.size > 0) return;
    if (!this.backup) return void (this.backup = server.backUp());
    server.restore(this.backup);
    this.watch.noteRestore();
    for (const device of this.signingOut) this.watch.forgive(device, "");
  }

  private async deleteAccount(): Promise<void> {
    if (this.ledger.hasRestored || this.ledger.deletedAccounts.size > 0) return;
    const account = this.world.dice.pick(ACCOUNTS)!;
    this.ledger.deletedAccounts.add(account);
    await this.world.server.deleteAccount(account);
    this.watch.reread();
  }
}

/** Runs one seed. Gives the first invariant that it broke, if any. */
export function runHistory(server: SimServer, seed: number): Promise<Violation | null> {
  return new History(new World(server, seed)).run();
}
