import { MS_PER_MINUTE } from "@maritime/domain/time/wallClock";
import { toWallClock } from "@maritime/domain/time/zone";
import { format } from "date-fns/format";
import { useSyncExternalStore } from "react";
import { usePort } from "@/ports/hooks/usePorts";

function everyMinute(listener: () => void): () => void {
  const timer = setInterval(listener, MS_PER_MINUTE);
  return () => clearInterval(timer);
}

/** Today's date at the port, or on the device where no port is named. It turns at midnight. */
export function useToday(portId: string | null): string {
  const zone = usePort(portId)?.tz;
  return useSyncExternalStore(everyMinute, () =>
    zone
      ? toWallClock(Math.floor(Date.now() / MS_PER_MINUTE), zone).slice(0, 10)
      : format(Date.now(), "yyyy-MM-dd"),
  );
}
