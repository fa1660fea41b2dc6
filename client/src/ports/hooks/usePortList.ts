import { zoneAround } from "@maritime/domain/eca/zones";
import type { Port } from "@maritime/domain/ports/port";
import { useMemo } from "react";
import { proxy, type Snapshot, useSnapshot } from "valtio";
import { usePortSearch } from "./usePorts";

export const MOST_COMPARED = 3;

export type EcaFilter = "any" | "inside" | "coming" | "outside";

/** Kept while the app runs, so that the list is as it was left after a look at a port. */
export const portList = proxy({
  query: "",
  /** A country's code, or "" for all. */
  country: "",
  eca: "any" as EcaFilter,
  ticked: [] as string[],
});

export function usePortList(): Snapshot<typeof portList> {
  return useSnapshot(portList, { sync: true });
}

export function toggleTick(portId: string): void {
  const { ticked } = portList;
  if (ticked.includes(portId)) portList.ticked = ticked.filter((id) => id !== portId);
  else if (ticked.length < MOST_COMPARED) ticked.push(portId);
}

export function clearPortFilters(): void {
  Object.assign(portList, { query: "", country: "", eca: "any" });
}

function passes(port: Port, eca: EcaFilter, today: string): boolean {
  if (eca === "any") return true;
  const zone = zoneAround(port);
  const inside = zone !== null && zone.inForceFrom <= today;
  return { inside, outside: !inside, coming: zone !== null && !inside }[eca];
}

export function useListedPorts(today: string): Port[] {
  const { query, country, eca } = usePortList();
  const everyPort = usePortSearch("");
  const found = usePortSearch(query);
  // Apart from the search, so that a keystroke tests no port against a zone.
  const allowed = useMemo(() => {
    if (country === "" && eca === "any") return null;
    const inCountry = everyPort.filter((port) => country === "" || port.countryCode === country);
    return new Set(inCountry.filter((port) => passes(port, eca, today)));
  }, [everyPort, country, eca, today]);
  return useMemo(
    () => (allowed ? found.filter((port) => allowed.has(port)) : found),
    [found, allowed],
  );
}
