import { FIGURE_NAMES } from "@maritime/domain/fleet/figures";
import {
  editedFigures,
  fleetChanges,
  freezeVessel,
  takeFigures,
  updateFromFleet,
} from "@maritime/domain/fleet/frozen";
import { describe, expect, it } from "vitest";
import { sampleVessel } from "./samples";

const taken = takeFigures(sampleVessel());
const edited = { ...taken, vessel: freezeVessel(sampleVessel({ ifoPortTpd: 5 })) };
const faster = sampleVessel({ ladenKts: 13 });

describe("a frozen vessel", () => {
  it("tells an edit in the record from a change in Fleet", () => {
    expect(editedFigures(edited, FIGURE_NAMES)).toEqual(["ifoPortTpd"]);
    expect(fleetChanges(edited, sampleVessel(), FIGURE_NAMES)).toEqual([]);
    expect(fleetChanges(edited, faster, FIGURE_NAMES)).toEqual([
      { figure: "ladenKts", before: 12, after: 13 },
    ]);
  });

  it("ignores changes to figures that the calculator does not use", () => {
    expect(fleetChanges(taken, faster, ["dwt", "grainCbm"])).toEqual([]);
  });

  it("takes Fleet's changes and keeps the other edits", () => {
    const updated = updateFromFleet(edited, faster);
    expect(updated.vessel).toMatchObject({ ladenKts: 13, ifoPortTpd: 5 });
    expect(fleetChanges(updated, faster, FIGURE_NAMES)).toEqual([]);
    expect(editedFigures(updated, FIGURE_NAMES)).toEqual(["ifoPortTpd"]);
  });

  it("counts figures typed with no vessel as edits", () => {
    const typed = { ...freezeVessel(null), ladenKts: 11 };
    const link = { vesselId: null, vessel: typed, vesselAsTaken: null };
    expect(editedFigures(link, FIGURE_NAMES)).toEqual(["ladenKts"]);
  });
});
