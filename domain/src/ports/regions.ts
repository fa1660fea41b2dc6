import type { Position } from "./position";

export const REGIONS = [
  "northEurope",
  "medBlackSea",
  "middleEastIndia",
  "asiaPacific",
  "africa",
  "northAmerica",
  "latinAmerica",
] as const;

export type Region = (typeof REGIONS)[number];

export const REGION_LABELS: Record<Region, string> = {
  northEurope: "North Europe",
  medBlackSea: "Med & Black Sea",
  middleEastIndia: "Middle East & India",
  asiaPacific: "Asia-Pacific",
  africa: "Africa",
  northAmerica: "North America",
  latinAmerica: "Latin America",
};

const COUNTRIES: Record<Region, string> = {
  northEurope: "AX BE DE DK EE ES FI FO FR GB GG IE IM IS JE LT LV NL NO PL PT RU SE SJ",
  medBlackSea: `AL AZ BA BG CY DZ EG GE GI GR HR IL IT KZ LB LY MA MC MD ME MT PS RO RS SI SY TM TN
    TR UA`,
  middleEastIndia: "AE BD BH IN IO IQ IR JO KW LK MV OM PK QA SA YE",
  asiaPacific: `AS AU BN CC CK CN CX FJ FM GU HK ID JP KH KI KP KR MH MM MO MP MY NC NF NR NU NZ PF PG
    PH PN PW SB SG TH TK TL TO TV TW UM VN VU WF WS`,
  africa: `AO BJ CD CG CI CM CV DJ EH ER GA GH GM GN GQ GW KE KM LR MG MR MU MZ NA NG RE SC SD SH SL
    SN SO ST TF TG TZ YT ZA`,
  northAmerica: "BM CA GL MX PM US",
  latinAmerica: `AG AI AQ AR AW BB BL BO BQ BR BS BZ CL CO CR CU CW DM DO EC FK GD GF GP GS GT GY HN HT
    JM KN KY LC MF MQ MS NI PA PE PR PY SR SV SX TC TT UY VC VE VG VI`,
};

const REGION_OF_COUNTRY = new Map(
  REGIONS.flatMap((region) =>
    COUNTRIES[region].split(/\s+/).map((code) => [code, region] as const),
  ),
);

export const COASTAL_COUNTRIES = [...REGION_OF_COUNTRY.keys()].sort();

/** The longitude of Cape Trafalgar, where Spain's Mediterranean shore is taken to start. */
const TRAFALGAR_LON = -6.03;

/** A port's region, or null for a country that has no coast. */
export function regionOf(countryCode: string, { lat, lon }: Position): Region | null {
  if (countryCode === "FR" && lat < 46 && lon > 2) return "medBlackSea";
  if (countryCode === "ES" && lat < 30) return "africa";
  if (countryCode === "ES" && lat < 42.6 && lon > (lat < 36.4 ? TRAFALGAR_LON : -5.5)) {
    return "medBlackSea";
  }
  if (countryCode === "RU" && (lon < 0 || lon > (lat < 66 ? 125 : 175))) return "asiaPacific";
  if (countryCode === "RU" && lat < 50) return "medBlackSea";
  return REGION_OF_COUNTRY.get(countryCode) ?? null;
}
