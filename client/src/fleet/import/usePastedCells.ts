import { useEffect, useRef, useState } from "react";
import { type DraftSlot, openSlot } from "@/forms/drafts";

/** Android stores no value much above 2 MB, and a character can take three bytes. */
const MAX_KEPT_LENGTH = 600_000;

/** The cells in the paste box, kept until they are imported, so that a reload loses none. */
export function usePastedCells(): [cells: string, setCells: (cells: string) => void] {
  const slot = useRef<DraftSlot<string>>(null);
  const typed = useRef(false);
  const [cells, show] = useState("");

  useEffect(() => {
    const opened = (slot.current = openSlot<string>("vessels/import", (kept) => {
      if (!typed.current) show(kept);
      return !typed.current;
    }));
    return opened.close;
  }, []);

  function setCells(next: string): void {
    typed.current = true;
    show(next);
    slot.current?.write(next && next.length <= MAX_KEPT_LENGTH ? next : null);
  }

  return [cells, setCells];
}
