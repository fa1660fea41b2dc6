import { resultOf } from "@maritime/domain/laytime/calculate";
import type { Laytime } from "@maritime/domain/laytime/laytime";
import { laytimeTitle, portNameOf } from "@maritime/domain/laytime/wording";
import { NO_VALUE } from "@maritime/domain/numbers/format";
import { router } from "expo-router";
import { memo } from "react";
import { balanceOf } from "@/laytime/figures";
import { PendingMark } from "@/sync/components/PendingMark";
import { EMBLEMS } from "@/ui/emblems";
import { Row } from "@/ui/Row";

/** A saved calculation with its demurrage or despatch. */
export const LaytimeRow = memo(function LaytimeRow({ laytime }: { laytime: Laytime }) {
  const balance = balanceOf(resultOf(laytime), laytime.currency);
  const ports = laytime.ports.filter((call) => call.portName || call.portId).map(portNameOf);
  const facts = [
    laytime.status === "final" ? "Final" : "Draft",
    laytime.name && laytime.vesselName,
    ports.join(", "),
  ];
  return (
    <Row
      emblem={EMBLEMS.laytime}
      title={laytimeTitle(laytime)}
      subtitle={facts.filter(Boolean).join(" · ")}
      figure={balance?.amount ?? NO_VALUE}
      figureNote={balance?.kind ?? "Unfinished"}
      mark={<PendingMark collection="laytime" id={laytime.id} />}
      onPress={() => router.push(`/laytime/${laytime.id}`)}
    />
  );
});
