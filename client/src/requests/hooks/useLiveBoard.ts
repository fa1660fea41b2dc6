import type { BoardEvents } from "@maritime/domain/requests/wire";
import { useEffect } from "react";
import { AppState } from "react-native";
import type { BoardEvent } from "@/requests/boardCopy";
import { useSession } from "@/session/hooks/useSession";
import { onWriteLanded } from "@/sync/hooks/useOutbox";
import { onSocketConnect, onSocketEvent } from "@/sync/socket";
import { openBoard, withBoard } from "./useBoard";
import { loadFilters } from "./useFilters";
import { alertTo } from "./useReading";

const EVENT_NAMES: (keyof BoardEvents)[] = [
  "request:created",
  "request:updated",
  "request:removed",
  "message:new",
  "thread:updated",
  "board:stale",
];

/** An event can be lost between two server processes while the socket itself stays up. */
const CATCH_UP_EVERY_MS = 60_000;

const catchUp = () => void withBoard((board) => board.catchUp());

/** Keeps the signed-in member's board live, whichever screen is open. For the root layout. */
export function useLiveBoard(): void {
  const { serverUrl, accountId } = useSession();

  useEffect(() => {
    if (!accountId) return;
    const timer = setInterval(
      () => AppState.currentState === "active" && catchUp(),
      CATCH_UP_EVERY_MS,
    );
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") catchUp();
    });
    const stops = [
      openBoard({ serverUrl, accountId }),
      loadFilters(),
      () => clearInterval(timer),
      () => foreground.remove(),
      ...EVENT_NAMES.map((name) =>
        onSocketEvent(name, (data) => {
          void withBoard((board) => board.hear({ name, data } as BoardEvent));
        }),
      ),
      onSocketEvent("message:new", (message) => alertTo(message, accountId)),
      onSocketConnect(() => void withBoard((board) => board.reconnected())),
      onWriteLanded((landed) =>
        withBoard((board) =>
          board.keep(
            landed.kind === "requests"
              ? { name: "request:updated", data: landed.row }
              : { name: "message:new", data: landed.row },
          ),
        ),
      ),
    ];
    catchUp();
    return () => stops.forEach((stop) => stop());
  }, [serverUrl, accountId]);
}
