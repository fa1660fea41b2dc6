import { useState } from "react";
import { exportMyData } from "@/account/actions";
import { useSyncStatus } from "@/sync/hooks/useSyncStatus";
import { Button } from "@/ui/Button";
import { attempt } from "@/ui/dialog";
import { counted } from "@/ui/format";
import { ScrollBody } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

export function ExportScreen() {
  const [busy, setBusy] = useState(false);
  const { pendingCount, attentionCount } = useSyncStatus();
  const unsent = pendingCount + attentionCount;

  async function save(): Promise<void> {
    setBusy(true);
    await attempt("Nothing was exported", exportMyData);
    setBusy(false);
  }

  return (
    <Screen title="Export my data">
      <ScrollBody>
        <Text>
          One JSON file with all that the server holds for you: your profile, records, requests and
          messages.
        </Text>
        {unsent > 0 && (
          <Notice status="warning">
            {counted(unsent, "change has", "changes have")} not been sent yet, and will not be in
            it.
          </Notice>
        )}
        <Button kind="primary" icon="download" label="Export as JSON" busy={busy} onPress={save} />
      </ScrollBody>
    </Screen>
  );
}
