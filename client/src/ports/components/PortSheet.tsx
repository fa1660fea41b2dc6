import type { Port } from "@maritime/domain/ports/port";
import { useState, type ReactNode } from "react";
import { usePortSearch } from "@/ports/hooks/usePorts";
import { whereabouts } from "@/ports/labels";
import { EmptyState } from "@/ui/EmptyState";
import { Icon } from "@/ui/Icon";
import { ItemList } from "@/ui/ItemList";
import { Toolbar } from "@/ui/layout";
import { Row } from "@/ui/Row";
import { SearchBox } from "@/ui/SearchBox";
import { Sheet } from "@/ui/Sheet";

export interface PortSheetProps {
  title: string;
  chosenId?: string | null;
  onPick: (port: Port) => void;
  onClose: () => void;
  /** Other ways to answer, shown under the search box, such as a port that is not listed. */
  extra?: (query: string, close: () => void) => ReactNode;
}

/** Searches the ports on the device. Enter takes the best match. */
export function PortSheet({ title, chosenId, onPick, onClose, extra }: PortSheetProps) {
  const [query, setQuery] = useState("");
  const ports = usePortSearch(query);
  const searching = query.trim() !== "";

  function pick(port: Port): void {
    onClose();
    onPick(port);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Toolbar>
        <SearchBox
          autoFocus
          label="Search ports"
          placeholder="Name or UN/LOCODE"
          value={query}
          onChange={setQuery}
          onSubmit={() => searching && ports[0] && pick(ports[0])}
        />
        {extra?.(query, onClose)}
      </Toolbar>
      <ItemList
        key={query}
        data={ports}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState message="No port matches. Try fewer letters, or its UN/LOCODE." />
        }
        renderItem={({ item }) => (
          <Row
            title={item.name}
            subtitle={whereabouts(item)}
            mark={item.id === chosenId && <Icon name="check" tone="accent" />}
            onPress={() => pick(item)}
          />
        )}
      />
    </Sheet>
  );
}
