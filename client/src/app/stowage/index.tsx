import { useLocalSearchParams } from "expo-router";
import { CalculationList } from "@/fleet/calculations/CalculationList";

export default function StowageChecksRoute() {
  const { vesselId } = useLocalSearchParams<{ vesselId?: string }>();
  return <CalculationList collection="stowage-checks" vesselId={vesselId} />;
}
