import { VESSEL_FIGURES } from "../figures";
import { ask, choiceOf, combine, settle, type Finding, type Reading } from "./findings";
import type { Claim } from "./particulars";
import { convert, measure } from "./measure";
import { is, type Token } from "./tokens";

/** Hold space in m³ a tonne of deadweight, from an ore carrier to beyond a woodchip carrier. */
const CBM_PER_TONNE = { min: 0.45, max: 3 };
/** With no deadweight to go by: below this a bare figure is m³, and above the next it is ft³. */
const SURELY_CBM = 110_000;
const SURELY_CBFT = 300_000;

interface Mention {
  /** One finding, or two when the unit is not known. */
  readings: Finding[];
  isConverted: boolean;
}

function suits(cbm: number, dwt: number): boolean {
  return cbm >= dwt * CBM_PER_TONNE.min && cbm <= dwt * CBM_PER_TONNE.max;
}

function mention(tokens: Token[], claim: Claim, dwt: number | null): Mention {
  const figure = claim.particular === "bale" ? "baleCbm" : "grainCbm";
  const { finding, unit } = measure(tokens, claim, figure);
  if (unit) return { readings: [finding], isConverted: unit !== "cbm" };

  const fromFeet = { ...finding, value: convert(finding.value, "cbft") };
  if (dwt ? suits(finding.value, dwt) : finding.value < SURELY_CBM) {
    return { readings: [finding], isConverted: false };
  }
  const isFeet = dwt ? suits(fromFeet.value, dwt) : finding.value > SURELY_CBFT;
  return { readings: isFeet ? [fromFeet] : [finding, fromFeet], isConverted: true };
}

function settleSpace(all: Mention[], dwt: number | null): Reading {
  // A table of holds gives each hold's space as well as the ship's.
  const whole = all.filter(
    ({ readings }) => dwt && readings.some(({ value }) => suits(value, dwt)),
  );
  const mentions = whole.length > 0 ? whole : all;
  const [only] = mentions;
  if (dwt && whole.length === 0 && only?.readings.length === 1) {
    const findings = all.flatMap(({ readings }) => readings);
    const { label } = VESSEL_FIGURES[findings[0]?.figure ?? "grainCbm"];
    return ask(
      `${label} looks odd beside the deadweight. Is it the whole ship's?`,
      findings.map((finding) => choiceOf(finding)),
    );
  }
  if (mentions.length === 1 && only?.readings[0] && only.readings[1]) {
    const [cbm, cbft] = [only.readings[0], only.readings[1]];
    return ask(`${VESSEL_FIGURES[cbm.figure].label}: in which unit is it given?`, [
      choiceOf(cbm, "Cubic metres"),
      choiceOf(cbft, "Cubic feet"),
    ]);
  }
  const metric = mentions.find(({ isConverted }) => !isConverted)?.readings[0]?.value ?? 0;
  const repeats = ({ readings, isConverted }: Mention) =>
    isConverted && readings.some(({ value }) => Math.abs(value - metric) < metric / 200);
  return settle(mentions.filter((one) => !repeats(one)).flatMap(({ readings }) => readings));
}

/** Grain and bale capacity in m³. Neither is ever guessed from the other. */
export function readCapacity(tokens: Token[], claims: Claim[], dwt: number | null): Reading {
  const labels = new Set(claims.map(({ label }) => label));
  // "Grain/bale 5,200 cbm" has one figure for two labels.
  const isShared = ({ label }: Claim) =>
    [-1, 1].some(
      (side) =>
        is(tokens[label + side], "slash") &&
        is(tokens[label + 2 * side], "grain", "bale") &&
        !labels.has(label + 2 * side),
    );
  const kindOf = (claim: Claim) =>
    is(tokens[claim.label], "grain", "bale") && isShared(claim) ? "cubic" : claim.particular;
  const mentionsOf = (kind: string) =>
    claims.filter((claim) => kindOf(claim) === kind).map((claim) => mention(tokens, claim, dwt));

  const named = combine(["grain", "bale"].map((kind) => settleSpace(mentionsOf(kind), dwt)));
  const unnamed = mentionsOf("cubic")[0]?.readings[0];
  if (!unnamed || named.findings.length + named.questions.length > 0) return named;
  const grain: Finding = { ...unnamed, figure: "grainCbm" };
  const bale: Finding = { ...unnamed, figure: "baleCbm" };
  return ask("Is this grain or bale capacity?", [
    choiceOf(grain, "Grain"),
    choiceOf(bale, "Bale"),
    { label: "Both", findings: [grain, bale] },
  ]);
}
