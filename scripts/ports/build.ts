/** Builds domain/data/ports.json, the catalogue that ships with the app. */
import { writeFileSync } from "node:fs";
import type { CatalogueRow } from "@maritime/domain/ports/catalogue";
import { COASTAL_COUNTRIES, regionOf, REGIONS } from "@maritime/domain/ports/regions";
import { find as zonesAt } from "geo-tz/all";
import { cataloguePlaces, type Place } from "./places";

const SHORT_NAMES: Record<string, string> = {
  CD: "DR Congo",
  CG: "Congo",
  HK: "Hong Kong",
  MM: "Myanmar",
  MO: "Macao",
};

/** Search keeps the catalogue's order among namesakes, and Enter takes the first. */
const BUSIER_NAMESAKES = [
  "BRRIG",
  "CAHAM",
  "LOCAL-CO-PUERTONUEVO",
  "LYTIP",
  "MXZLO",
  "MYLUM",
  "USALB",
  "USBOS",
];

const english = new Intl.DisplayNames("en", { type: "region" });
const countryName = (code: string): string => SHORT_NAMES[code] ?? english.of(code) ?? code;
const busier = ({ id }: Place): number => Number(BUSIER_NAMESAKES.includes(id));
const places = cataloguePlaces().sort(
  (a, b) => a.name.localeCompare(b.name, "en") || busier(b) - busier(a),
);

/** A terminal beyond territorial waters keeps the time of its country's nearest port. */
function zoneOf(place: Place): string {
  const gap = (other: Place): number => Math.hypot(other.lat - place.lat, other.lon - place.lon);
  const compatriots = places.filter((other) => other.countryCode === place.countryCode);
  for (const { lat, lon } of compatriots.sort((a, b) => gap(a) - gap(b))) {
    const [zone] = zonesAt(lat, lon);
    if (zone && !zone.startsWith("Etc/")) return zone;
  }
  throw new Error(`${place.id} ${place.name} has no time zone.`);
}

const unplaced = places.filter((place) => Number.isNaN(place.lat + place.lon));
if (unplaced.length > 0) throw new Error(`No position: ${unplaced.map(({ id }) => id).join(" ")}`);

const zones: string[] = [];
const rows = places.map((place): CatalogueRow => {
  const { id, name, countryCode, lat, lon, aliases, formerIds } = place;
  const region = regionOf(countryCode, place);
  if (!region) throw new Error(`${id} ${name} has no region.`);
  const zone = zoneOf(place);
  if (!zones.includes(zone)) zones.push(zone);
  const where = [+lat.toFixed(3), +lon.toFixed(3), zones.indexOf(zone)] as const;
  const row = [id, name, countryCode, ...where, REGIONS.indexOf(region)] as const;
  if (formerIds.length > 0) return [...row, aliases, formerIds];
  return aliases.length > 0 ? [...row, aliases] : [...row];
});

const countries = Object.fromEntries(COASTAL_COUNTRIES.map((code) => [code, countryName(code)]));
writeFileSync(
  new URL("../../domain/data/ports.json", import.meta.url),
  `{"date":"${new Date().toISOString().slice(0, 10)}",\n"countries":${JSON.stringify(countries)},\n"zones":${JSON.stringify(zones)},\n"ports":[\n` +
    `${rows.map((row) => JSON.stringify(row)).join(",\n")}\n]}\n`,
);
console.log(`${rows.length} ports`);
