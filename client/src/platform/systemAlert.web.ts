import type { Alert } from "react-native";

/** `Alert` does nothing in a browser, so the app draws its own dialog. */
export const systemAlert: typeof Alert.alert | null = null;
