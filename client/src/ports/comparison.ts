import { bestOf } from "@maritime/domain/ports/compare";
import { isStale, type PortConditions } from "@maritime/domain/ports/conditions";
import { type Congestion, CONGESTION_LEVELS } from "@maritime/domain/ports/congestion";
import type { Port } from "@maritime/domain/ports/port";
import { counted, plain } from "@/ui/format";
import { ago } from "@/ui/time";
import {
  CONGESTION_LABELS,
  dateOf,
  ecaStanding,
  NOT_AVAILABLE,
  safetyLabel,
  UNKNOWN,
} from "./labels";

export interface Compared {
  port: Port;
  congestion: Congestion | null;
  conditions: PortConditions | null | undefined;
}

export interface Cell {
  text: string;
  note?: string;
  /** What is compared; none when the value is unknown or stale. */
  score?: number | null;
}

export interface ComparisonRow {
  label: string;
  cells: (Cell & { best: boolean; share: number | null })[];
}

interface Attribute {
  label: string;
  better?: "lower" | "higher";
  cell: (compared: Compared, now: number) => Cell;
}

function measure(value: number | null, unit: string): Cell {
  return { text: value === null ? UNKNOWN : `${plain(value, 2)} ${unit}`, score: value };
}

/** An empty list means that no source gave one, not that the port has none. */
function tally(list: readonly unknown[]): Cell {
  return list.length > 0
    ? { text: `${list.length} listed`, score: list.length }
    : { text: UNKNOWN };
}

function reading(cell: Cell | null, fetchedAt: string | null | undefined, now: number): Cell {
  if (!cell || !fetchedAt || cell.score === null) return { text: NOT_AVAILABLE };
  if (isStale(fetchedAt, now)) return { text: cell.text, note: `Stale: ${ago(fetchedAt, now)}` };
  return { ...cell, note: ago(fetchedAt, now) };
}

const ATTRIBUTES: Attribute[] = [
  {
    label: "Congestion",
    better: "lower",
    cell: ({ congestion }, now) =>
      congestion
        ? {
            text: CONGESTION_LABELS[congestion.level],
            note: `${counted(congestion.count, "report")}, ${ago(congestion.latestAt, now)}`,
            score: CONGESTION_LEVELS.indexOf(congestion.level) + 1,
          }
        : { text: UNKNOWN },
  },
  {
    label: "Safety rating",
    better: "higher",
    cell: ({ port }) => ({ text: safetyLabel(port.safetyRating), score: port.safetyRating }),
  },
  { label: "Maximum draft", better: "higher", cell: ({ port }) => measure(port.draftMaxM, "m") },
  { label: "Maximum LOA", better: "higher", cell: ({ port }) => measure(port.loaMaxM, "m") },
  { label: "Berths", better: "higher", cell: ({ port }) => tally(port.berths) },
  { label: "Services", better: "higher", cell: ({ port }) => tally(port.services) },
  { label: "ECA", cell: ({ port }, now) => ({ text: ecaStanding(port, dateOf(now)).value }) },
  {
    label: "Wind",
    better: "lower",
    cell: ({ conditions }, now) =>
      reading(measure(conditions?.windKts ?? null, "kts"), conditions?.fetchedAt, now),
  },
  {
    label: "Wave height",
    better: "lower",
    cell: ({ conditions }, now) =>
      reading(measure(conditions?.waveHeightM ?? null, "m"), conditions?.waveFetchedAt, now),
  },
  {
    label: "Weather",
    cell({ conditions }, now) {
      const { summary, tempC, fetchedAt } = conditions ?? {};
      const text = [summary, tempC != null && `${plain(tempC, 1)} °C`].filter(Boolean).join(", ");
      return reading(text ? { text } : null, fetchedAt, now);
    },
  },
];

/** A row an attribute, a cell a port. `share` is the value against the row's greatest. */
export function comparePorts(ports: readonly Compared[], now: number): ComparisonRow[] {
  return ATTRIBUTES.map(({ label, better, cell }) => {
    const cells = ports.map((compared) => cell(compared, now));
    const scores = cells.map(({ score }) => score ?? null);
    const best = better ? bestOf(scores, better) : [];
    const greatest = Math.max(...scores.map((score) => score ?? 0)) || 1;
    return {
      label,
      cells: cells.map((each, index) => ({
        ...each,
        best: best[index] ?? false,
        share: each.score == null ? null : each.score / greatest,
      })),
    };
  });
}
