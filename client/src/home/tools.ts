import type { Tool } from "@/ui/emblems";

/** The ten tools, in the order of Home and the sidebar. Each lives at `/<id>`. */
export const TOOLS: readonly { id: Tool; name: string; job: string }[] = [
  { id: "requests", name: "Requests", job: "Parts and services" },
  { id: "fleet", name: "Fleet", job: "Your vessels" },
  { id: "estimates", name: "Estimator", job: "TCE and P&L" },
  { id: "laytime", name: "Laytime", job: "Demurrage, despatch" },
  { id: "bunkers", name: "Bunker planner", job: "IFO and MGO" },
  { id: "stowage", name: "Stowage", job: "Weight and cubic" },
  { id: "voyages", name: "Voyages", job: "Cargo and freight" },
  { id: "distance", name: "Distance", job: "Sea and ECA miles" },
  { id: "ports", name: "Ports", job: "Drafts and weather" },
  { id: "agents", name: "Agents", job: "Contacts by port" },
];
