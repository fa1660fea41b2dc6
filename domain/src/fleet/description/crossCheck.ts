import { VESSEL_FIGURES, type FigureName } from "../figures";
import { ask, choiceOf, combine, type Reading } from "./findings";

/** How large each figure can be against another of the same ship, as a ratio. */
const PROPORTIONS: [figure: FigureName, against: FigureName, min: number, max: number][] = [
  ["ballastKts", "ladenKts", 0.8, 1.35],
  ["ifoSeaBallastTpd", "ifoSeaLadenTpd", 0.45, 1.4],
  ["baleCbm", "grainCbm", 0.75, 1.001],
  ["ifoPortTpd", "ifoSeaLadenTpd", 0, 0.6],
  ["constantsT", "dwt", 0, 0.15],
];

/** Draft over the cube root of deadweight is about 0.33. Under this it is a draft in ballast. */
const MIN_DRAFT_TO_SIZE = 0.19;

/** Figures that do not fit each other were misread or mistyped, so each is asked for instead. */
export function crossCheck({ findings, questions }: Reading): Reading {
  const valueOf = (name: FigureName) => findings.find(({ figure }) => figure === name)?.value;
  const doubted = new Map<FigureName, FigureName>();
  for (const [figure, against, min, max] of PROPORTIONS) {
    const ratio = (valueOf(figure) ?? NaN) / (valueOf(against) ?? NaN);
    if (!(ratio < min || ratio > max)) continue;
    doubted.set(figure, against);
    // Of two figures of one kind, either may be the wrong one.
    if (min > 0) doubted.set(against, figure);
  }
  const fullness = (valueOf("summerDraftM") ?? NaN) / Math.cbrt(valueOf("dwt") ?? NaN);
  if (fullness < MIN_DRAFT_TO_SIZE) doubted.set("summerDraftM", "dwt");
  const doubts = findings.flatMap((finding) => {
    const other = doubted.get(finding.figure);
    if (!other) return [];
    const prompt = `${VESSEL_FIGURES[finding.figure].label} looks odd beside “${VESSEL_FIGURES[other].label}”. Is it right?`;
    return [ask(prompt, [choiceOf(finding)])];
  });
  return combine([
    { findings: findings.filter(({ figure }) => !doubted.has(figure)), questions },
    ...doubts,
  ]);
}
