import { RECORDS_CHANGED } from "@maritime/domain/records/wire";
import { useEffect } from "react";
import { AppState } from "react-native";
import { subscribe } from "valtio";
import { watchNetwork } from "@/platform/network";
import { useSession } from "@/session/hooks/useSession";
import { deviceSync } from "@/sync/deviceSync";
import { onSocketConnect, onSocketEvent, openSocket, socketState } from "@/sync/socket";

/** Holds the socket open while there is a token, and syncs whenever the link may have returned. */
export function useSyncLifecycle(): void {
  const { serverUrl, accountId, hasToken } = useSession();

  useEffect(() => {
    if (!accountId || !hasToken) return;
    const socket = openSocket({ serverUrl, accountId });
    const loop = () => deviceSync.engine?.loop;
    function wake(): void {
      loop()?.wake();
      socket.wake();
    }
    function doubtLink(): void {
      loop()?.doubtLink();
      socket.doubtLink();
    }

    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") wake();
    });
    const stops = [
      () => foreground.remove(),
      subscribe(socketState, () => socketState.connected || loop()?.doubtLink()),
      () => socket.close(),
      watchNetwork((hasNetwork) => (hasNetwork ? wake() : doubtLink())),
      onSocketConnect(() => loop()?.wake()),
      onSocketEvent(RECORDS_CHANGED, (version) => loop()?.hearOfWrite(version)),
    ];
    return () => stops.forEach((stop) => stop());
  }, [serverUrl, accountId, hasToken]);
}
