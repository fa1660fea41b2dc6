import { Alert } from "react-native";

/** The system's own dialog, which shows above any sheet. Null where there is none. */
export const systemAlert: typeof Alert.alert | null = (...request) => Alert.alert(...request);
