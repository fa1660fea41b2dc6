import { isLive } from "@maritime/domain/records/content";
import { CONFLICT, counterOf } from "@maritime/domain/records/wire";
import { rowNameIn } from "@/sync/engine/keys";
import { isBoardKind, type Row } from "@/sync/engine/row";
import { type Device, keysOf } from "../world/device";
import type { Request, Response, ServerRow } from "../world/server";
import type { Tab } from "../world/tab";
import { callerOf, type World } from "../world/world";
import { type Act, type Ledger, recordKey, stampOf } from "./ledger";

export class Violation extends Error {
  constructor(
    readonly invariant: number,
    detail: string,
  ) {
    super(`Invariant ${invariant}: ${detail}`);
  }
}

type Held = Pick<ServerRow, "version" | "value">;

/** A copy that the server lost in a restore, and that a device must upload again or flag. */
interface Debt {
  device: Device;
  record: string;
  stamp: number | null;
  /** The saves that were complete by then. Any other replaces the copy knowingly. */
  done: Set<number>;
}

/** Checks the invariants that must hold at every moment, at each write to a device or the server. */
export class Watch {
  violation: Violation | null = null;
  /** `<device>/<record>` for each draft that a refusal was aimed at. */
  readonly refused = new Set<string>();
  /** The text of each row that was damaged in storage. */
  readonly damaged: { device: Device; account: string; text: string }[] = [];
  private owed: Debt[] = [];
  /** The server's rows as of the last request. */
  private held = new Map<string, Held>();

  constructor(
    private readonly world: World,
    private readonly ledger: Ledger,
    private readonly accounts: string[],
  ) {
    world.onStored = (device, key, text) => this.onStored(device, key, text);
    world.onServed = (request, response, tab) => this.onServed(request, response, tab);
  }

  get debts(): Debt[] {
    return this.owed.filter(({ device, record, done }) =>
      this.ledger.of(record, device).every(({ stamp }) => done.has(stamp)),
    );
  }

  require(holds: unknown, invariant: number, detail: string): void {
    if (!holds) this.violation ??= new Violation(invariant, detail);
  }

  /** The record that a write names. */
  recordIn(request: Request): string | null {
    const [, api, kind, id, messages] = request.path.split("/");
    if (request.method === "GET" || api !== "api") return null;
    const isPost = request.method === "POST";
    const name = isPost ? JSON.parse(request.body!).id : id;
    return recordKey(callerOf(request)!, messages ?? kind!, name);
  }

  serverRows(): Map<string, Held> {
    const { server } = this.world;
    const rows = new Map<string, Held>();
    for (const row of this.accounts.flatMap((account) => server.rows(account))) {
      rows.set(recordKey(row.ownerId, row.collection, row.id), row);
    }
    for (const row of server.query<any>("select * from requests where status != 'removed'")) {
      const value = { description: JSON.parse(row.post).description };
      rows.set(recordKey(row.authorId, "requests", row.id), { version: `${row.version}`, value });
    }
    for (const row of server.query<any>("select * from messages where kind = 'message'")) {
      const value = { body: row.body };
      rows.set(recordKey(row.senderId, "messages", row.id), { version: row.id, value });
    }
    return rows;
  }

  /** After the server's rows changed by other means than a request. */
  reread(): void {
    this.held = this.serverRows();
  }

  noteRestore(): void {
    this.ledger.hasRestored = true;
    this.reread();
    const ended = this.ledger.acts.filter(({ hasEnded }) => hasEnded);
    const done = new Set(ended.map(({ stamp }) => stamp));
    for (const device of this.world.devices) {
      for (const account of this.accounts) {
        const owe = (kind: string, id: string, stamp: number | null) =>
          this.owed.push({ device, record: recordKey(account, kind, id), stamp, done });
        const rows = device.rows(account);
        for (const { kind, id, server, draft } of rows) {
          if (draft || !server || this.world.server.wasIssued(server.version)) continue;
          owe(kind, id, stampOf(server.value));
        }
        for (const [key, text] of device.stored) {
          if (!key.startsWith(`${keysOf(account).cache}board:row:`)) continue;
          const { data } = JSON.parse(text);
          const kind = data.authorId === account ? "requests" : "messages";
          const isOwn = kind === "requests" || (data.senderId === account && stampOf(data));
          const isLost = !this.held.has(recordKey(account, kind, data.id));
          if (isOwn && isLost) owe(kind, data.id, null);
        }
      }
    }
  }

  private payOff(isPaid: (debt: Debt) => boolean): void {
    this.owed = this.owed.filter((debt) => !isPaid(debt));
  }

  /** The member removed the copies: by signing out, or with the storage that held them. */
  forgive(device: Device, prefix: string): void {
    this.payOff((debt) => debt.device === device && debt.record.startsWith(prefix));
  }

  private onServed(request: Request, { status }: Response, { device }: Tab): void {
    const record = this.recordIn(request);
    if (!record) return;
    const before = this.held.get(record);
    this.reread();
    const after = this.held.get(record);
    if (status >= 400 && status !== 401) this.refused.add(`${device.name}/${record}`);
    if (status >= 300 || !after) return;

    const stamp = stampOf(after.value);
    const deletions = this.ledger.of(record, device).filter(({ isDeletion }) => isDeletion);
    if (!stamp) for (const deletion of deletions) deletion.hasLanded = true;
    this.payOff((debt) => debt.record === record && [null, stamp].includes(debt.stamp));
    if (before?.version === after.version) return;

    const act = stamp ? this.ledger.act(stamp) : deletions.at(-1);
    if (act) act.hasLanded = true;
    this.require(!act || act.record === record, 9, `${act?.record} was stored as ${record}`);
    this.require(!stamp || !this.ledger.withdrawn.has(stamp), 5, `withdrawn ${record} was posted`);
    // A late copy of a refused request has landed, unknown to its sender.
    if (this.refused.has(`${device.name}/${record}`)) this.ledger.mayConflict.add(record);
    if (before && !record.includes("/liked-")) this.checkOverwrite(record, device, before, act);
    this.checkVoyages(record.split("/")[0]!);
  }

  private checkOverwrite(record: string, device: Device, before: Held, act?: Act): void {
    const { ledger } = this;
    if (ledger.overruled.has(`${device.name}/${before.version}`)) return;
    const stamp = stampOf(before.value);
    if (!stamp) {
      const isOwnDeletion = (other: Act) => other.isDeletion && other.stamp < (act?.stamp ?? 0);
      this.require(ledger.of(record, device).some(isOwnDeletion), 6, `${record} came back`);
      return;
    }
    const acts = act?.isDeletion ? ledger.of(record, device).filter((a) => a.isDeletion) : [act];
    const knew = (act?: Act) =>
      act && (act.saw.has(stamp) || (ledger.act(stamp).device === device && stamp < act.stamp));
    this.require(acts.some(knew), 3, `${record}: save ${act?.stamp} replaced unseen save ${stamp}`);
  }

  private checkVoyages(account: string): void {
    for (const [record, { value }] of this.held) {
      if (!record.startsWith(`${account}/voyages/`) || value?.status !== "active") continue;
      const vessel = this.held.get(recordKey(account, "vessels", String(value.vesselId)));
      this.require(!vessel || isLive(vessel.value), 8, `active ${record} has a deleted vessel`);
    }
  }

  private onStored(device: Device, key: string, text: string | null): void {
    for (const account of this.accounts) {
      const keys = keysOf(account);
      const isRow = key.startsWith(keys.rows);
      if (key === keys.marks || (isRow && text === null)) this.checkCursor(device, account);
      const row = isRow && text !== null && device.format.decode(rowNameIn(keys, key), text);
      if (row) this.checkRow(device, recordKey(account, row.kind, row.id), row);
    }
  }

  private checkRow(device: Device, record: string, { server, draft, problem }: Row): void {
    const { ledger } = this;
    for (const stamp of [stampOf(server?.value), stampOf(draft?.value)]) {
      if (!stamp) continue;
      ledger.act(stamp).wasStored = true;
      this.require(ledger.act(stamp).record === record, 9, `save ${stamp} is held as ${record}`);
    }
    // An answer from before the restore has brought a later copy, which is owed in its place.
    for (const debt of this.owed) {
      const isSameRow = debt.device === device && debt.record === record && debt.stamp !== null;
      const isLost = isSameRow && server && !this.world.server.wasIssued(server.version);
      if (isLost) debt.stamp = stampOf(server.value);
    }
    if (!problem) return;
    this.payOff((debt) => debt.device === device && debt.record === record);
    const wasRefused = problem.code === CONFLICT || this.refused.has(`${device.name}/${record}`);
    const isOfTheMoment = /^(TOKEN_EXPIRED|BUSY|PORTAL|RESTORED)$/.test(problem.code);
    this.require(wasRefused && !isOfTheMoment, 10, `${record} was flagged with ${problem.code}`);

    const isLone = ledger.of(record).every((act) => act.device === device);
    const isFair = !isLone || ledger.hasRestored || ledger.mayConflict.has(record);
    this.require(problem.code !== CONFLICT || isFair, 4, `${record} conflicts with itself`);
  }

  private checkCursor(device: Device, account: string): void {
    const { cursor } = JSON.parse(device.stored.get(keysOf(account).marks) ?? "{}");
    if (!cursor || !this.world.server.wasIssued(cursor)) return;
    for (const { collection, id, counter } of this.world.server.rows(account)) {
      if (counter > counterOf(cursor) || isBoardKind(collection)) continue;
      const text = device.stored.get(`${keysOf(account).rows}${collection}/${id}`);
      const row =
        text === undefined ? undefined : device.format.decode({ kind: collection, id }, text);
      // Unreadable text is still to be set aside, and a copy lost in a restore is now a draft.
      const isHeld =
        row === null || (row?.server ? counterOf(row.server.version) >= counter : row?.draft);
      this.require(isHeld, 7, `${device.name}'s cursor passed ${account}/${collection}/${id}`);
    }
  }
}
