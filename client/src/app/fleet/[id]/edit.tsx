import { useLocalSearchParams } from "expo-router";
import { EditVesselScreen } from "@/fleet/components/VesselForm";

export default function EditVesselRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditVesselScreen id={id} />;
}
