import { useEffect } from "react";
import { proxy, useSnapshot } from "valtio";

/** Outside the address, because at a desk the list stays in view while an agent is open. */
const agentFilter = proxy({ portId: null as string | null });

export function showAgentsAt(portId: string | null): void {
  agentFilter.portId = portId;
}

export function useAgentFilter(): string | null {
  return useSnapshot(agentFilter).portId;
}

/** For the list's route: "Agents here" names a port, and Home's tile names none. */
export function useAgentFilterFrom(portId: string | undefined): void {
  useEffect(() => showAgentsAt(portId ?? null), [portId]);
}
