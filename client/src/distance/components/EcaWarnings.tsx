import { formatPosition } from "@maritime/domain/distance/coordinates";
import type { SeaRoute } from "@maritime/domain/distance/seaRoute";
import { miles } from "@/distance/miles";
import { Notice } from "@/ui/Notice";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

const NATIONAL_ZONES = "National zones, such as China's and Korea's, are not counted.";

export function EcaWarnings({ route: { crossings, nm } }: { route: SeaRoute }) {
  if (crossings.length === 0) return <Notice>No ECA on this route. {NATIONAL_ZONES}</Notice>;
  return (
    <Section title="ECA warnings" footer={`The sulphur limit inside is 0.10%. ${NATIONAL_ZONES}`}>
      {crossings.map(({ name, entry, exit, entryNm, exitNm }) => (
        <Row key={entryNm} title={name} figure={miles(exitNm - entryNm)} tone="warning">
          <Text variant="secondary" selectable>
            {entryNm === 0 ? "Starts inside" : "Entry"} {formatPosition(entry)}
          </Text>
          <Text variant="secondary" selectable>
            {exitNm === nm ? "Ends inside" : "Exit"} {formatPosition(exit)}
          </Text>
        </Row>
      ))}
    </Section>
  );
}
