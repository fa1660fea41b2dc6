import { FIGURE_NAMES, VESSEL_FIGURES } from "@maritime/domain/fleet/figures";
import { labelOf, type Field, type PlannedRow } from "@maritime/domain/fleet/import/plan";
import { vesselWarnings } from "@maritime/domain/fleet/warnings";
import { memo } from "react";
import { Badge } from "@/ui/Badge";
import { plain } from "@/ui/format";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

const BADGES = {
  new: { label: "New", status: "success" },
  update: { label: "Update", status: "accent" },
  unchanged: { label: "Unchanged" },
  error: { label: "Error", status: "danger" },
} as const;

const shown = (value: string | number | null) => (typeof value === "string" ? value : plain(value));

const unitOf = (field: Field) =>
  field === "name" || field === "imo" ? "" : `\u00a0${VESSEL_FIGURES[field].unit}`;

/** What the row brings: every figure of a new vessel, and old and new for an update. */
function effectOf(row: PlannedRow): string {
  if (row.status === "update") {
    const { before, vessel } = row;
    return row.changed
      .map(
        (field) =>
          `${labelOf(field)}: ${shown(before[field])} → ${shown(vessel[field])}${unitOf(field)}`,
      )
      .join("\n");
  }
  const fields = row.status === "new" ? FIGURE_NAMES.filter((field) => field in row.given) : [];
  return fields
    .map((field) => `${labelOf(field)} ${plain(row.given[field])}${unitOf(field)}`)
    .join(" · ");
}

export const PreviewRow = memo(function PreviewRow({ row }: { row: PlannedRow }) {
  const { name, imo } = row.status === "error" ? row.given : row.vessel;
  const effect = effectOf(row);
  const warnings =
    row.status === "new" || row.status === "update" ? vesselWarnings(row.vessel) : [];
  return (
    <Row
      title={name?.slice(0, 100) ?? "No name"}
      subtitle={`Line ${plain(row.line)}${imo ? ` · IMO ${imo}` : ""}`}
      mark={<Badge {...BADGES[row.status]} />}
    >
      {effect ? (
        <Text variant="secondary" tone="text">
          {effect}
        </Text>
      ) : null}
      {row.status === "error" && (
        <Text variant="secondary" tone="danger">
          {row.refusal.message}
        </Text>
      )}
      {warnings.map(({ field, message }) => (
        <Text key={field} variant="secondary" tone="warning">
          {labelOf(field as Field)}: {message}
        </Text>
      ))}
    </Row>
  );
});
