import type { PropsWithChildren } from "react";
import { useLastVesselRecalled } from "@/fleet/hooks/useFleet";

/** Holds the screens back for one read, so that a form opened by its address starts on her too. */
export function LastVesselGate({ children }: PropsWithChildren) {
  return useLastVesselRecalled() && children;
}
