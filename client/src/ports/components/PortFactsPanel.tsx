import type { Port } from "@maritime/domain/ports/port";
import { SAFETY_FORMULA } from "@maritime/domain/ports/safety";
import { StyleSheet, View } from "react-native";
import { ecaStanding, safetyLabel, sourceLabel, UNKNOWN } from "@/ports/labels";
import { Badge } from "@/ui/Badge";
import { Cluster } from "@/ui/Button";
import { plain } from "@/ui/format";
import { ValueRow } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { BerthTable } from "./BerthTable";

function Limit({
  label,
  port,
  fact,
}: {
  label: string;
  port: Port;
  fact: "draftMaxM" | "loaMaxM";
}) {
  const metres = port[fact];
  if (metres === null) return <ValueRow label={label} value={UNKNOWN} tone="textSecondary" />;
  return (
    <ValueRow label={label} value={`${plain(metres)} m`} note={sourceLabel(port.sources[fact])} />
  );
}

function Lines({ lines, otherwise }: { lines: readonly string[]; otherwise: string }) {
  return (
    <View style={styles.block}>
      {lines.map((line) => (
        <Text key={line} selectable>
          {line}
        </Text>
      ))}
      {lines.length === 0 && <Text tone="textSecondary">{otherwise}</Text>}
    </View>
  );
}

/** What the imports and the regulations say of a port, each fact with its source and date. */
export function PortFactsPanel({ port, today }: { port: Port; today: string }) {
  const { sources, safetyRating, services, berths } = port;
  const eca = ecaStanding(port, today);
  const derived = sources.safetyRating?.kind === "worldPortIndex";
  return (
    <>
      <Section title="Limits" footer="Confirm limits with the port or its agent before fixing.">
        <Limit label="Maximum draft" port={port} fact="draftMaxM" />
        <Limit label="Maximum LOA" port={port} fact="loaMaxM" />
        <ValueRow
          label="Safety rating"
          value={safetyLabel(safetyRating)}
          tone={safetyRating === null ? "textSecondary" : undefined}
          note={[sourceLabel(sources.safetyRating), derived && SAFETY_FORMULA]
            .filter(Boolean)
            .join(" ")}
        />
        <ValueRow
          label="ECA"
          value={eca.value}
          tone={eca.inside ? "warning" : undefined}
          note={eca.note}
        />
      </Section>
      <Section title="Berths" footer={sourceLabel(sources.berths)}>
        {berths.length > 0 ? (
          <BerthTable berths={berths} />
        ) : (
          <Lines lines={[]} otherwise="Unknown: no berths have been imported." />
        )}
      </Section>
      <Section title="Draft and entrance restrictions" footer={sourceLabel(sources.draftNotes)}>
        <Lines lines={port.draftNotes} otherwise="Unknown: no notes have been imported." />
      </Section>
      <Section title="Local services" footer={sourceLabel(sources.services)}>
        {services.length > 0 ? (
          <View style={styles.block}>
            <Cluster>
              {services.map((service) => (
                <Badge key={service} label={service} />
              ))}
            </Cluster>
          </View>
        ) : (
          <Lines lines={[]} otherwise="Unknown: no services have been imported." />
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ block: { paddingHorizontal: 16, paddingVertical: 12, gap: 4 } });
