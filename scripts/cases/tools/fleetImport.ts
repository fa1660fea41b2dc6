import { previewImport, readFleetSheet } from "@maritime/domain/fleet/import/sheet";
import { TableError } from "@maritime/domain/tables/error";

/** The preview of an import into an empty fleet. A refused row shows its reason in its place. */
export function fleetImportCase({ text }: { text: string }): unknown {
  try {
    return previewImport(readFleetSheet(text), []).map((row) =>
      row.status === "error"
        ? { error: row.refusal.code, line: row.line, message: row.refusal.message }
        : row.given,
    );
  } catch (error) {
    if (error instanceof TableError) return { error: error.code };
    throw error;
  }
}
