import { type BoardMessage, threadId } from "@maritime/domain/requests/wire";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { AppState } from "react-native";
import type { InboxThread } from "@/requests/inbox";
import { toast } from "@/ui/Toast";
import { readBoard, withBoard } from "./useBoard";

/** A whole title would make the alert cover the thread list that it is about. */
const TITLE_IN_ALERT = 28;

let threadInView: string | null = null;

/** Marks a thread as read for as long as it is in front of the member. */
export function useReading(id: string, thread: InboxThread | undefined): void {
  const unreadUpTo = thread?.unread ? thread.messages.at(-1)?.position : undefined;
  useFocusEffect(
    useCallback(() => {
      threadInView = id;
      const read = (state: string) => {
        if (unreadUpTo && state !== "background") {
          void withBoard((board) => board.markRead(id, unreadUpTo));
        }
      };
      read(AppState.currentState);
      const foreground = AppState.addEventListener("change", read);
      return () => {
        foreground.remove();
        if (threadInView === id) threadInView = null;
      };
    }, [id, unreadUpTo]),
  );
}

/** Says that a message came, unless the member wrote it or is looking at its thread. */
export function alertTo(message: BoardMessage, memberId: string): void {
  const { requestId, responderId, senderId, kind, quote } = message;
  if (senderId === memberId || threadInView === threadId(requestId, responderId)) return;
  const letters = Array.from(readBoard().requests.get(requestId)?.title ?? "");
  const title = letters.slice(0, TITLE_IN_ALERT).join("") + (letters[TITLE_IN_ALERT] ? "…" : "");
  const what = kind === "notice" ? "Update" : quote ? "New quote" : "New message";
  toast(title ? `${what} on “${title}”` : what);
}
