import { useLocalSearchParams } from "expo-router";
import { VesselHub } from "@/fleet/components/VesselHub";

export default function VesselRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VesselHub id={id} />;
}
