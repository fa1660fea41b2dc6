import { LIKED_ORDER_ID } from "@maritime/domain/ports/likes";
import { type Collection, COLLECTIONS } from "@maritime/domain/records/collections";
import { isLive } from "@maritime/domain/records/content";
import { CONFLICT, type Content } from "@maritime/domain/records/wire";
import { postOf } from "@maritime/domain/requests/request";
import type { EditBase } from "@/sync/engine/edits";
import { isBoardKind, type Row } from "@/sync/engine/row";
import type { Device } from "../world/device";
import type { Tab } from "../world/tab";
import type { Dice } from "../world/time";
import { type Act, type Ledger, recordKey, stampOf } from "./ledger";

type Kind = Collection | "requests";

/** It outlives a crash, as the app's form drafts do. */
interface Form {
  device: Device;
  accountId: string;
  kind: Kind;
  value: Content;
  base: EditBase;
  isSaving?: boolean;
}

const PORTS = ["NLRTM", "SGSIN", "BRSSZ"];
export const ALL_COLLECTIONS = Object.keys(COLLECTIONS) as Collection[];

/** The smallest valid record of each collection. A new collection must be added to join. */
const BLANKS: Record<Collection, (link: (parent: Collection) => unknown) => Content> = {
  vessels: () => ({ name: "Vessel", ladenKts: 14, ballastKts: 15 }),
  voyages: (link) => ({
    name: "Voyage",
    vesselId: link("vessels") ?? "unknown",
    estimateId: link("estimates"),
  }),
  estimates: (link) => ({ vesselId: link("vessels") }),
  "bunker-plans": (link) => ({ vesselId: link("vessels") }),
  "stowage-checks": (link) => ({ vesselId: link("vessels"), parcels: [{}] }),
  laytime: (link) => ({ rule: "SHEX", vesselId: link("vessels"), voyageId: link("voyages") }),
  agents: () => ({ name: "Agent", portId: "NLRTM" }),
  "liked-ports": () => ({}),
  "liked-order": () => ({ id: LIKED_ORDER_ID, portIds: [] }),
};

/** What members do at a tab. Nothing here waits for a result: other things happen meanwhile. */
export class Members {
  forms: Form[] = [];
  private readonly made = new Map<string, number>();

  constructor(
    private readonly ledger: Ledger,
    private readonly dice: Dice,
  ) {}

  create(tab: Tab, kind: Collection): void {
    if (kind === "liked-ports") return this.toggleLike(tab);
    if (kind === "liked-order") return this.reorderLikes(tab);
    const link = (parent: Collection) => this.dice.pick(tab.shown(parent).filter(isLive))?.id;
    const value = { ...BLANKS[kind](link), id: this.newId(tab.accountId!) };
    this.submit(tab, this.keepOpen(tab, kind, value, { version: null }));
  }

  openForm(tab: Tab): Form | undefined {
    const found = this.anyRecord(tab, ALL_COLLECTIONS);
    return found && this.keepOpen(tab, ...found, tab.baseOf(found[0], found[1].id));
  }

  edit(tab: Tab): void {
    const form = this.openForm(tab);
    if (form) this.submit(tab, form);
  }

  saveOpenForm(tab: Tab): void {
    const isHere = (form: Form) => form.device === tab.device && form.accountId === tab.accountId;
    const form = this.dice.pick(this.forms.filter((form) => isHere(form) && !form.isSaving));
    if (form) this.submit(tab, form);
  }

  remove(tab: Tab): void {
    const found = this.anyRecord(tab, ALL_COLLECTIONS);
    if (found?.[0] === "vessels") this.deleteOrRestoreVessel(tab);
    else if (found) this.removeRecord(tab, ...found);
  }

  /** The app refuses this only if it knows of an active voyage. The server has the last word. */
  deleteOrRestoreVessel(tab: Tab): void {
    const vessel = this.dice.pick(tab.shown("vessels"));
    const deletedAt = vessel?.deletedAt ? null : "2026-01-01T00:00:00.000Z";
    if (vessel) this.saveNow(tab, "vessels", vessel, { deletedAt });
  }

  startOrEndVoyage(tab: Tab): void {
    const voyage = this.dice.pick(tab.shown("voyages"));
    if (!voyage) return this.create(tab, "voyages");
    const ends = voyage.status === "active";
    this.saveNow(tab, "voyages", voyage, { status: ends ? "completed" : "active" });
  }

  toggleLike(tab: Tab): void {
    const id = this.dice.pick(PORTS)!;
    const like = tab.shown("liked-ports").find((like) => like.id === id);
    if (like) this.removeRecord(tab, "liked-ports", like);
    else this.saveNow(tab, "liked-ports", { id, portId: id });
  }

  reorderLikes(tab: Tab): void {
    const portIds = PORTS.map(() => this.dice.pick(PORTS));
    this.saveNow(tab, "liked-order", { id: LIKED_ORDER_ID, portIds });
  }

  post(tab: Tab): void {
    const value = { id: this.newId("board"), type: "service", title: "Survey", region: "africa" };
    this.submit(tab, this.keepOpen(tab, "requests", value, { version: null }));
  }

  editPost(tab: Tab): void {
    const own = [...(tab.board?.copy?.requests.values() ?? [])]
      .filter(({ authorId }) => authorId === tab.accountId)
      .sort((a, b) => a.id.localeCompare(b.id));
    const request = this.dice.pick(own);
    if (!request) return this.post(tab);
    const draft = tab.row("requests", request.id)?.draft;
    const status = this.dice.chance(0.2) ? "closed" : "open";
    const value = { ...(draft?.value ?? postOf(request)), status };
    const base = { version: draft ? draft.base : request.version };
    this.submit(tab, this.keepOpen(tab, "requests", value, base));
  }

  message(tab: Tab): void {
    const copy = tab.board?.copy;
    const requestId = this.dice.pick([...(copy?.requests.keys() ?? [])].sort());
    if (!copy || !requestId) return this.post(tab);
    const thread = [...copy.threads.values()].find((thread) => thread.requestId === requestId);
    if (!thread && copy.requests.get(requestId)!.authorId === tab.accountId) return;
    this.saveMessage(tab, { id: this.newId("board"), requestId, responderId: thread?.responderId });
  }

  changeOrWithdraw(tab: Tab): void {
    const row = this.dice.pick(tab.engine.index.drafts().filter(({ kind }) => isBoardKind(kind)));
    if (row?.kind === "messages" && this.dice.chance(0.5)) this.saveMessage(tab, row.draft!.value!);
    else if (row) this.discard(tab, row);
  }

  /** With `isFinal` a refused draft is given up, so that the history ends. */
  settle(tab: Tab, row: Row, isFinal = false): void {
    const { edits } = tab.engine;
    const way = this.dice.below(3);
    if (row.problem?.code !== CONFLICT) {
      if (isFinal || way === 0) this.discard(tab, row);
      else edits.retry(row).catch(() => {});
    } else if (way === 0) {
      this.ledger.overruled.add(`${tab.device.name}/${row.server!.version}`);
      edits.keepMine(row, row.server!.version).catch(() => {});
    } else if (way === 1 && row.draft!.value && !isBoardKind(row.kind)) {
      const id = this.newId(tab.accountId!);
      const act = this.begin(tab, row.kind, id, null);
      const copy = { ...row.draft!.value, id, stamp: act.stamp };
      this.ledger.giveUp(recordKey(tab.accountId!, row.kind, row.id), tab.device);
      this.confirm(act, edits.keepBoth(row, copy));
    } else {
      this.discard(tab, row);
    }
  }

  /** Ids repeat across accounts on purpose: private rows must never meet. */
  private newId(scope: string): string {
    this.made.set(scope, (this.made.get(scope) ?? 0) + 1);
    return `${scope === "board" ? "b" : "r"}${this.made.get(scope)}`;
  }

  private anyRecord(tab: Tab, kinds: Collection[]): [Collection, any] | undefined {
    const edited = kinds.filter((kind) => !kind.startsWith("liked"));
    const all = edited.flatMap((kind) => tab.shown(kind).map((value) => [kind, value] as const));
    const oldest = all.filter(([, { id }]) => id === "r1" || id === "r2");
    return this.dice.pick(oldest.length > 0 && this.dice.chance(0.5) ? oldest : all) as
      [Collection, any] | undefined;
  }

  private keepOpen(tab: Tab, kind: Kind, value: Content, base: EditBase): Form {
    const form = { device: tab.device, accountId: tab.accountId!, kind, value, base };
    this.forms = [...this.forms.slice(-7), form];
    return form;
  }

  private begin(tab: Tab, kind: string, id: unknown, seen: number | null, isDeletion = false): Act {
    const record = recordKey(tab.accountId!, kind, String(id));
    return this.ledger.begin(tab.device, record, seen, isDeletion);
  }

  private confirm(act: Act, saving: Promise<unknown>): void {
    saving.then(
      () => (act.isConfirmed = act.hasEnded = true),
      () => (act.hasEnded = true),
    );
  }

  private submit(tab: Tab, form: Form): void {
    const act = this.begin(tab, form.kind, form.value.id, stampOf(form.value));
    const stamp = form.kind === "requests" ? { description: `${act.stamp}` } : { stamp: act.stamp };
    const value = { ...form.value, ...stamp };
    form.isSaving = true;
    const saving = tab.save(form.kind, value, form.base);
    this.confirm(
      act,
      saving.then((base) => Object.assign(form, { value, base, isSaving: false })),
    );
  }

  private saveNow(tab: Tab, kind: Collection, shown: Content, change: Content = {}): void {
    const act = this.begin(tab, kind, shown.id, stampOf(shown));
    this.confirm(act, tab.save(kind, { ...shown, ...change, stamp: act.stamp }));
  }

  private removeRecord(tab: Tab, kind: Collection, shown: Content): void {
    const act = this.begin(tab, kind, shown.id, stampOf(shown), true);
    this.confirm(act, tab.remove(kind, String(shown.id)));
  }

  private saveMessage(tab: Tab, message: Content): void {
    const seen = stampOf(message);
    const act = this.begin(tab, "messages", message.id, seen);
    this.confirm(act, tab.engine.edits.saveMessage({ ...message, body: `${act.stamp}` }, !!seen));
  }

  private discard(tab: Tab, row: Row): void {
    const record = recordKey(tab.accountId!, row.kind, row.id);
    this.ledger.giveUp(record, tab.device);
    const withdrawn = row.problem || row.draft!.base ? null : stampOf(row.draft!.value);
    tab.engine.edits.discard(row).then(
      () => withdrawn && this.ledger.withdrawn.add(withdrawn),
      () => {},
    );
  }
}
