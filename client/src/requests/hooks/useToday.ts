import { MS_PER_MINUTE } from "@maritime/domain/time/wallClock";
import { toWallClock } from "@maritime/domain/time/zone";
import { format } from "date-fns/format";
import { usePort } from "@/ports/hooks/usePorts";
import { useNow } from "@/ui/time";

/** Today's date at the port, or on the device where no port is named. */
export function useToday(portId: string | null): string {
  const zone = usePort(portId)?.tz;
  const now = useNow();
  return zone ? toWallClock(now / MS_PER_MINUTE, zone).slice(0, 10) : format(now, "yyyy-MM-dd");
}
