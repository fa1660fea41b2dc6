import { COUNTRY_NAMES } from "@maritime/domain/ports/catalogue";
import { foldName } from "@maritime/domain/ports/names";
import { useState } from "react";
import type { Option } from "@/platform/controls";
import { type EcaFilter, portList, usePortList } from "@/ports/hooks/usePortList";
import { usePorts } from "@/ports/hooks/usePorts";
import { Cluster } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { Toolbar } from "@/ui/layout";
import { OptionSheet } from "@/ui/OptionSheet";
import { SearchBox } from "@/ui/SearchBox";

const ECA_OPTIONS: Option<EcaFilter>[] = [
  { value: "any", label: "In or out of an ECA" },
  { value: "inside", label: "Inside an ECA" },
  { value: "outside", label: "Outside an ECA" },
  { value: "coming", label: "ECA coming" },
];

function CountrySheet({ value, onClose }: { value: string; onClose: () => void }) {
  const names = new Map(usePorts().map((port) => [port.countryCode, port.country]));
  const countries = [...names]
    .map(([code, label]) => ({ value: code, label, key: foldName(label) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  return (
    <OptionSheet
      searchable
      title="Country"
      options={[{ value: "", label: "All countries" }, ...countries]}
      value={value}
      onChange={(code) => (portList.country = code)}
      onClose={onClose}
    />
  );
}

export function PortFilters() {
  const { query, country, eca } = usePortList();
  const [sheet, setSheet] = useState<"country" | "eca" | null>(null);
  const close = (): void => setSheet(null);
  return (
    <Toolbar>
      <SearchBox
        label="Search ports"
        placeholder="Name or UN/LOCODE"
        value={query}
        onChange={(text) => (portList.query = text)}
      />
      <Cluster>
        <Chip
          label={COUNTRY_NAMES[country] ?? "Country"}
          icon="expand-more"
          active={country !== ""}
          onPress={() => setSheet("country")}
        />
        <Chip
          label={ECA_OPTIONS.slice(1).find(({ value }) => value === eca)?.label ?? "ECA"}
          icon="expand-more"
          active={eca !== "any"}
          onPress={() => setSheet("eca")}
        />
      </Cluster>
      {sheet === "country" && <CountrySheet value={country} onClose={close} />}
      {sheet === "eca" && (
        <OptionSheet
          title="Emission Control Area"
          options={ECA_OPTIONS}
          value={eca}
          onChange={(value) => (portList.eca = value)}
          onClose={close}
        />
      )}
    </Toolbar>
  );
}
