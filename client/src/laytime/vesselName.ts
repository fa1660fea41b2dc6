import type { Laytime } from "@maritime/domain/laytime/laytime";
import { readRecord } from "@/sync/hooks/useRecords";

/** A draft goes by the name that Fleet has now, so that a name corrected there reaches the claim. */
export function withFleetName(draft: Laytime): Laytime {
  return { ...draft, vesselName: readRecord("vessels", draft.vesselId)?.name ?? draft.vesselName };
}
