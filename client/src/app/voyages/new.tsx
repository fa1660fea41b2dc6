import { useLocalSearchParams } from "expo-router";
import { VoyageForm } from "@/voyages/components/VoyageForm";

export default function NewVoyageRoute() {
  const { estimateId, vesselId } = useLocalSearchParams<{
    estimateId?: string;
    vesselId?: string;
  }>();
  return <VoyageForm estimateId={estimateId} vesselId={vesselId} />;
}
