import { addNetworkStateListener } from "expo-network";

/** Hears when the system gains or loses a network. Having one does not mean a link to the server. */
export function watchNetwork(hear: (hasNetwork: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => hear(isConnected !== false));
  return () => subscription.remove();
}
