import {
  LIKED_ORDER_ID,
  type LikedOrder,
  type LikedPort,
  orderLikes,
} from "@maritime/domain/ports/likes";
import type { Port } from "@maritime/domain/ports/port";
import { useMemo } from "react";
import {
  deleteRecord,
  readRecord,
  readRecords,
  saveRecord,
  useRecord,
  useRecords,
} from "@/sync/hooks/useRecords";
import { attempt } from "@/ui/dialog";
import { findPort, useDirectory } from "./usePorts";

/** A like made under a former id counts for the port as it is now known. */
function inOrder(
  likes: readonly LikedPort[],
  order: LikedOrder | undefined,
  find: (id: string) => Port | undefined,
): string[] {
  const current = (id: string): string => find(id)?.id ?? id;
  return orderLikes(
    likes.map(({ id }) => current(id)),
    order?.portIds.map(current) ?? [],
  );
}

/** The ids of the liked ports, in the member's order. */
export function useLikedIds(): string[] {
  const likes = useRecords("liked-ports");
  const order = useRecord("liked-order", LIKED_ORDER_ID);
  const { find } = useDirectory();
  return useMemo(() => inOrder(likes, order, find), [likes, order, find]);
}

const saveOrder = (portIds: string[]) => saveRecord("liked-order", { id: LIKED_ORDER_ID, portIds });

/** A new like goes last. */
export function likePort(portId: string): Promise<boolean> {
  return attempt("Not liked", async () => {
    const before = inOrder(
      readRecords("liked-ports"),
      readRecord("liked-order", LIKED_ORDER_ID),
      findPort,
    );
    await saveOrder([...before.filter((id) => id !== portId), portId]);
    await saveRecord("liked-ports", { id: portId, portId });
  });
}

export function unlikePort(portId: string): Promise<boolean> {
  const likes = readRecords("liked-ports").filter(({ id }) => (findPort(id)?.id ?? id) === portId);
  return attempt("Not removed", () =>
    Promise.all(likes.map(({ id }) => deleteRecord("liked-ports", id))),
  );
}

export function orderLikedPorts(portIds: string[]): Promise<boolean> {
  return attempt("The order was not saved", () => saveOrder(portIds));
}
