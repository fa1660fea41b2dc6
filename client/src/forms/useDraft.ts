import { useEffect, useEffectEvent, useRef } from "react";
import { openSlot, type DraftSlot } from "./drafts";

/**
 * Gives the function that keeps unsaved typing under a name, or with null drops it. What was left
 * there last time goes to `restore`, unless typing has begun. A null name keeps nothing.
 */
export function useDraft<Draft>(
  name: string | null,
  restore: (draft: Draft) => void,
): (draft: Draft | null) => void {
  const now = useRef<{ slot?: DraftSlot<Draft>; draft?: Draft | null }>({}).current;
  const take = useEffectEvent((draft: Draft) => {
    if (now.draft) return false;
    restore((now.draft = draft));
    return true;
  });

  useEffect(() => {
    if (name === null) return;
    const former = now.slot;
    const slot = (now.slot = openSlot<Draft>(name, (draft) => take(draft)));
    // A first save renames the form. What was typed during it belongs to the record from now on.
    if (now.draft) {
      slot.write(now.draft);
      former?.write(null);
    }
    return slot.close;
  }, [name, now]);

  return (draft) => {
    now.draft = draft;
    now.slot?.write(draft);
  };
}
