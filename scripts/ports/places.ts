import { readFileSync } from "node:fs";
import { isLocode } from "@maritime/domain/ports/port";
import Papa from "papaparse";
import seaPorts from "sea-ports/lib/ports.json";

export interface Place {
  id: string;
  name: string;
  countryCode: string;
  lat: number;
  lon: number;
  aliases: string[];
  formerIds: string[];
  /** The position is from list.csv, not from `sea-ports`. */
  listed: boolean;
}

type ListRow = Record<"id" | "name" | "lat" | "lon" | "aliases" | "replaces", string | undefined>;

const read = (file: string): string => readFileSync(new URL(file, import.meta.url), "utf8");
const split = (cell = ""): string[] => cell.split("|").filter(Boolean);

/** "Gent (Ghent)" is Gent, also called Ghent; "Miri, Sarawak" is Miri; "Rizhao Port" is Rizhao. */
function namesIn(label: string, countryCode: string): string[] {
  const [main = "", bracketed] = label.replace(/\)$/, "").split(/ \((?:ex )?/);
  const name = main.replace(/\s*[,/].*| Apt$/, "");
  return [countryCode === "CN" ? name.replace(/ Port$/, "") : name, ...split(bracketed)];
}

function fromPackage(): Map<string, Place> {
  const source = seaPorts as Record<string, { name: string; coordinates?: number[] }>;
  return new Map(
    Object.entries(source).map(([id, { name: label, coordinates = [] }]) => {
      const countryCode = id.slice(0, 2);
      const [name = "", ...aliases] = namesIn(label, countryCode);
      const [lon = NaN, lat = NaN] = coordinates;
      return [id, { id, name, countryCode, lat, lon, aliases, formerIds: [], listed: false }];
    }),
  );
}

/** Adds or corrects one port. A blank cell keeps what is there, and an old name stays findable. */
function apply(places: Map<string, Place>, row: ListRow): void {
  const id = row.id ?? "";
  const countryCode = isLocode(id) ? id.slice(0, 2) : /^LOCAL-([A-Z]{2})-[A-Z]+$/.exec(id)?.[1];
  const formerIds = split(row.replaces);
  const earlier = [id, ...formerIds].flatMap((each) => places.get(each) ?? []);
  const name = row.name || earlier[0]?.name;
  if (!countryCode || !name) throw new Error(`list.csv: ${id} needs a valid id and a name.`);

  const names = [...split(row.aliases), ...earlier.flatMap((old) => [old.name, ...old.aliases])];
  for (const former of formerIds) places.delete(former);
  places.set(id, {
    id,
    name,
    countryCode,
    lat: row.lat ? Number(row.lat) : (earlier[0]?.lat ?? NaN),
    lon: row.lon ? Number(row.lon) : (earlier[0]?.lon ?? NaN),
    aliases: [...new Set(names)].filter((alias) => alias !== name),
    formerIds,
    listed: Boolean(row.lat),
  });
}

/** The `sea-ports` package, less dropped.txt, with list.csv applied. */
export function cataloguePlaces(): Place[] {
  const places = fromPackage();
  for (const id of read("dropped.txt").replace(/#.*/g, "").match(/\S+/g) ?? []) {
    if (!places.delete(id)) throw new Error(`dropped.txt: sea-ports has no ${id}.`);
  }
  const seen = new Set<string>();
  for (const row of Papa.parse<ListRow>(read("list.csv").trim(), { header: true }).data) {
    for (const id of [row.id ?? "", ...split(row.replaces)]) {
      if (seen.has(id)) throw new Error(`list.csv names ${id} twice.`);
      seen.add(id);
    }
    apply(places, row);
  }
  return [...places.values()];
}
