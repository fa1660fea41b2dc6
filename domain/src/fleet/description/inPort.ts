import { VESSEL_FIGURES } from "../figures";
import { MIN_MAIN_ENGINE_TPD } from "./atSea";
import { isInPort, type Duty } from "./dutyLabels";
import { findingOf, type Entry } from "./entries";
import { ask, choiceOf, combine, settle, type Reading } from "./findings";
import type { Fuel } from "./lists";

const LABELS: Partial<Record<Duty, string>> = {
  working: "Working",
  idle: "Idle",
  loading: "Loading",
  discharging: "Discharging",
};
/** Only a tanker's pumps burn more than this in port. */
const MAX_PORT_TPD = 20;

function settleFuel(
  figure: "ifoPortTpd" | "mgoPortTpd",
  entries: Entry[],
  canWork: boolean,
): Reading {
  const working = entries.filter(({ duty }) => duty === "working");
  const others = entries.filter(({ duty }) => duty !== "working");
  const isPlain = others.every(({ duty }) => duty === "port" || (duty === "idle" && !canWork));
  const agreed = settle(entries.map((entry) => findingOf(figure, entry)));
  if (agreed.questions.length === 0 && (isPlain || working.length > 0 || entries.length > 1))
    return agreed;

  // A port stay is mostly spent working cargo, so that figure is the default.
  const hasDefault = new Set(working.map(({ value }) => value)).size === 1;
  return ask(
    `${VESSEL_FIGURES[figure].label}: which figure applies?`,
    [...working, ...others].map((entry) =>
      choiceOf(findingOf(figure, entry), LABELS[entry.duty ?? "port"] ?? null),
    ),
    hasDefault ? 0 : null,
  );
}

/** The fuel of the port burns that name none. It is IFO unless the text points to MGO. */
function unnamedFuel(inPort: Entry[], atSea: Entry[]): Fuel {
  const named = inPort.filter(({ fuel }) => fuel !== null);
  if (named.length === 0) {
    const runsOnMgo =
      atSea.every(({ fuel }) => fuel === "mgo") &&
      atSea.some(({ value }) => value > MIN_MAIN_ENGINE_TPD);
    return runsOnMgo ? "mgo" : "ifo";
  }
  // "Idle 2.5 / working 4.5 mt MGO" names its fuel once; "3 mt + 0.1 MGO" leaves IFO unsaid.
  const [first] = named;
  const namesAll =
    named.every(({ fuel }) => fuel === "mgo") &&
    inPort.every(
      ({ fuel, duty, value }) => fuel || (duty !== first?.duty && value < (first?.value ?? 0) * 4),
    );
  return namesAll ? "mgo" : "ifo";
}

/** The daily burn in port, for each fuel. */
export function readInPort(sets: Entry[][]): Reading {
  const burns = sets.flat().filter(({ kind }) => kind === "burn");
  const entries = burns.filter(
    ({ duty, value }) => isInPort(duty) && (duty === "discharging" || value <= MAX_PORT_TPD),
  );
  const unnamed = unnamedFuel(
    entries,
    burns.filter(({ duty }) => !isInPort(duty)),
  );
  const of = (wanted: Fuel) => entries.filter(({ fuel }) => (fuel ?? unnamed) === wanted);
  const canWork = entries.some(({ duty }) => duty !== "idle" && duty !== "port");
  return combine([
    settleFuel("ifoPortTpd", of("ifo"), canWork),
    settleFuel("mgoPortTpd", of("mgo"), canWork),
  ]);
}
