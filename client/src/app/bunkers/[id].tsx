import { useLocalSearchParams } from "expo-router";
import { BunkerPlanner } from "@/bunkers/components/BunkerPlanner";

export default function BunkerPlanRoute() {
  const { id, vesselId, mode } = useLocalSearchParams<{
    id: string;
    vesselId?: string;
    mode?: string;
  }>();
  return <BunkerPlanner id={id} vesselId={vesselId} fromDistance={mode === "route"} />;
}
