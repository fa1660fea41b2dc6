import { type Snapshot, useSnapshot } from "valtio";
import { session } from "@/session/session";
import type { SessionState } from "@/session/state";

export function useSession(): Snapshot<SessionState> {
  return useSnapshot(session.state);
}
