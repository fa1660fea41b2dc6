import { createContext, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardScroll } from "@/platform/keyboard";

const DESK_WIDTH = 1024;

/** True where there is room for the sidebar, and for two panes side by side. */
export function useIsDesk(): boolean {
  return useWindowDimensions().width >= DESK_WIDTH;
}

/** True inside the list pane that stands beside a detail. */
export const ListPaneContext = createContext(false);

/** The scrolling part of a screen: sections in one readable column, clear of the keyboard. */
export function ScrollBody({ wide, children }: PropsWithChildren<{ wide?: boolean }>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardScroll
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.column, wide && styles.wide, { paddingBottom: bottom + 32 }]}
    >
      {children}
    </KeyboardScroll>
  );
}

/** A calculator's body: the result follows the inputs on a phone, and stays beside them at a desk. */
export function InputsAndResult({ result, children }: PropsWithChildren<{ result: ReactNode }>) {
  const desk = useIsDesk();
  return (
    <View style={styles.panes}>
      <View style={styles.inputs}>
        <ScrollBody>
          {children}
          {!desk && result}
        </ScrollBody>
      </View>
      {desk && (
        <View style={styles.result}>
          <ScrollBody>{result}</ScrollBody>
        </View>
      )}
    </View>
  );
}

/** Search and filters above a list. */
export function Toolbar({ children }: PropsWithChildren) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  column: { flexGrow: 1, width: "100%", maxWidth: 720, alignSelf: "center", padding: 16, gap: 20 },
  wide: { maxWidth: 1080 },
  panes: { flex: 1, flexDirection: "row", width: "100%", maxWidth: 1280, alignSelf: "center" },
  inputs: { flex: 5 },
  result: { flex: 4 },
  toolbar: { paddingHorizontal: 16, paddingVertical: 8, gap: 8 },
});
