import { useLocalSearchParams } from "expo-router";
import { AgentList } from "@/agents/components/AgentList";
import { useAgentFilterFrom } from "@/agents/hooks/useAgentFilter";
import { SplitIndex } from "@/ui/SplitStack";

export default function AgentsRoute() {
  useAgentFilterFrom(useLocalSearchParams<{ portId?: string }>().portId);
  return <SplitIndex list={<AgentList />} hint="Open an agent, or add one with +." />;
}
