import type { Position } from "@maritime/domain/ports/port";
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

/** Below decks a fix may never come. */
const FIX_TIMEOUT_MS = 30_000;

const REFUSED =
  "Location permission was refused. Allow it in your settings, or type the position instead.";
const NO_FIX = "This device could not find its position. Try again on deck, or type the position.";

/** Rejects with a sentence for the member. */
export async function readDevicePosition(): Promise<Position> {
  const permission = await requestForegroundPermissionsAsync().catch(() => null);
  if (!permission?.granted) throw new Error(permission ? REFUSED : NO_FIX);

  return new Promise((resolve, reject) => {
    const fail = () => reject(new Error(NO_FIX));
    const timer = setTimeout(fail, FIX_TIMEOUT_MS);
    // At sea there are no masts or networks to go by, only satellites.
    getCurrentPositionAsync({ accuracy: Accuracy.High })
      .then(({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }), fail)
      .finally(() => clearTimeout(timer));
  });
}
