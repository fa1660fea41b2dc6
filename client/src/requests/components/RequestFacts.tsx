import { REGION_LABELS } from "@maritime/domain/ports/regions";
import { dueIn } from "@maritime/domain/requests/dates";
import { CONTACT_LABELS, LOCATION_LABELS } from "@maritime/domain/requests/labels";
import type { RequestPost } from "@maritime/domain/requests/request";
import { formatDate, formatWallClock } from "@maritime/domain/time/wallClock";
import { offsetLabel } from "@maritime/domain/time/zone";
import { router } from "expo-router";
import { usePort } from "@/ports/hooks/usePorts";
import { useToday } from "@/requests/hooks/useToday";
import { placeOf } from "@/requests/wording";
import { plain } from "@/ui/format";
import { Row, ValueRow } from "@/ui/Row";
import { Section } from "@/ui/Section";

type Fact = [label: string, value: string | null | undefined];

function FactRows({ facts }: { facts: Fact[] }) {
  return facts.map(([label, value]) =>
    value ? <ValueRow key={label} {...{ label, value }} /> : null,
  );
}

function FactSection({ title, footer, facts }: { title: string; footer?: string; facts: Fact[] }) {
  if (!facts.some(([, value]) => value)) return null;
  return (
    <Section title={title} footer={footer}>
      <FactRows facts={facts} />
    </Section>
  );
}

export function RequestFacts({ request, isMine }: { request: RequestPost; isMine: boolean }) {
  const { portId, neededBy, eta, etd, quantity, unit, serviceLocation, contactMethod } = request;
  const port = usePort(portId);
  const today = useToday(portId);
  const due = neededBy && request.status === "open" ? dueIn(neededBy, today) : null;
  const region = REGION_LABELS[request.region];
  const call = eta ?? etd;
  const zone = call && port ? ` (${offsetLabel(call, port.tz)})` : "";

  return (
    <>
      <Section title="Where and when" footer={call ? `Times are port time${zone}.` : undefined}>
        {port && (
          <Row
            chevron
            title={placeOf(request, port)}
            subtitle={`${region} · Weather and congestion`}
            onPress={() => router.push(`/ports/${port.id}`)}
          />
        )}
        <FactRows
          facts={[
            ["Port", port ? null : portId],
            ["Region", port ? null : region],
            ["Ship will be", serviceLocation && LOCATION_LABELS[serviceLocation]],
          ]}
        />
        {neededBy ? (
          <ValueRow
            label="Needed by"
            value={[formatDate(neededBy), due?.label].filter(Boolean).join(" · ")}
            tone={due?.overdue ? "danger" : undefined}
          />
        ) : null}
        <FactRows
          facts={[
            ["ETA", eta && formatWallClock(eta)],
            ["ETD", etd && formatWallClock(etd)],
          ]}
        />
      </Section>
      <FactSection
        title="Equipment"
        facts={[
          ["Maker", request.maker],
          ["Model", request.model],
          ["Serial number", request.serial],
          ["Part number", request.partNumber],
          ["IMPA code", request.impaCode],
          ["Quantity", quantity === null ? null : `${plain(quantity)} ${unit ?? ""}`.trim()],
        ]}
      />
      <FactSection
        title="Vessel"
        footer={request.vesselPublished ? undefined : "Only you can see this."}
        facts={[
          ["Name", request.vesselName],
          ["IMO number", request.vesselImo],
        ]}
      />
      {isMine && contactMethod !== "inApp" && (
        <FactSection
          title="Contact"
          footer="Others see this only while the request is open."
          facts={[[CONTACT_LABELS[contactMethod], request.contactValue]]}
        />
      )}
    </>
  );
}
