import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { Board } from "@/requests/components/Board";
import { showRequestsAt } from "@/requests/hooks/useFilters";
import { SplitIndex } from "@/ui/SplitStack";

export default function RequestsRoute() {
  const { portId } = useLocalSearchParams<{ portId?: string }>();
  useEffect(() => {
    if (!portId) return;
    showRequestsAt(portId);
    // The filter now holds it, and a reload must not bring it back once it is cleared.
    router.setParams({ portId: undefined });
  }, [portId]);
  return <SplitIndex list={<Board />} hint="Choose a request, or post your own." />;
}
