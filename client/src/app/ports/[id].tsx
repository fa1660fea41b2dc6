import { useLocalSearchParams } from "expo-router";
import { PortDetail } from "@/ports/components/PortDetail";

export default function PortRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PortDetail id={id} />;
}
