import { memo, useState } from "react";
import { CalculatorScreen } from "@/fleet/calculations/CalculatorScreen";
import { type CalculatorRoute, useCalculation } from "@/fleet/calculations/useCalculation";
import { ConsumptionFields, VesselAndSpeeds } from "@/fleet/calculations/vesselFields";
import { inWords } from "@/fleet/describe";
import { saveRecords, useRecords } from "@/sync/hooks/useRecords";
import { attempt } from "@/ui/dialog";
import { BelowTheFold } from "@/ui/layout";
import { EstimateActions } from "./EstimateActions";
import { EstimateResult } from "./EstimateResult";
import { MoneyFields } from "./MoneyFields";
import { VoyageFields } from "./VoyageFields";
import { WhichShip } from "./WhichShip";

// Each field follows the form by itself, so the first key need not draw them all again.
const Inputs = memo(function Inputs() {
  return (
    <>
      <VesselAndSpeeds />
      <VoyageFields />
      <BelowTheFold>
        <MoneyFields />
        <ConsumptionFields />
      </BelowTheFold>
    </>
  );
});

export function Estimator(route: CalculatorRoute) {
  const editor = useCalculation("estimates", route);
  const [ranking, setRanking] = useState(false);
  const voyages = useRecords("voyages").filter(({ estimateId }) => estimateId === route.id);

  async function deleteAndUnlink(name: string): Promise<boolean> {
    if (voyages.length === 0) return editor.remove(name);
    const names = inWords(voyages.map((voyage) => `“${voyage.name}”`));
    const warning = `It is linked to ${names}. The link will be cleared; the voyage's own figures stay.`;
    if (!(await editor.remove(name, warning))) return false;
    const unlinked = voyages.map((voyage) => ({ ...voyage, estimateId: null }));
    await attempt("The voyage's link was not cleared", () => saveRecords("voyages", unlinked));
    return true;
  }

  return (
    <CalculatorScreen
      editor={editor}
      onDelete={deleteAndUnlink}
      result={
        <>
          <EstimateResult />
          <EstimateActions editor={editor} voyages={voyages} onRank={() => setRanking(true)} />
        </>
      }
    >
      <Inputs />
      {ranking && <WhichShip onClose={() => setRanking(false)} />}
    </CalculatorScreen>
  );
}
