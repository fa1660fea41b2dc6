import { useState } from "react";
import { useDraft } from "@/forms/useDraft";

/** Android stores no value much above 2 MB, and a character can take three bytes. */
const MAX_KEPT_LENGTH = 600_000;

/** The cells in the paste box, kept until they are imported, so that a reload loses none. */
export function usePastedCells(): [cells: string, setCells: (cells: string) => void] {
  const [cells, show] = useState("");
  const keep = useDraft<string>("vessels/import", show);

  function setCells(next: string): void {
    show(next);
    keep(next && next.length <= MAX_KEPT_LENGTH ? next : null);
  }

  return [cells, setCells];
}
