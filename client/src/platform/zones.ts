import "./zonePolyfills";
import { isKnownZone } from "@maritime/domain/time/zone";
import { getCalendars } from "expo-localization";

type Polyfilled = typeof Intl.DateTimeFormat & { __setDefaultTimeZone(zone: string): void };

// Left alone, the polyfill takes the device to be in UTC.
const deviceZone = getCalendars()[0]?.timeZone;
if (deviceZone && isKnownZone(deviceZone)) {
  (Intl.DateTimeFormat as Polyfilled).__setDefaultTimeZone(deviceZone);
}
