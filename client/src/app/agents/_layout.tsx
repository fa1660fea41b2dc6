import { AgentList } from "@/agents/components/AgentList";
import { SplitStack } from "@/ui/SplitStack";

export default function AgentsLayout() {
  return <SplitStack list={<AgentList />} />;
}
