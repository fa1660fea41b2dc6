import type { PlannedRow } from "@maritime/domain/fleet/import/plan";
import type { FleetSheet } from "@maritime/domain/fleet/import/sheet";
import { assignColumn, TARGETS, type Target } from "@maritime/domain/fleet/import/targets";
import { StyleSheet } from "react-native";
import { SegmentedRow, SelectRow } from "@/ui/inputs/choiceRows";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

const LEFT_OUT = "leftOut";
const TARGET_OPTIONS: { value: Target | typeof LEFT_OUT; label: string }[] = [
  { value: LEFT_OUT, label: "Leave out" },
  ...Object.entries(TARGETS).map(([value, { label }]) => ({ value: value as Target, label })),
];
const MARKS = [
  { value: ".", label: "1,234.5" },
  { value: ",", label: "1.234,5" },
] as const;
const SAMPLE_ROWS = 20;
const MAX_SHOWN_LENGTH = 60;

interface Props {
  sheet: FleetSheet;
  onChange: (sheet: FleetSheet) => void;
}

/** Each column of the file, with a few of its cells, and the field that it fills. */
export function ColumnMatches({ sheet, open, onChange }: Props & { open: boolean }) {
  const { table, columns } = sheet;
  const names = table.headings.map(
    (heading, index) => heading.slice(0, MAX_SHOWN_LENGTH) || `Column ${index + 1}`,
  );
  const leftOut = names.filter((_, index) => !columns[index]);
  const samplesOf = (index: number) =>
    table.rows
      .slice(0, SAMPLE_ROWS)
      .flatMap(({ cells }) => cells[index] || [])
      .slice(0, 3)
      .join(" · ")
      .slice(0, MAX_SHOWN_LENGTH);

  return (
    <>
      <Section
        folded={!open}
        title={`Columns: ${names.length - leftOut.length} of ${names.length} matched`}
      >
        {names.map((name, index) => (
          <SelectRow
            key={index}
            label={name}
            hint={samplesOf(index)}
            options={TARGET_OPTIONS}
            value={columns[index] ?? LEFT_OUT}
            onChange={(target) =>
              onChange({
                ...sheet,
                columns: assignColumn(columns, index, target === LEFT_OUT ? null : target),
              })
            }
          />
        ))}
      </Section>
      {leftOut.length > 0 && (
        <Text variant="secondary" numberOfLines={2} style={styles.leftOut}>
          Left out: {leftOut.join(", ")}
        </Text>
      )}
    </>
  );
}

/** Shown only when a figure has two readings and nothing in the file settles it. */
export function DecimalQuestion({ sheet, refused, onChange }: Props & { refused: PlannedRow[] }) {
  const isAsked = refused.some(
    (row) => row.status === "error" && row.refusal.code === "AMBIGUOUS_NUMBER",
  );
  if (!isAsked && !sheet.mark) return null;
  return (
    <Section>
      <SegmentedRow
        label="Figures are written as"
        warning={
          isAsked
            ? "Some figures can be read two ways. Choose how this file writes them."
            : undefined
        }
        options={MARKS}
        value={sheet.mark}
        onChange={(mark) => onChange({ ...sheet, mark })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ leftOut: { paddingHorizontal: 16 } });
