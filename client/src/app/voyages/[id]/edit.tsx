import { useLocalSearchParams } from "expo-router";
import { VoyageForm } from "@/voyages/components/VoyageForm";

export default function EditVoyageRoute() {
  return <VoyageForm id={useLocalSearchParams<{ id: string }>().id} />;
}
