import { readFileSync } from "node:fs";
import { readSeaChart, type SeaChart } from "@maritime/domain/distance/chart/seaChart";

export const CHART_FILE = new URL("../../domain/data/sea-chart.bin", import.meta.url);

export function loadSeaChart(): SeaChart {
  return readSeaChart(readFileSync(CHART_FILE));
}
