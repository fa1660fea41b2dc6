import { type FigureName, VESSEL_FIGURES } from "@maritime/domain/fleet/figures";
import type { Vessel } from "@maritime/domain/fleet/vessel";
import { NO_VALUE } from "@maritime/domain/numbers/format";
import { plain } from "@/ui/format";

export type Labels = Record<string, { label: string } | undefined>;

/** "12.5 kts", or a dash. */
export function figureText(name: FigureName, value: number | null): string {
  return value === null ? NO_VALUE : `${plain(value)} ${VESSEL_FIGURES[name].unit}`;
}

export function vesselSummary({ ladenKts, ballastKts, imo }: Vessel): string {
  const speeds = `${plain(ladenKts)}/${plain(ballastKts)} kts`;
  return imo ? `${speeds} · IMO ${imo}` : speeds;
}

/** A field's label, as it reads inside a sentence: "laden speed", "IFO at sea (laden)". */
export function fieldInWords(name: string, labels: Labels = {}): string {
  const { label = name } = labels[name] ?? (VESSEL_FIGURES as Labels)[name] ?? {};
  return label
    .replace(/^[A-Z](?=[a-z])/, (first) => first.toLowerCase())
    .replace(/, (.*)/, " ($1)");
}

/** "a, b and c". */
export function inWords(items: readonly string[]): string {
  return [items.slice(0, -1).join(", "), ...items.slice(-1)].filter(Boolean).join(" and ");
}

export function fieldsInWords(names: readonly string[], labels?: Labels): string {
  return inWords(names.map((name) => fieldInWords(name, labels)));
}
