import type { FleetSheet } from "@maritime/domain/fleet/import/sheet";
import { useState } from "react";
import { ImportPreview } from "./ImportPreview";
import { ImportSource } from "./ImportSource";

/** Two steps: give a file or cells, then check what they would do. */
export function ImportScreen() {
  const [pasted, setPasted] = useState("");
  const [read, setRead] = useState<{ source: string; sheet: FleetSheet } | null>(null);
  return read ? (
    <ImportPreview
      {...read}
      onChange={(sheet) => setRead({ ...read, sheet })}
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
