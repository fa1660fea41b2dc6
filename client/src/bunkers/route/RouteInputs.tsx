import { findCandidates } from "@maritime/domain/bunkers/candidates";
import type { BunkerPlan } from "@maritime/domain/bunkers/plan";
import { stretchesOf } from "@maritime/domain/bunkers/stretches";
import { NO_ROUTE_CHOSEN, routeLabel, type RouteChoice } from "@maritime/domain/distance/choice";
import { useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { MeasuringNotice } from "@/distance/components/MeasuringNotice";
import { EndFields, PassageSwitches } from "@/distance/components/RouteFields";
import { useRouteChoice } from "@/distance/hooks/useRouteChoice";
import { useSeaRoute } from "@/distance/hooks/useSeaRoute";
import { useChangeFields } from "@/fleet/calculations/useLive";
import { CONDITION_OPTIONS } from "@/fleet/conditions";
import { sameTyping } from "@/forms/typed";
import { usePorts } from "@/ports/hooks/usePorts";
import { SegmentedRow } from "@/ui/inputs/choiceRows";
import { Notice } from "@/ui/Notice";
import { Section } from "@/ui/Section";

/** Route mode's fields. Changing one clears the plan's route, which is then measured afresh. */
export function RouteInputs() {
  const [chosen, condition, route] = useWatch<
    BunkerPlan,
    ["routeChoice", "routeCondition", "route"]
  >({ name: ["routeChoice", "routeCondition", "route"] });
  const choice = chosen ?? NO_ROUTE_CHOSEN;
  const measuring = useSeaRoute(choice);
  const changeFields = useChangeFields();
  const ports = usePorts();
  const onDistance = useRouteChoice();
  const offered = !sameTyping(onDistance, choice) && routeLabel(onDistance);

  const freezeRoute = useEffectEvent(() => {
    if (route || measuring.status !== "measured") return;
    const stretches = stretchesOf(measuring.route, condition);
    const candidates = findCandidates(measuring.chart, measuring.route, ports);
    changeFields({ route: { stretches, candidates } });
  });
  useEffect(() => freezeRoute(), [route, measuring]);

  const onChange = (changes: Partial<RouteChoice>) =>
    changeFields({ routeChoice: { ...choice, ...changes }, route: null });
  const fields = { choice, measuring, onChange };
  return (
    <>
      {offered && (
        <Notice action={{ label: "Use this route", onPress: () => onChange(onDistance) }}>
          Distance has {offered}.
        </Notice>
      )}
      <Section title="Route" footer="Route mode covers the sea passage, without port days.">
        <EndFields {...fields} />
        <SegmentedRow
          label="Condition"
          options={CONDITION_OPTIONS}
          value={condition}
          onChange={(routeCondition) => changeFields({ routeCondition, route: null })}
        />
      </Section>
      {!route && <MeasuringNotice measuring={measuring} />}
      <PassageSwitches {...fields} folded />
    </>
  );
}
