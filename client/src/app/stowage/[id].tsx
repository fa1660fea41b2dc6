import { useLocalSearchParams } from "expo-router";
import { StowageCalculator } from "@/stowage/components/StowageCalculator";

export default function StowageCheckRoute() {
  const { id, vesselId } = useLocalSearchParams<{ id: string; vesselId?: string }>();
  return <StowageCalculator id={id} vesselId={vesselId} />;
}
