import { Asset } from "expo-asset";
import type * as Phone from "./assetBytes";

/** The service worker answers this when there is no link. */
export const readAssetBytes: typeof Phone.readAssetBytes = async (module) => {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`The server answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
};
