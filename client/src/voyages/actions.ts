import { refuse } from "@maritime/domain/records/fields";
import { voyageSchema, type Voyage } from "@maritime/domain/voyages/voyage";
import { deleteRecord, readRecord, readRecords, saveRecords } from "@/sync/hooks/useRecords";
import { attempt, confirm } from "@/ui/dialog";

/** The server refuses an active voyage on a deleted vessel, so the device says so first. */
export const sailableVoyage = voyageSchema.superRefine(({ status, vesselId }, context) => {
  if (status === "active" && readRecord("vessels", vesselId)?.deletedAt) {
    const message = "This vessel is deleted. Restore her in Fleet, or choose another.";
    refuse(context, ["vesselId"], "VESSEL_DELETED", message);
  }
});

/** Confirms, unlinks the voyage's laytime calculations, and deletes it. Says whether it did. */
export async function deleteVoyage({ id, name }: Voyage): Promise<boolean> {
  const confirmed = await confirm({
    title: `Delete “${name}”?`,
    message: "Its estimate and laytime calculations are kept.",
    confirmLabel: "Delete",
    destructive: true,
  });
  if (!confirmed) return false;
  return attempt("Not deleted", async () => {
    const linked = readRecords("laytime").filter(({ voyageId }) => voyageId === id);
    await saveRecords(
      "laytime",
      linked.map((laytime) => ({ ...laytime, voyageId: null })),
    );
    await deleteRecord("voyages", id);
  });
}
