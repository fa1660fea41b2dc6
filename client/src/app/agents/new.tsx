import { useLocalSearchParams } from "expo-router";
import { AgentForm } from "@/agents/components/AgentForm";

export default function NewAgentRoute() {
  const { portId } = useLocalSearchParams<{ portId?: string }>();
  return <AgentForm portId={portId} />;
}
