import { useLocalSearchParams } from "expo-router";
import { CalculationList } from "@/fleet/calculations/CalculationList";

export default function EstimatesRoute() {
  const { vesselId } = useLocalSearchParams<{ vesselId?: string }>();
  return <CalculationList collection="estimates" vesselId={vesselId} />;
}
