import * as z from "zod";
import { EVEN_IF_UNFINISHED } from "../records/asTyped";
import { blankable, openObject, recordId, text } from "../records/fields";
import { checkConstants, FIGURE_NAMES, figureFields, type FigureName } from "./figures";
import type { Vessel } from "./vessel";

const frozenVesselSchema = openObject({ name: text(80).default(""), ...figureFields }).superRefine(
  checkConstants,
  EVEN_IF_UNFINISHED,
);

export type FrozenVessel = z.output<typeof frozenVesselSchema>;

/** What an estimate, a bunker plan and a stowage check have in common. */
export const calculationFields = {
  id: recordId,
  name: text(80).default(""),
  vesselId: blankable(recordId),
  /** The record's own copy of the figures, with the member's edits. It alone feeds the result. */
  vessel: blankable(frozenVesselSchema),
  /** The figures as Fleet had them when copied, which tells an edit here from a change there. */
  vesselAsTaken: blankable(frozenVesselSchema),
  /** The result when last saved, for readers of the API. The screens work it out again. */
  result: blankable(z.record(z.string(), z.unknown())),
  updatedAt: blankable(z.iso.datetime({ offset: true })),
};

export interface VesselLink {
  vesselId: string | null;
  vessel: FrozenVessel | null;
  vesselAsTaken: FrozenVessel | null;
}

/** A copy of a vessel's name and figures; with no vessel, a blank one to type into. */
export function freezeVessel(vessel: Vessel | null): FrozenVessel {
  const figures = Object.fromEntries(FIGURE_NAMES.map((name) => [name, vessel?.[name] ?? null]));
  return { name: vessel?.name ?? "", ...figures } as FrozenVessel;
}

/** The one way that a record takes a vessel's figures. Nothing ever writes back to Fleet. */
export function takeFigures(vessel: Vessel): VesselLink {
  return { vesselId: vessel.id, vessel: freezeVessel(vessel), vesselAsTaken: freezeVessel(vessel) };
}

/** The figures that the member has typed over in this record. */
export function editedFigures(link: VesselLink, among: readonly FigureName[]): FigureName[] {
  const taken = link.vesselAsTaken ?? (link.vesselId ? link.vessel : null);
  return among.filter((name) => (link.vessel?.[name] ?? null) !== (taken?.[name] ?? null));
}

export interface FleetChange {
  figure: FigureName;
  before: number | null;
  after: number | null;
}

/** Where Fleet has changed since the record took its copy, and now differs from the record. */
export function fleetChanges(
  link: VesselLink,
  fleetVessel: Vessel,
  among: readonly FigureName[],
): FleetChange[] {
  const vessel = link.vessel ?? freezeVessel(null);
  const taken = link.vesselAsTaken ?? vessel;
  return among
    .filter((name) => fleetVessel[name] !== taken[name] && fleetVessel[name] !== vessel[name])
    .map((figure) => ({ figure, before: vessel[figure], after: fleetVessel[figure] }));
}

/** Takes what has changed in Fleet, and keeps the member's edits of every other figure. */
export function updateFromFleet(link: VesselLink, fleetVessel: Vessel): VesselLink {
  const changes = fleetChanges(link, fleetVessel, FIGURE_NAMES);
  return {
    ...takeFigures(fleetVessel),
    vessel: {
      ...(link.vessel ?? freezeVessel(fleetVessel)),
      ...Object.fromEntries(changes.map(({ figure, after }) => [figure, after])),
      name: fleetVessel.name,
    },
  };
}
