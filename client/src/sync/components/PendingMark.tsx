import type { Collection } from "@maritime/domain/records/collections";
import { useSyncExternalStore } from "react";
import { View } from "react-native";
import { deviceSync } from "@/sync/deviceSync";
import type { BoardKind } from "@/sync/engine/row";
import { Icon } from "@/ui/Icon";

const MARKS = {
  pending: { label: "Waiting to send", name: "cloud-queue", tone: "textSecondary" },
  attention: { label: "Needs attention", name: "error-outline", tone: "warning" },
} as const;

/** The quiet mark on a row that the server does not have yet. Nothing once it does. */
export function PendingMark({
  collection,
  id,
}: {
  collection: Collection | BoardKind;
  id: string;
}) {
  const mark = useSyncExternalStore(deviceSync.subscribe, () => {
    const row = deviceSync.engine?.index.get({ kind: collection, id });
    return row?.draft ? MARKS[row.problem ? "attention" : "pending"] : null;
  });
  if (!mark) return null;
  return (
    <View accessible role="img" aria-label={mark.label}>
      <Icon name={mark.name} tone={mark.tone} size={18} />
    </View>
  );
}
