import type { Emblem } from "./Icon";
import { TOOL_COLOURS } from "./theme";

export type Tool = keyof typeof TOOL_COLOURS;

/** Each tool's icon and colour, for its tile and for the rows of its records. */
export const EMBLEMS: Record<Tool, Emblem> = {
  requests: { icon: "forum", colour: TOOL_COLOURS.requests },
  fleet: { icon: "directions-boat", colour: TOOL_COLOURS.fleet },
  estimates: { icon: "calculate", colour: TOOL_COLOURS.estimates },
  laytime: { icon: "timer", colour: TOOL_COLOURS.laytime },
  bunkers: { icon: "local-gas-station", colour: TOOL_COLOURS.bunkers },
  stowage: { icon: "inventory-2", colour: TOOL_COLOURS.stowage },
  voyages: { icon: "explore", colour: TOOL_COLOURS.voyages },
  distance: { icon: "route", colour: TOOL_COLOURS.distance },
  ports: { icon: "anchor", colour: TOOL_COLOURS.ports },
  agents: { icon: "contact-phone", colour: TOOL_COLOURS.agents },
};
