import type { Content } from "@maritime/domain/records/wire";
import type { Device } from "../world/device";

/**
 * What members did, kept apart from the engine. Each save carries a stamp of its own, in a field
 * that no schema knows, so any value found anywhere can be traced to the save that made it.
 */
export interface Act {
  /** Rises with each act. */
  stamp: number;
  device: Device;
  /** `<account>/<kind>/<id>` */
  record: string;
  isDeletion: boolean;
  /** The stamps that its author had seen, and that they in turn had seen. */
  saw: Set<number>;
  /** The app said "Saved". */
  isConfirmed: boolean;
  /** The app said that, or that it failed. */
  hasEnded: boolean;
  wasStored: boolean;
  hasLanded: boolean;
  /** The member discarded it, or the device's storage was damaged under it. */
  isGivenUp: boolean;
}

export function stampOf(value: Content | null | undefined): number | null {
  const stamp = value?.stamp ?? value?.description ?? value?.body;
  return stamp && Number(stamp) ? Number(stamp) : null;
}

export const recordKey = (accountId: string, kind: string, id: string) =>
  `${accountId}/${kind}/${id}`;

export class Ledger {
  readonly acts: Act[] = [];
  /** `<device>/<version>` of each other side that a member chose to replace. */
  readonly overruled = new Set<string>();
  /** Records on which a conflict is fair, although only one device wrote them. */
  readonly mayConflict = new Set<string>();
  /** Stamps of new posts and messages that the app said were withdrawn in time. */
  readonly withdrawn = new Set<number>();
  readonly deletedAccounts = new Set<string>();
  hasRestored = false;

  begin(device: Device, record: string, seen: number | null, isDeletion = false): Act {
    const act: Act = {
      stamp: this.acts.length + 1,
      device,
      record,
      isDeletion,
      saw: new Set(seen ? [seen, ...this.act(seen).saw] : []),
      isConfirmed: false,
      hasEnded: false,
      wasStored: false,
      hasLanded: false,
      isGivenUp: false,
    };
    this.acts.push(act);
    return act;
  }

  act(stamp: number): Act {
    return this.acts[stamp - 1]!;
  }

  of(record: string, device?: Device): Act[] {
    return this.acts.filter(
      (act) => act.record === record && (device ?? act.device) === act.device,
    );
  }

  giveUp(record: string, device: Device): void {
    for (const act of this.of(record, device)) act.isGivenUp = true;
  }
}
