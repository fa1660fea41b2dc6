import type { Laytime } from "@maritime/domain/laytime/laytime";
import type { LaytimeResult } from "@maritime/domain/laytime/result";
import { useRef, useState } from "react";
import { statementHtml, statementName } from "@/laytime/statementHtml";
import { printer } from "@/platform/print";
import { attempt } from "@/ui/dialog";

/** Exports one statement at a time: a second tap while one is being made does nothing. */
export function useExport(): {
  exporting: boolean;
  exportStatement: (laytime: Laytime, result: LaytimeResult) => Promise<void>;
} {
  const underWay = useRef(false);
  const [exporting, setExporting] = useState(false);

  async function exportStatement(laytime: Laytime, result: LaytimeResult): Promise<void> {
    if (underWay.current) return;
    setExporting((underWay.current = true));
    await attempt("The statement was not exported", async () => {
      const html = statementHtml({ laytime, result, paginatesTables: printer.paginatesTables });
      await printer.exportPdf({ name: statementName(laytime), html });
    });
    setExporting((underWay.current = false));
  }
  return { exporting, exportStatement };
}
