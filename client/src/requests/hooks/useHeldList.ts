import { useState } from "react";
import { holdOrder } from "@/requests/heldOrder";
import type { ShownRequest } from "@/requests/shown";

interface HeldList {
  rows: ShownRequest[];
  /** New cards that wait until the list is back at its top. */
  waiting: number;
  setAtTop: (atTop: boolean) => void;
}

/** Follows `latest` while the list is at its top, and holds still under a thumb anywhere else. */
export function useHeldList(
  latest: ShownRequest[],
  requests: ReadonlyMap<string, ShownRequest>,
): HeldList {
  const [held, setHeld] = useState<readonly string[] | null>(null);
  const latestIds = () => latest.map(({ id }) => id);
  const setAtTop = (atTop: boolean) => {
    if (atTop !== (held === null)) setHeld(atTop ? null : latestIds());
  };
  if (!held) return { rows: latest, waiting: 0, setAtTop };

  const { ids, waiting } = holdOrder(held, latestIds());
  if (ids !== held) setHeld(ids);
  return { rows: ids.flatMap((id) => requests.get(id) ?? []), waiting, setAtTop };
}
