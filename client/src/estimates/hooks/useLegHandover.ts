import type { Condition } from "@maritime/domain/bunkers/fuel";
import { choiceForLeg, type MeasuredLeg, replaceLeg } from "@maritime/domain/estimates/legs";
import { takeFigures } from "@maritime/domain/fleet/frozen";
import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useEffect, useEffectEvent } from "react";
import { useFormContext } from "react-hook-form";
import { chooseRoute } from "@/distance/hooks/useRouteChoice";
import { readLive, useChangeFields } from "@/fleet/calculations/useLive";
import { draftsOffered } from "@/forms/drafts";
import { readRecord } from "@/sync/hooks/useRecords";
import { toast } from "@/ui/Toast";

interface Handover {
  leg: MeasuredLeg;
  vesselId: string | null;
}

/** The open estimate that sent the member to Distance, if one did. */
let asker: ((handover: Handover) => void) | null = null;
/** A leg on its way to an estimate that has yet to open. */
let waiting: (Handover & { returning: boolean }) | null = null;

/** The address of the estimate that asked, which outlasts a reload of Distance. */
export type AskedBy = { estimateId?: string; estimateVesselId?: string };

/** "Use in estimate": back to the estimate that asked for the leg, or else into a fresh one. */
export function sendLegToEstimate(
  handover: Handover,
  { estimateId, estimateVesselId }: AskedBy,
): void {
  if (estimateId && asker) {
    asker(handover);
    return router.back();
  }
  waiting = { ...handover, returning: Boolean(estimateId) };
  const pathname = "/estimates/[id]";
  if (estimateId)
    router.replace({ pathname, params: { id: estimateId, vesselId: estimateVesselId } });
  else router.push({ pathname, params: { id: "new", vesselId: handover.vesselId ?? undefined } });
}

/** Lets the enclosing estimate take legs from Distance, and returns the way to ask for one. */
export function useLegHandover(): (condition: Condition) => void {
  const address = useLocalSearchParams<{ id: string; vesselId?: string }>();
  const form = useFormContext();
  const changeFields = useChangeFields();

  function receive({ leg, vesselId }: Handover): void {
    const estimate = readLive("estimates", form.getValues()).value;
    const bare = !estimate.vesselId && !estimate.vessel?.ladenKts;
    const vessel = bare && readRecord("vessels", vesselId);
    changeFields({ ...replaceLeg(estimate, leg), ...(vessel && takeFigures(vessel)) });
    toast(`The ${leg.condition} leg is filled in`);
  }

  const takeWaiting = useEffectEvent(() => {
    const handover = waiting;
    waiting = null;
    if (!handover) return;
    // The estimate that asked gets its unsaved typing back first. A fresh one takes the leg as soon
    // as its editor is watching, so that the leg counts as typed and no older draft replaces it.
    void (handover.returning ? draftsOffered() : Promise.resolve()).then(() => receive(handover));
  });
  useEffect(() => takeWaiting(), []);

  const stopAsking = useCallback(() => void (asker = null), []);
  useFocusEffect(stopAsking);
  useEffect(() => stopAsking, [stopAsking]);

  return (condition) => {
    asker = receive;
    const estimate = readLive("estimates", form.getValues()).value;
    const choice = choiceForLeg(estimate, condition);
    if (choice) chooseRoute(choice);
    const askedBy: AskedBy = { estimateId: address.id, estimateVesselId: address.vesselId };
    const params = { leg: condition, vesselId: estimate.vesselId ?? undefined, ...askedBy };
    router.push({ pathname: "/distance", params });
  };
}
