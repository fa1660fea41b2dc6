import { NO_VALUE } from "@maritime/domain/numbers/format";
import { isStale } from "@maritime/domain/ports/conditions";
import { useConditions } from "@/ports/hooks/useReadings";
import { NOT_AVAILABLE } from "@/ports/labels";
import { fixed } from "@/ui/format";
import { ValueRow } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Tile, Tiles } from "@/ui/Tile";
import { ago, dayAndTime, useNow } from "@/ui/time";

export function WeatherPanel({ portId }: { portId: string }) {
  const now = useNow();
  const [conditions] = useConditions([portId]);
  const updatedAt = conditions?.fetchedAt ?? conditions?.waveFetchedAt;
  if (!conditions || !updatedAt) {
    return (
      <Section>
        <ValueRow
          label="Weather and waves"
          value={conditions === undefined ? "Loading…" : NOT_AVAILABLE}
          tone="textSecondary"
        />
      </Section>
    );
  }

  const { tempC, windKts, windDir, summary, waveHeightM, fetchedAt, waveFetchedAt } = conditions;
  function tile(label: string, known: boolean, time: string | null) {
    if (!known || !time) return { label, value: NO_VALUE, unit: undefined, note: NOT_AVAILABLE };
    const stale = isStale(time, now);
    return { label, ...(stale && { note: `Stale: ${ago(time, now)}`, tone: "warning" as const }) };
  }
  return (
    <Section
      bare
      title="Weather and waves"
      footer={`Open-Meteo, updated ${dayAndTime(updatedAt)} (${ago(updatedAt, now)}).`}
    >
      <Tiles>
        <Tile value={summary ?? ""} {...tile("Weather", summary !== null, fetchedAt)} />
        <Tile
          value={fixed(tempC, 1)}
          unit="°C"
          {...tile("Temperature", tempC !== null, fetchedAt)}
        />
        <Tile
          value={fixed(windKts, 0)}
          unit={windDir ? `kts from ${windDir}` : "kts"}
          {...tile("Wind", windKts !== null, fetchedAt)}
        />
        <Tile
          value={fixed(waveHeightM, 1)}
          unit="m"
          {...tile("Wave height", waveHeightM !== null, waveFetchedAt)}
        />
      </Tiles>
    </Section>
  );
}
