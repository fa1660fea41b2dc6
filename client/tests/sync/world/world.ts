import { RECORDS_CHANGED } from "@maritime/domain/records/wire";
import { BOARD_ROOM } from "../../../../server/src/requests/rooms";
import { memberRoom } from "../../../../server/src/sockets/rooms";
import { claimsIn } from "../../standIns/signIn";
import { Device } from "./device";
import type { Fate } from "./network";
import type { Broadcast, Request, Response, SimServer } from "./server";
import type { Tab } from "./tab";
import { Dice, VirtualTime } from "./time";

export function callerOf({ headers }: Request): string | undefined {
  return headers.authorization && claimsIn(headers.authorization.slice("Bearer ".length)).sub;
}

/** Devices and a server on virtual time. Nothing goes wrong until a test replaces a hook. */
export class World {
  readonly time = new VirtualTime();
  readonly dice: Dice;
  readonly devices: Device[] = [];

  fateOf: (request: Request, tab: Tab) => Fate = () => ({});
  /** Asked at every storage call and every answer. */
  crashesAt: (tab: Tab) => boolean = () => false;
  /** When each copy of a socket event reaches one tab. */
  eventDelays: () => number[] = () => [30];
  onStored: (device: Device, key: string, text: string | null) => void = () => {};
  onServed: (request: Request, response: Response, tab: Tab) => void = () => {};

  constructor(
    readonly server: SimServer,
    seed = 1,
  ) {
    this.dice = new Dice(seed);
    server.reset(this.time);
    // The server spaces word of record writes by real timers, so `serve` gives that word itself.
    server.onBroadcast = (broadcast) => broadcast.name !== RECORDS_CHANGED && this.emit(broadcast);
  }

  get tabs(): Tab[] {
    return this.devices.flatMap(({ tabs }) => tabs);
  }

  /** A new device with one tab, signed in and synced. */
  async addDevice(accountId: string): Promise<Tab> {
    const device = new Device(this, `device ${this.devices.length + 1}`);
    this.devices.push(device);
    const tab = device.openTab();
    await this.time.finish(tab.signIn(accountId));
    await this.time.pass(200);
    return tab;
  }

  async serve(request: Request, tab: Tab): Promise<Response> {
    const response = await this.server.handle(request);
    const version = response.headers?.etag?.slice(1, -1);
    if (response.status === 200 && request.method !== "GET" && version?.includes("-")) {
      const rooms = new Set([memberRoom(callerOf(request)!)]);
      this.emit({ rooms, except: new Set(), name: RECORDS_CHANGED, data: version });
    }
    this.onServed(request, response, tab);
    return response;
  }

  private emit({ rooms, except, name, data }: Broadcast): void {
    for (const tab of this.tabs) {
      const { accountId } = tab;
      if (!accountId || tab.device.link !== "up" || !tab.session.state.hasToken) continue;
      const own = memberRoom(accountId);
      if (except.has(own) || !(rooms.has(own) || rooms.has(BOARD_ROOM))) continue;
      const { engine } = tab;
      for (const ms of this.eventDelays()) {
        tab.after(ms, () => tab.sync.engine === engine && tab.hear(name, data));
      }
    }
  }
}
