import type { Vessel } from "@maritime/domain/fleet/vessel";
import { COLLECTIONS } from "@maritime/domain/records/collections";
import { deleteRecord, saveRecord } from "@/sync/hooks/useRecords";
import { attempt, confirm, inform } from "@/ui/dialog";
import { counted } from "@/ui/format";
import { toast } from "@/ui/Toast";
import { inWords } from "./describe";
import type { VesselUses } from "./hooks/useVesselUses";

function consequences(uses: VesselUses): string {
  const counts = (Object.keys(uses) as (keyof VesselUses)[])
    .filter((collection) => uses[collection].length > 0)
    .map((collection) => counted(uses[collection].length, COLLECTIONS[collection].noun));
  const used =
    counts.length > 0
      ? `She is used by ${inWords(counts)}, which will still open.`
      : "No saved work uses her.";
  return `${used} You can restore her from Deleted in Fleet.`;
}

/** Names the active voyages that block the deletion, or else confirms it. Says whether she went. */
export async function deleteVessel(vessel: Vessel, uses: VesselUses): Promise<boolean> {
  const active = uses.voyages.filter(({ status }) => status === "active");
  if (active.length > 0) {
    const names = inWords(active.map(({ name }) => `“${name}”`));
    await inform(
      `${vessel.name} cannot be deleted`,
      `She is on ${counted(active.length, "active voyage")}: ${names}. Complete or cancel ${active.length > 1 ? "them" : "it"} first.`,
    );
    return false;
  }
  const confirmed = await confirm({
    title: `Delete “${vessel.name}”?`,
    message: consequences(uses),
    confirmLabel: "Delete",
    destructive: true,
  });
  return confirmed && attempt("Not deleted", () => deleteRecord("vessels", vessel.id));
}

export async function restoreVessel(vessel: Vessel): Promise<void> {
  const restore = () => saveRecord("vessels", { ...vessel, deletedAt: null });
  if (await attempt("Not restored", restore)) toast("Restored");
}
