import chartAsset from "@maritime/domain/data/sea-chart.bin";
import { readSeaChart, type SeaChart } from "@maritime/domain/distance/chart/seaChart";
import { queryOf, type RouteChoice } from "@maritime/domain/distance/choice";
import { findSeaRoute, type RouteFault, type SeaRoute } from "@maritime/domain/distance/seaRoute";
import { format } from "date-fns/format";
import { useEffect, useMemo } from "react";
import { proxy, ref, useSnapshot } from "valtio";
import { readAssetBytes } from "@/platform/assetBytes";

const chartState = proxy({
  chart: null as ReturnType<typeof ref<SeaChart>> | null,
  loading: false,
  failed: false,
});

export async function loadChart(): Promise<void> {
  if (chartState.chart || chartState.loading) return;
  Object.assign(chartState, { loading: true, failed: false });
  try {
    chartState.chart = ref(readSeaChart(await readAssetBytes(chartAsset)));
  } catch {
    chartState.failed = true;
  }
  chartState.loading = false;
}

export type Measuring =
  | { status: "incomplete" | "loading" | "chartMissing" }
  | { status: "refused"; fault: RouteFault }
  | { status: "measured"; route: SeaRoute; chart: SeaChart };

/** Measures a route. The chart is not read until the first one has both its ends. */
export function useSeaRoute(choice: RouteChoice): Measuring {
  const { chart, failed } = useSnapshot(chartState);
  const today = format(new Date(), "yyyy-MM-dd");
  // A form hands over a fresh copy of the same choice at every keystroke.
  const question = JSON.stringify(queryOf(choice, today));

  useEffect(() => {
    if (question !== "null") void loadChart();
  }, [question]);

  return useMemo(() => {
    if (question === "null") return { status: "incomplete" };
    if (!chart) return { status: failed ? "chartMissing" : "loading" };
    const route = findSeaRoute(chart, JSON.parse(question));
    return "error" in route
      ? { status: "refused", fault: route }
      : { status: "measured", route, chart };
  }, [question, chart, failed]);
}
