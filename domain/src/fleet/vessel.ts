import * as z from "zod";
import { EVEN_IF_UNFINISHED } from "../records/asTyped";
import { blankable, openObject, recordId, requiredText, speed } from "../records/fields";
import { checkConstants, figureFields } from "./figures";
import { imoNumber } from "./imo";

/** A vessel needs only a name and two speeds; each calculator names what it still lacks. */
export const vesselSchema = openObject({
  id: recordId,
  name: requiredText(80, "Enter the vessel's name."),
  imo: blankable(imoNumber),
  ...figureFields,
  ladenKts: speed,
  ballastKts: speed,
  /** Deleting a vessel is soft, so that saved work still opens and she can be restored. */
  deletedAt: blankable(z.iso.datetime({ offset: true })),
}).superRefine(checkConstants, EVEN_IF_UNFINISHED);

export type Vessel = z.output<typeof vesselSchema>;

/** A sister shares every figure, but neither the name nor the IMO number. */
export function sisterOf(vessel: Vessel): Partial<Vessel> {
  const { id, ...shared } = vessel;
  return { ...shared, name: "", imo: null, deletedAt: null };
}
