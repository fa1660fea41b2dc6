import { useEffect } from "react";
import { deviceSync } from "@/sync/deviceSync";

/** The first screen settles before the work starts. */
const WAIT_MS = 300;
/** Short enough that a tap or a frame never waits long behind one. */
const SLICE_MS = 6;

/** Parses the stored records between frames, so that no tap pays for thousands of them at once. */
export function useParseAhead(ready: boolean): void {
  useEffect(() => {
    const steps = ready ? deviceSync.engine?.views.parseAhead() : undefined;
    if (!steps) return;
    const slice = (): void => {
      const until = performance.now() + SLICE_MS;
      while (performance.now() < until) if (steps.next().done) return;
      timer = setTimeout(slice);
    };
    let timer = setTimeout(slice, WAIT_MS);
    return () => clearTimeout(timer);
  }, [ready]);
}
