import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureHandlerRootView } from "react-native-gesture-handler";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { orderLikedPorts, useLikedIds } from "@/ports/hooks/useLikes";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { LikedRow } from "./LikedRow";

/** Just past a row's own long press, so that a swipe or a scroll is never taken for a drag. */
const DRAG_AFTER_MS = 520;

export default function LikedPorts() {
  const { bottom } = useSafeAreaInsets();
  const stored = useLikedIds();
  const [editing, setEditing] = useState(false);
  // The list needs the new order at the moment of the drop, before the device has stored it.
  const [dropped, setDropped] = useState<string[] | null>(null);
  const ids = dropped ?? stored;
  const pan = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_AFTER_MS), []);

  async function move(from: number, to: number): Promise<void> {
    const order = reorderItems(ids, from, to);
    setDropped(order);
    await orderLikedPorts(order);
    setDropped((latest) => (latest === order ? null : latest));
  }

  if (ids.length === 0) {
    return (
      <Screen title="Liked ports">
        <EmptyState message="Like a port from the Ports list" />
      </Screen>
    );
  }
  return (
    <Screen
      title="Liked ports"
      actions={
        <Button
          small
          kind="plain"
          label={editing ? "Done" : "Edit"}
          onPress={() => setEditing(!editing)}
        />
      }
    >
      <GestureHandlerRootView>
        <ReorderableList
          data={ids}
          keyExtractor={(id) => id}
          panGesture={pan}
          onReorder={({ from, to }) => void move(from, to)}
          contentContainerStyle={{ marginTop: -1, paddingBottom: bottom + 16 }}
          renderItem={({ item, index }) => (
            <LikedRow
              portId={item}
              editing={editing}
              onUp={index > 0 ? () => move(index, index - 1) : undefined}
              onDown={index < ids.length - 1 ? () => move(index, index + 1) : undefined}
            />
          )}
          ListFooterComponent={
            <Text variant="secondary" style={styles.hint}>
              Hold and drag a port to move it, or swipe left to remove it. Edit does both with
              buttons.
            </Text>
          }
        />
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { padding: 16 } });
