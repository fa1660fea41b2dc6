import type { Estimate } from "../estimates/estimate";
import type { Voyage } from "./voyage";

/** A fresh voyage. It copies an estimate's figures once, and does not follow later changes. */
export function startVoyage(
  vesselId: string | null,
  estimate?: Estimate,
): Omit<Voyage, "id" | "vesselId"> & { vesselId: string | null } {
  return {
    vesselId,
    name: estimate?.name ?? "",
    cargo: "",
    cargoT: estimate?.cargoT ?? null,
    freightRate: estimate?.freightRate ?? null,
    freightBasis: estimate?.freightBasis ?? "perTonne",
    currency: estimate?.currency ?? "USD",
    status: "planned",
    laycanFrom: null,
    laycanTo: null,
    estimateId: estimate?.id ?? null,
  };
}
