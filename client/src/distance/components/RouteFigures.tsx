import { burnOn, CONDITIONS } from "@maritime/domain/bunkers/fuel";
import { PASSAGES } from "@maritime/domain/distance/passages";
import type { SeaRoute } from "@maritime/domain/distance/seaRoute";
import type { Vessel } from "@maritime/domain/fleet/vessel";
import { exact, ZERO } from "@maritime/domain/numbers/exact";
import { roundMiles } from "@/distance/miles";
import { fixed, plain } from "@/ui/format";
import { Tile, Tiles } from "@/ui/Tile";

export function RouteFigures({ route, vessel }: { route: SeaRoute; vessel: Vessel | undefined }) {
  const nm = roundMiles(route.nm);
  const passage = { nm: exact(nm), ecaNm: ZERO, portDays: ZERO, ecaPortDays: ZERO };
  const via = route.passages.map((id) => PASSAGES[id].name).join(", ");
  return (
    <Tiles>
      <Tile label="Distance" value={plain(nm)} unit="NM" note={via && `Via ${via}`} />
      <Tile label="Inside ECAs" value={plain(roundMiles(route.ecaNm))} unit="NM" />
      {vessel &&
        CONDITIONS.map((condition) => (
          <Tile
            key={condition}
            label={`Sea days, ${condition}`}
            value={fixed(burnOn({ ...passage, condition }, vessel).seaDays.round(2), 2)}
            note={`At ${plain(vessel[`${condition}Kts`])} kts`}
          />
        ))}
    </Tiles>
  );
}
