import { use, useState } from "react";
import { UnfoldContext } from "@/ui/Section";

/** Which item of a list is open for editing. A refused save opens the first one at fault. */
export function useOpenItem(
  initial: number | null,
  firstAtFault: string | number | undefined,
): [open: number | null, setOpen: (position: number | null) => void] {
  const refusals = use(UnfoldContext);
  const atFault = typeof firstAtFault === "number" ? firstAtFault : null;
  const [state, setState] = useState({ open: atFault ?? initial, refusals });
  if (refusals !== state.refusals) setState({ open: atFault ?? state.open, refusals });
  return [state.open, (open) => setState({ open, refusals })];
}
