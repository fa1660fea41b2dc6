import * as z from "zod";
import { openObject, recordId, refuse } from "../records/fields";

const MAX_ORDERED_LIKES = 10_000;

/** A like. Its id is the port's id, so two devices that like one port make the same record. */
export const likedPortSchema = openObject({
  id: recordId,
  portId: recordId,
}).superRefine(({ id, portId }, context) => {
  if (id !== portId) {
    refuse(context, ["portId"], "ID_MISMATCH", "A like is stored under the id of its port.");
  }
});

export type LikedPort = z.output<typeof likedPortSchema>;

/** The id of a member's one order record. */
export const LIKED_ORDER_ID = "order";

/** The order is kept apart from the likes, so reordering can neither drop nor revive one. */
export const likedOrderSchema = openObject({
  id: z.literal(LIKED_ORDER_ID),
  portIds: z.array(recordId).max(MAX_ORDERED_LIKES),
});

export type LikedOrder = z.output<typeof likedOrderSchema>;

/** The liked ids in the member's order, then those that the order does not name, by id. */
export function orderLikes(likedIds: readonly string[], order: readonly string[]): string[] {
  const liked = new Set(likedIds);
  const placed = order.filter((id) => liked.has(id));
  return [...new Set([...placed, ...[...liked].sort()])];
}
