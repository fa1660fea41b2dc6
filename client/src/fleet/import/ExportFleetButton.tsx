import { exportFleet } from "@maritime/domain/fleet/import/export";
import { listVessels } from "@maritime/domain/fleet/listing";
import { useFleet } from "@/fleet/hooks/useFleet";
import { saveTextFile } from "@/platform/files";
import { DECIMAL_MARK } from "@/platform/locale";
import { IconButton } from "@/ui/Button";
import { attempt } from "@/ui/dialog";

export function ExportFleetButton() {
  const fleet = useFleet();
  const save = () =>
    saveTextFile({
      name: "fleet.csv",
      mimeType: "text/csv",
      text: exportFleet(listVessels(fleet, ""), DECIMAL_MARK),
    });
  return (
    <IconButton
      icon="file-download"
      label="Export as CSV"
      onPress={() => attempt("Not exported", save)}
    />
  );
}
