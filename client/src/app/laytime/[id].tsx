import { useLocalSearchParams } from "expo-router";
import { LaytimeScreen } from "@/laytime/components/LaytimeScreen";

export default function LaytimeRoute() {
  const params = useLocalSearchParams<{ id: string; vesselId?: string; voyageId?: string }>();
  return <LaytimeScreen {...params} />;
}
