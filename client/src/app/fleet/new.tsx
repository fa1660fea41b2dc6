import { useLocalSearchParams } from "expo-router";
import { NewVesselScreen } from "@/fleet/components/VesselForm";

export default function NewVesselRoute() {
  const { sisterOf } = useLocalSearchParams<{ sisterOf?: string }>();
  return <NewVesselScreen sisterOfId={sisterOf} />;
}
