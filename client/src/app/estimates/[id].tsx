import { useLocalSearchParams } from "expo-router";
import { Estimator } from "@/estimates/components/Estimator";

export default function EstimateRoute() {
  const { id, vesselId } = useLocalSearchParams<{ id: string; vesselId?: string }>();
  return <Estimator id={id} vesselId={vesselId} />;
}
