import { useLocalSearchParams } from "expo-router";
import { Compare } from "@/ports/components/Compare";

export default function CompareRoute() {
  const { ids = "" } = useLocalSearchParams();
  return <Compare ids={String(ids).split(",")} />;
}
