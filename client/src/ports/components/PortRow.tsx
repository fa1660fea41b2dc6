import { zoneAt } from "@maritime/domain/eca/zones";
import type { CongestionLevel } from "@maritime/domain/ports/congestion";
import type { Port } from "@maritime/domain/ports/port";
import type { Href } from "expo-router";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { toggleTick } from "@/ports/hooks/usePortList";
import { whereabouts } from "@/ports/labels";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Touch } from "@/ui/Touch";
import { LikeButton } from "./LikeButton";
import { PortBadges } from "./PortBadges";

interface Props {
  port: Port;
  congestion: CongestionLevel | undefined;
  today: string;
  selected: boolean;
  ticked: boolean;
  /** As many ports are ticked as can be compared. */
  full: boolean;
  onOpen: (href: Href) => void;
}

export const PortRow = memo(function PortRow({
  port,
  congestion,
  today,
  selected,
  ticked,
  full,
  onOpen,
}: Props) {
  return (
    <Row
      title={port.name}
      subtitle={whereabouts(port) + (zoneAt(port, today) ? " · ECA" : "")}
      selected={selected}
      onPress={() => onOpen(`/ports/${port.id}`)}
      leading={
        <Touch
          role="checkbox"
          aria-label={`Compare ${port.name}`}
          aria-checked={ticked}
          disabled={full && !ticked}
          onPress={() => toggleTick(port.id)}
          style={styles.tick}
        >
          <Icon
            name={ticked ? "check-box" : "check-box-outline-blank"}
            tone={ticked ? "accent" : "textSecondary"}
            size={24}
          />
        </Touch>
      }
      trailing={<LikeButton port={port} />}
    >
      <PortBadges congestion={congestion} safetyRating={port.safetyRating} />
    </Row>
  );
});

const styles = StyleSheet.create({
  // It overlaps the row's own padding, and so lies above it.
  tick: {
    width: 52,
    alignSelf: "stretch",
    justifyContent: "center",
    paddingLeft: 16,
    marginRight: -16,
    zIndex: 1,
  },
});
