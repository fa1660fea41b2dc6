import { formatSum } from "@maritime/domain/laytime/wording";
import { NO_VALUE } from "@maritime/domain/numbers/format";
import { grossFreight } from "@maritime/domain/voyages/freight";
import type { Voyage, VoyageStatus } from "@maritime/domain/voyages/voyage";
import { router } from "expo-router";
import { CalculationRow } from "@/fleet/calculations/CalculationRow";
import { LaytimeRow } from "@/laytime/components/LaytimeRow";
import { DECIMAL_MARK } from "@/platform/locale";
import { saveRecord, useRecord, useRecords } from "@/sync/hooks/useRecords";
import { Button } from "@/ui/Button";
import { attempt, inform } from "@/ui/dialog";
import { EMBLEMS } from "@/ui/emblems";
import { EmptyState } from "@/ui/EmptyState";
import { fixed, plain } from "@/ui/format";
import { SelectRow } from "@/ui/inputs/choiceRows";
import { ScrollBody } from "@/ui/layout";
import { goBack } from "@/ui/navigation";
import { Row, ValueRow } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { Tile, Tiles } from "@/ui/Tile";
import { deleteVoyage, sailableVoyage } from "@/voyages/actions";
import { laycanOf, STATUS_OPTIONS } from "@/voyages/describe";

async function changeStatus(voyage: Voyage, status: VoyageStatus): Promise<void> {
  const { data, error } = sailableVoyage.safeParse({ ...voyage, status });
  if (data) await attempt("Not saved", () => saveRecord("voyages", data));
  else await inform("Not saved", error.issues[0]?.message);
}

export function VoyageDetail({ id }: { id: string }) {
  const voyage = useRecord("voyages", id);
  const vessel = useRecord("vessels", voyage?.vesselId);
  const estimate = useRecord("estimates", voyage?.estimateId);
  const calculations = useRecords("laytime").filter(({ voyageId }) => voyageId === id);
  if (!voyage) {
    return (
      <Screen title="Voyage">
        <EmptyState message="This voyage is not on this device. It was deleted, or has yet to sync." />
      </Screen>
    );
  }
  const { currency, freightRate } = voyage;
  const rate =
    freightRate === null ? NO_VALUE : `${formatSum(freightRate, currency, DECIMAL_MARK)} a tonne`;

  return (
    <Screen
      title={voyage.name}
      subtitle={vessel?.name}
      actions={
        <Button
          small
          kind="plain"
          label="Edit"
          onPress={() => router.push(`/voyages/${id}/edit`)}
        />
      }
    >
      <ScrollBody>
        <Tiles>
          <Tile label="Quantity" value={plain(voyage.cargoT)} unit="t" />
          <Tile label="Gross freight" value={fixed(grossFreight(voyage), 2)} unit={currency} />
        </Tiles>
        <Section>
          <SelectRow
            label="Status"
            value={voyage.status}
            options={STATUS_OPTIONS}
            onChange={(status) => changeStatus(voyage, status)}
          />
          <ValueRow label="Cargo" value={voyage.cargo || NO_VALUE} />
          <ValueRow label="Freight" value={voyage.freightBasis === "lumpsum" ? "Lumpsum" : rate} />
          <ValueRow label="Laycan" value={laycanOf(voyage) ?? NO_VALUE} />
        </Section>
        {vessel && (
          <Section title="Vessel">
            <Row
              chevron
              emblem={EMBLEMS.fleet}
              title={vessel.deletedAt ? `${vessel.name} (deleted)` : vessel.name}
              onPress={() => router.push(`/fleet/${vessel.id}`)}
            />
          </Section>
        )}
        <Section title="Estimate">
          {estimate ? (
            <CalculationRow collection="estimates" record={estimate} />
          ) : (
            <Row title="No estimate is linked" subtitle="Choose one under Edit." />
          )}
        </Section>
        <Section title="Laytime">
          {calculations.map((laytime) => (
            <LaytimeRow key={laytime.id} laytime={laytime} />
          ))}
          <Row
            chevron
            tone="accent"
            title="Start a laytime calculation"
            onPress={() => router.push(`/laytime/new?voyageId=${id}`)}
          />
        </Section>
        <Button
          kind="danger"
          label="Delete voyage"
          onPress={async () => (await deleteVoyage(voyage)) && goBack("/voyages")}
        />
      </ScrollBody>
    </Screen>
  );
}
