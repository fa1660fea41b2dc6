import { useEffect } from "react";
import { proxy, useSnapshot } from "valtio";
import { fetchPortChanges } from "@/ports/portApi";
import { openPortCopy } from "@/ports/portCopy";
import { useSession } from "@/session/hooks/useSession";
import { accountCache } from "@/sync/accountCache";
import { useSyncStatus } from "@/sync/hooks/useSyncStatus";
import { onSocketConnect } from "@/sync/socket";
import { showImportedPorts } from "./usePorts";

const CHECKED_KEY = "ports:checkedAt";

const updateState = proxy({
  /** The stored imports have been read, so a port that is not found is not there. */
  loaded: false,
  /** When the server last confirmed the device's ports. */
  checkedAt: null as string | null,
});

let check: (() => void) | undefined;

export function usePortUpdateState(): Readonly<typeof updateState> {
  return useSnapshot(updateState);
}

/** One small request when nothing has been imported since the last. */
export function checkForPortUpdates(): void {
  check?.();
}

/** Shows the open account's stored ports and keeps them current, until it is stopped. */
function followImports(): () => void {
  const cache = accountCache.bound();
  let stopped = false;
  let checking = false;

  const opening = Promise.all([openPortCopy(cache), cache.get<string>(CHECKED_KEY)]).then(
    ([copy, checkedAt]) => {
      if (stopped) return copy;
      showImportedPorts(copy.ports());
      updateState.checkedAt = checkedAt;
      return copy;
    },
  );

  async function update(): Promise<void> {
    const copy = await opening.finally(() => (updateState.loaded ||= !stopped));
    await copy.update(fetchPortChanges, () => stopped || showImportedPorts(copy.ports()));
    if (stopped) return;
    updateState.checkedAt = new Date().toISOString();
    await cache.set(CHECKED_KEY, updateState.checkedAt);
  }

  check = () => {
    if (checking) return;
    checking = true;
    // With no link the device keeps what it has, and says how old that is.
    void update()
      .catch(() => undefined)
      .finally(() => (checking = false));
  };
  check();
  const stopListening = onSocketConnect(check);

  return () => {
    stopped = true;
    stopListening();
    check = undefined;
    showImportedPorts([]);
    Object.assign(updateState, { loaded: false, checkedAt: null });
  };
}

/** For the root layout. */
export function usePortUpdates(): void {
  const { serverUrl, accountId } = useSession();
  const { ready } = useSyncStatus();
  useEffect(() => (ready ? followImports() : undefined), [ready, serverUrl, accountId]);
}
