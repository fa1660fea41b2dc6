import { useEffect, useState } from "react";
import { useSession } from "@/session/hooks/useSession";
import { deviceSync } from "@/sync/deviceSync";
import { nameOf, type Row as StoredRow } from "@/sync/engine/row";
import { byQueue } from "@/sync/engine/rowIndex";
import { useSyncStatus } from "@/sync/hooks/useSyncStatus";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { plain } from "@/ui/format";
import { ScrollBody } from "@/ui/layout";
import { Row, ValueRow } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Section } from "@/ui/Section";
import { AttentionCard, type BoardTitles } from "./AttentionCard";
import { exportToFile, Leftovers } from "./Leftovers";

const CARDS_AT_A_TIME = 20;

function readProblemRows(): StoredRow[] {
  const drafts = deviceSync.engine?.index.drafts() ?? [];
  return drafts.filter(({ problem }) => problem).sort(byQueue);
}

function ThisDevice() {
  const { online, pendingCount } = useSyncStatus();
  const { hasToken } = useSession();
  return (
    <Section title="This device">
      <ValueRow label="Link" value={!hasToken ? "Signed out" : online ? "Online" : "Offline"} />
      <ValueRow label="Changes waiting to send" value={plain(pendingCount)} />
      {hasToken && (
        <Row title="Sync now" tone="accent" onPress={() => deviceSync.engine?.loop.wake()} />
      )}
      <Row
        title="Export this device's records"
        tone="accent"
        onPress={() => exportToFile(deviceSync.requireEngine())}
      />
    </Section>
  );
}

/** Every draft that the server did not take, oldest first. */
export function AttentionScreen({ requests }: BoardTitles) {
  const [rows, setRows] = useState(readProblemRows);
  const [shown, setShown] = useState(CARDS_AT_A_TIME);
  const { setAsideCount, earlierAccounts } = useSyncStatus();
  useEffect(() => {
    const follow = () => setRows(readProblemRows());
    follow();
    return deviceSync.subscribe(follow);
  }, []);

  return (
    <Screen title="Needs attention">
      <ScrollBody>
        <Leftovers />
        {rows.slice(0, shown).map((row) => (
          <AttentionCard key={nameOf(row)} {...{ row, requests }} />
        ))}
        {rows.length > shown && (
          <Button
            label={`Show more (${plain(rows.length - shown)} left)`}
            onPress={() => setShown(shown + CARDS_AT_A_TIME)}
          />
        )}
        {rows.length + setAsideCount + earlierAccounts.length === 0 && (
          <EmptyState message="Nothing needs attention. A change that conflicts or is refused waits here for you." />
        )}
        <ThisDevice />
      </ScrollBody>
    </Screen>
  );
}
