import type { Collection } from "@maritime/domain/records/collections";
import { type Content, RECORDS_CHANGED } from "@maritime/domain/records/wire";
import axios, { type AxiosInstance } from "axios";
import { createSession, type Session } from "@/session/createSession";
import { DeviceSync } from "@/sync/device";
import type { EditBase } from "@/sync/engine/edits";
import type { Engine } from "@/sync/engine/engine";
import { type Row, shownBase } from "@/sync/engine/row";
import { TabBoard } from "./board";
import type { Device } from "./device";
import { adapterFor } from "./network";
import { SERVER_URL, START_MS } from "./server";

/** One running copy of the app: the real session and the real sync, without screens. */
export class Tab {
  isAlive = true;
  board: TabBoard | null = null;
  readonly http: AxiosInstance;
  readonly session: Session;
  readonly sync: DeviceSync;

  constructor(readonly device: Device) {
    const { time, dice } = device.world;
    const storage = device.storageFor(this);
    const tabs = device.tabLinkFor(this);
    const http = (this.http = axios.create({ adapter: adapterFor(this), timeout: 30_000 }));
    const session = (this.session = createSession({
      http,
      storage,
      tabs,
      secrets: storage,
      clock: () => START_MS + time.now + device.clockErrorMs,
      defaultServerUrl: SERVER_URL,
    }));
    const timing = { after: this.after, random: () => dice.next() };
    this.sync = new DeviceSync({ session, http, storage, tabs, timing, format: device.format });
    this.sync.subscribe(() => {
      const { engine } = this.sync;
      if (engine !== (this.board?.engine ?? null))
        this.board = engine && new TabBoard(this, engine);
    });
    this.sync.onLanded((landed) => this.board?.keep(landed));
    void session.load();
  }

  readonly after = (ms: number, run: () => unknown) =>
    this.device.world.time.after(ms, () => this.isAlive && run());

  get engine(): Engine {
    return this.sync.requireEngine();
  }

  /** The account whose screens are showing. */
  get accountId(): string | null {
    return this.isAlive && this.sync.status.ready ? this.engine.account.accountId : null;
  }

  signIn(accountId: string): Promise<boolean> {
    const code = { code: accountId, codeVerifier: "", redirectUri: "" };
    return this.session.finishSignIn({ serverUrl: SERVER_URL, ...code });
  }

  /** As on a socket's connect, or a return to the foreground. */
  wake(): void {
    this.sync.engine?.loop.wake();
    void this.board?.catchUp();
  }

  hear(name: string, data: any): void {
    if (name === RECORDS_CHANGED) this.sync.engine?.loop.hearOfWrite(data);
    else this.board?.hear({ name, data } as never);
  }

  row(kind: string, id: string): Row | undefined {
    return this.engine.index.get({ kind, id });
  }

  shown(collection: Collection): readonly any[] {
    return this.engine.views.of(collection).list();
  }

  baseOf(kind: string, id: string): EditBase {
    return { version: shownBase(this.row(kind, id)) };
  }

  async save(kind: Collection | "requests", value: Content, base?: EditBase): Promise<EditBase> {
    const save = { value, base: base ?? this.baseOf(kind, String(value.id)) };
    return (await this.engine.edits.save(kind, [save]))[0]!;
  }

  remove(collection: Collection, id: string): Promise<void> {
    return this.engine.edits.remove(collection, id, this.baseOf(collection, id));
  }
}
