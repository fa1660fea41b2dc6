import { router } from "expo-router";
import { useLikedIds } from "@/ports/hooks/useLikes";
import { useDirectory } from "@/ports/hooks/usePorts";
import { whereabouts } from "@/ports/labels";
import { EMBLEMS } from "@/ui/emblems";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";

const MOST_SHOWN = 5;

/** Home's short list. */
export function LikedPortsBlock() {
  const { find } = useDirectory();
  const ports = useLikedIds().flatMap((id) => find(id) ?? []);
  if (ports.length === 0) return null;
  return (
    <Section title="Liked ports">
      {ports.slice(0, MOST_SHOWN).map((port) => (
        <Row
          key={port.id}
          title={port.name}
          subtitle={whereabouts(port)}
          emblem={EMBLEMS.ports}
          chevron
          onPress={() => router.push(`/ports/${port.id}`)}
        />
      ))}
      {ports.length > MOST_SHOWN && (
        <Row
          title={`All ${ports.length} liked ports`}
          tone="accent"
          onPress={() => router.push("/ports/liked")}
        />
      )}
    </Section>
  );
}
