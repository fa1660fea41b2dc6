import { useEffect, useState } from "react";
import { draftSlot } from "@/forms/drafts";

/** Android stores no value much above 2 MB, and a character can take three bytes. */
const MAX_KEPT_LENGTH = 600_000;

/** The cells in the paste box, kept until they are imported, so that a reload loses none. */
export function usePastedCells(): [cells: string, setCells: (cells: string) => void] {
  const [slot] = useState(() => draftSlot<string>("vessels/import"));
  const [cells, show] = useState<string | null>(null);

  useEffect(() => {
    slot.read().then(
      (kept) => show((typed) => typed ?? kept),
      () => undefined,
    );
  }, [slot]);

  function setCells(next: string): void {
    show(next);
    slot.write(next && next.length <= MAX_KEPT_LENGTH ? next : null);
  }

  return [cells ?? "", setCells];
}
