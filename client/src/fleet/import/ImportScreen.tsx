import type { FleetSheet } from "@maritime/domain/fleet/import/sheet";
import { useState } from "react";
import { ImportPreview } from "./ImportPreview";
import { ImportSource, PASTED } from "./ImportSource";
import { usePastedCells } from "./usePastedCells";

/** Two steps: give a file or cells, then check what they would do. */
export function ImportScreen() {
  const [pasted, setPasted] = usePastedCells();
  const [read, setRead] = useState<{ source: string; sheet: FleetSheet } | null>(null);
  return read ? (
    <ImportPreview
      {...read}
      onChange={(sheet) => setRead({ ...read, sheet })}
      onImported={() => read.source === PASTED && setPasted("")}
      onStartAgain={() => setRead(null)}
    />
  ) : (
    <ImportSource
      pasted={pasted}
      onPaste={setPasted}
      onRead={(source, sheet) => setRead({ source, sheet })}
    />
  );
}
