import type { Condition } from "@maritime/domain/bunkers/fuel";
import { choiceForLeg, type MeasuredLeg, replaceLeg } from "@maritime/domain/estimates/legs";
import { takeFigures } from "@maritime/domain/fleet/frozen";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect, useEffectEvent } from "react";
import { useFormContext } from "react-hook-form";
import { chooseRoute } from "@/distance/hooks/useRouteChoice";
import { readLive, useChangeFields } from "@/fleet/calculations/useLive";
import { readRecord } from "@/sync/hooks/useRecords";
import { toast } from "@/ui/Toast";

interface Handover {
  leg: MeasuredLeg;
  vesselId: string | null;
}

/** The open estimate that sent the member to Distance, if one did. */
let asker: ((handover: Handover) => void) | null = null;
/** A leg on its way to an estimate that has yet to open. */
let waiting: Handover | null = null;

/** "Use in estimate": back to the estimate that asked for the leg, or else into a fresh one. */
export function sendLegToEstimate(leg: MeasuredLeg, vesselId: string | null): void {
  if (asker) {
    asker({ leg, vesselId });
    router.back();
  } else {
    waiting = { leg, vesselId };
    router.push(vesselId ? `/estimates/new?vesselId=${vesselId}` : "/estimates/new");
  }
}

/** Lets the enclosing estimate take legs from Distance, and returns the way to ask for one. */
export function useLegHandover(): (condition: Condition) => void {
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
    if (waiting) receive(waiting);
    waiting = null;
  });
  // Once the editor is watching, so that the leg counts as typed and no older draft replaces it.
  useEffect(() => void Promise.resolve().then(() => takeWaiting()), []);

  const stopAsking = useCallback(() => void (asker = null), []);
  useFocusEffect(stopAsking);
  useEffect(() => stopAsking, [stopAsking]);

  return (condition) => {
    asker = receive;
    const estimate = readLive("estimates", form.getValues()).value;
    const { vesselId } = estimate;
    const choice = choiceForLeg(estimate, condition);
    if (choice) chooseRoute(choice);
    router.push(`/distance?leg=${condition}${vesselId ? `&vesselId=${vesselId}` : ""}`);
  };
}
