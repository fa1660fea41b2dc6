import type { Vessel } from "@maritime/domain/fleet/vessel";
import { memo } from "react";
import { vesselSummary } from "@/fleet/describe";
import { PendingMark } from "@/sync/components/PendingMark";
import { EMBLEMS } from "@/ui/emblems";
import { plain } from "@/ui/format";
import { Row } from "@/ui/Row";

interface Props {
  vessel: Vessel;
  selected: boolean;
  onPress: (vessel: Vessel) => void;
}

export const VesselRow = memo(function VesselRow({ vessel, selected, onPress }: Props) {
  return (
    <Row
      title={vessel.name}
      subtitle={vesselSummary(vessel)}
      emblem={EMBLEMS.fleet}
      figure={vessel.dwt === null ? undefined : plain(vessel.dwt, 0)}
      figureNote="DWT"
      mark={<PendingMark collection="vessels" id={vessel.id} />}
      selected={selected}
      onPress={() => onPress(vessel)}
    />
  );
});
