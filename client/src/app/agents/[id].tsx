import { useLocalSearchParams } from "expo-router";
import { AgentForm } from "@/agents/components/AgentForm";

export default function AgentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AgentForm key={id} id={id} />;
}
