import { useLocalSearchParams } from "expo-router";
import { LaytimeList } from "@/laytime/components/LaytimeList";

export default function LaytimeListRoute() {
  return <LaytimeList {...useLocalSearchParams<{ vesselId?: string }>()} />;
}
