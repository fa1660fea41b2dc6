import { exact, sum } from "../numbers/exact";
import type { Voyage } from "../voyages/voyage";
import {
  laytimeCallSchema,
  laytimeFieldsSchema,
  type Laytime,
  type LaytimeCall,
  type LaytimeEvent,
} from "./laytime";
import { EVENT_TERMS, type EventType } from "./terms";

export function startCall(kind: LaytimeCall["kind"], cargoT: number | null = null): LaytimeCall {
  return laytimeCallSchema.parse({ kind, cargoT, allowedBasis: cargoT ? "rate" : "hours" });
}

/** What was loaded, to offer at the only discharge call. Null where that is not known. */
export function cargoToDischarge(calls: readonly LaytimeCall[], position: number): number | null {
  const loads = calls.filter(({ kind }) => kind === "load");
  if (calls[position]?.kind !== "discharge" || loads.length !== calls.length - 1) return null;
  const tonnes = loads.map((call) => exact(call.allowedBasis === "rate" ? call.cargoT : null));
  return sum(tonnes).round(6) || null;
}

/** A fresh calculation. One for a voyage takes her name, currency and cargo, and has both ends. */
export function startLaytime(
  vessel: { id: string; name: string } | null | undefined,
  voyage?: Voyage,
): Omit<Laytime, "id"> {
  const { id, ...laytime } = laytimeFieldsSchema.parse({
    id: "new",
    rule: "SHEX",
    vesselId: vessel?.id ?? voyage?.vesselId,
    vesselName: vessel?.name,
    voyageId: voyage?.id,
    name: voyage?.name,
    currency: voyage?.currency,
    ports: voyage
      ? [startCall("load", voyage.cargoT), startCall("discharge", voyage.cargoT)]
      : [startCall("load")],
  });
  return laytime;
}

export function eventDefaults(
  type: EventType,
): Pick<LaytimeEvent, "type" | "pct" | "appliesOnDemurrage"> {
  const { pct, appliesOnDemurrage } = EVENT_TERMS[type];
  return { type, pct, appliesOnDemurrage };
}

/** A new event starts where the last one ended, and the first at commencement. */
export function startEvent(call: {
  commencement: string | null;
  events: readonly Pick<LaytimeEvent, "from" | "to">[];
}): LaytimeEvent {
  const last = call.events[call.events.length - 1];
  const from = last?.to ?? last?.from ?? call.commencement;
  return { ...eventDefaults("excluded"), from, to: null, remark: "" };
}
