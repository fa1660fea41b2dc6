import * as z from "zod";
import {
  amount,
  blankable,
  openObject,
  recordId,
  requiredText,
  speed,
  text,
} from "../records/fields";

export const vesselSchema = openObject({
  id: recordId,
  name: requiredText(80, "Enter the vessel's name."),
  imo: blankable(text(7)),
  dwt: blankable(amount),
  grainCbm: blankable(amount),
  baleCbm: blankable(amount),
  constantsT: blankable(amount),
  summerDraftM: blankable(amount),
  loaM: blankable(amount),
  ladenKts: speed,
  ballastKts: speed,
  ifoSeaLadenTpd: blankable(amount),
  ifoSeaBallastTpd: blankable(amount),
  mgoSeaTpd: blankable(amount),
  ifoPortTpd: blankable(amount),
  mgoPortTpd: blankable(amount),
  /** Deleting a vessel is soft, so that saved work still opens and she can be restored. */
  deletedAt: blankable(z.iso.datetime({ offset: true })),
});

export type Vessel = z.output<typeof vesselSchema>;
