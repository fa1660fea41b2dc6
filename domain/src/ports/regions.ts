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
