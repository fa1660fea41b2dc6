import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren } from "react";
import { View } from "react-native";
import { KeyboardRoot } from "@/platform/keyboard";
import { SyncBanner } from "@/sync/components/SyncBanner";
import { DialogHost } from "@/ui/DialogHost";
import { useIsDesk } from "@/ui/layout";
import { themed, useTheme } from "@/ui/theme";
import { ToastHost } from "@/ui/Toast";
import { ReleaseBanner } from "./ReleaseBanner";
import { Sidebar } from "./Sidebar";

/** What surrounds every screen. The sidebar is there only while the tools can be used. */
export function AppFrame({ showTools, children }: PropsWithChildren<{ showTools: boolean }>) {
  const styles = useStyles();
  const theme = useTheme();
  const desk = useIsDesk();
  const base = theme.scheme === "dark" ? DarkTheme : DefaultTheme;
  return (
    <View style={styles.frame}>
      <KeyboardRoot>
        <ThemeProvider value={{ ...base, colors: { ...base.colors, background: theme.page } }}>
          <View style={styles.panes}>
            {desk && showTools && <Sidebar />}
            <View role="main" style={styles.frame}>
              {children}
              <ReleaseBanner />
              <SyncBanner />
            </View>
          </View>
          <ToastHost />
          <DialogHost />
          <StatusBar style="auto" />
        </ThemeProvider>
      </KeyboardRoot>
    </View>
  );
}

const useStyles = themed((theme) => ({
  frame: { flex: 1, backgroundColor: theme.page },
  panes: { flex: 1, flexDirection: "row" },
}));
