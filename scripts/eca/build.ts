/**
 * Builds domain/data/eca-zones.json from the boundary points that MARPOL states. Most zones end on
 * a coast, so each is closed over land along a line that takes in its river and lake ports.
 * Neighbours share their lines, so no sea lies in two zones or falls between them.
 */
import { writeFileSync } from "node:fs";
import { geodesics, overland, type Point, reversed, ring, stated, statedPoint } from "./outline";

const [SKAW_LAT] = statedPoint("baltic", "skaw-parallel");
const [NORTH_LAT] = statedPoint("north-sea", "northern-limit-parallel");
const [, NORTH_WEST_LON] = statedPoint("north-sea", "north-west-limit-meridian");
const [CHANNEL_LAT] = statedPoint("north-sea", "channel-south-limit-parallel");
const [, CHANNEL_LON] = statedPoint("north-sea", "channel-west-limit-meridian");

const arctic = stated("canadian-arctic");
const norwegian = stated("norwegian-sea");
const atlantic = stated("north-east-atlantic");
const med = (name: string): Point => statedPoint("mediterranean", name);

/** From Mecklenburg up Jutland, along the Skaw parallel and into Sweden. */
const balticWest = overland(
  `53.3 11.2, 53.75 10.45, 54.2 9.9, 54.5 9.35, 54.8 9.25, 55.5 9.2, 56.6 9.6, 57.05 9.6,
   57.4 10.1, 57.58 10.33, 57.66 10.45, 57.72 10.545, ${SKAW_LAT} 10.6, ${SKAW_LAT} 12.05,
   59.6 12.2, 61 13`,
);

/** From Brittany up the spine of Britain. The Scottish firths west of 4°W go with the North Sea. */
const northSeaWest = overland(
  `${CHANNEL_LAT} 1, ${CHANNEL_LAT} ${CHANNEL_LON}, 50.27 ${CHANNEL_LON}, 50.42 -4.8, 50.65 -4.3,
   50.8 -3.7, 51 -2.7, 51.5 -2.1, 52 -1.9, 53.5 -1.9, 54.8 -2.4, 55.4 -3.2, 55.95 -4, 56.3 -4.3,
   57.2 -4.5, 57.5 -4.7, 57.9 -4.6, 58.3 -4.2, 58.5 ${NORTH_WEST_LON},
   ${NORTH_LAT} ${NORTH_WEST_LON}`,
);

const acrossIberia = [
  ...overland("43.3 2, 41.5 -1.2, 38.5 -3, 36.9 -5.2, 36.35 -5.85, 36.22 -5.99"),
  med("trafalgar"),
];

/** From the tip of Labrador to south of James Bay. Hudson Bay goes with the Arctic. */
const acrossQuebec = overland("59.6 -64.5, 58 -64.5, 55 -66, 52 -72, 50.5 -80");

const ZONES = [
  {
    id: "baltic",
    name: "Baltic Sea",
    inForceFrom: "2015-01-01",
    regulation: "MARPOL Annex I regulation 1.11.2",
    rings: [
      ring(balticWest, overland("63 14, 66.5 20, 66.5 27, 63.5 31, 60 33, 58 30, 54 24, 53 15")),
    ],
  },
  {
    id: "north-sea",
    name: "North Sea",
    inForceFrom: "2015-01-01",
    regulation: "MARPOL Annex V regulation 1.14.6",
    rings: [
      ring(
        northSeaWest,
        [[NORTH_LAT, 9]],
        reversed(balticWest),
        overland("52 10, 50.5 7, 48.5 3.5"),
      ),
    ],
  },
  {
    id: "north-american",
    name: "North American",
    inForceFrom: "2015-01-01",
    regulation: "IMO resolution MEPC.190(60)",
    rings: [
      ring(
        geodesics(stated("na-pacific")),
        overland(`58.75 -153.9, 59 -154.6, 60 -154.3, 62 -152, 62 -140, 57 -126, 49 -116, 40 -118,
                  33 -115.5, 32.6 -116.5`),
      ),
      ring(
        geodesics(stated("na-atlantic-gulf")),
        overland(`25.93 -97.35, 25.87 -97.45, 25.885 -97.51, 26.05 -97.9, 26.1 -98.3, 29 -101,
                  40 -100, 49.5 -95, 50 -85`),
        reversed(acrossQuebec),
      ),
      ring(geodesics(stated("na-hawaii"))),
    ],
  },
  {
    id: "us-caribbean",
    name: "US Caribbean Sea",
    inForceFrom: "2015-01-01",
    regulation: "IMO resolution MEPC.202(62)",
    rings: [ring(geodesics(stated("us-caribbean")))],
  },
  {
    id: "mediterranean",
    name: "Mediterranean Sea",
    inForceFrom: "2025-05-01",
    regulation: "IMO resolution MEPC.361(79)",
    rings: [
      ring(
        acrossIberia,
        [med("spartel")],
        overland("35.7 -5.85, 34.8 -5, 33 0, 32 9, 29.8 19, 30 29.5, 30.3 31.5, 31 32.2"),
        // The box at the Suez Canal; its southern side meets the shore east of the bypass.
        ["suez-excl-4", "suez-excl-1", "suez-excl-2", "suez-excl-3"].map(med),
        [[med("suez-excl-3")[0], 32.385]],
        overland("31.1 32.45, 30.9 32.6, 30.8 34.5, 33 36.5, 37 37, 38 33, 39.5 28, 39.97 26.25"),
        [med("kumkale"), med("mehmetcik")],
        overland(`40.1 26.23, 40.2 26.32, 40.3 26.38, 40.42 26.56, 40.52 26.75, 40.62 26.9,
                  40.8 26.95, 41.3 26.5, 42 24, 44 19, 46.3 14, 46.3 9, 45 4`),
      ),
    ],
  },
  {
    id: "norwegian-sea",
    name: "Norwegian Sea",
    inForceFrom: "2027-03-01",
    regulation: "IMO resolution MEPC.392(82)",
    rings: [
      ring(
        // The last leg is the parallel that bounds the North Sea.
        geodesics(norwegian.slice(0, -1)),
        overland(`${NORTH_LAT} 9, 63 13, 66 16, 68 19.5, 69 24, 69.3 29, 69.6 30.8`),
      ),
    ],
  },
  {
    id: "canadian-arctic",
    name: "Canadian Arctic",
    inForceFrom: "2027-03-01",
    regulation: "IMO resolution MEPC.392(82)",
    rings: [ring(geodesics(arctic), acrossQuebec, overland("54 -92, 60 -110, 66 -137"))],
  },
  {
    id: "north-east-atlantic",
    name: "North-East Atlantic",
    inForceFrom: "2028-09-01",
    expected: true,
    regulation: "IMO resolution MEPC.407(84)",
    rings: [
      ring(
        // Points 28 to 30 are the North Sea's limits, and 31 lies on the Mediterranean's.
        geodesics(atlantic.slice(0, 27)),
        reversed(northSeaWest),
        acrossIberia,
        geodesics([...atlantic.slice(30, -1), ...reversed(arctic.slice(22, 174))]),
      ),
    ],
  },
];

writeFileSync(
  new URL("../../domain/data/eca-zones.json", import.meta.url),
  `${JSON.stringify(ZONES)}\n`,
);
