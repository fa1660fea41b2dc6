import { useLocalSearchParams } from "expo-router";
import { CalculationList } from "@/fleet/calculations/CalculationList";

export default function BunkerPlansRoute() {
  const { vesselId } = useLocalSearchParams<{ vesselId?: string }>();
  return <CalculationList collection="bunker-plans" vesselId={vesselId} />;
}
