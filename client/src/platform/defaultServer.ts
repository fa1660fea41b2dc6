import Constants from "expo-constants";

/** The server that this build was made for, if any. */
export const defaultServerUrl: string = Constants.expoConfig?.extra?.serverUrl ?? "";

export const canChooseServer: boolean = true;
