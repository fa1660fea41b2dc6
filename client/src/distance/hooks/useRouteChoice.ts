import { NO_ROUTE_CHOSEN, type RouteChoice } from "@maritime/domain/distance/choice";
import { proxy, ref, useSnapshot } from "valtio";
import { subscribeKey } from "valtio/utils";
import { session } from "@/session/session";

/** The route on the Distance screen. It outlives the screen, so the Bunker planner can take it. */
const distanceState = proxy({ choice: ref({ ...NO_ROUTE_CHOSEN }) });

export function chooseRoute(changes: Partial<RouteChoice>): void {
  distanceState.choice = ref({ ...distanceState.choice, ...changes });
}

export function useRouteChoice(): RouteChoice {
  return useSnapshot(distanceState).choice;
}

subscribeKey(session.state, "accountId", () => chooseRoute(NO_ROUTE_CHOSEN));
