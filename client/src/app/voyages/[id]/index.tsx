import { useLocalSearchParams } from "expo-router";
import { VoyageDetail } from "@/voyages/components/VoyageDetail";

export default function VoyageRoute() {
  return <VoyageDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
