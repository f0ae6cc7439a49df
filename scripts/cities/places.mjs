import { readFileSync } from "node:fs";

const MIN_POPULATION = 50_000;
const ADDITIONS_URL = new URL("./additions.json", import.meta.url);

// Column indexes of GeoNames' "geoname" table.
const COLUMNS = {
  id: 0,
  name: 1,
  alternateNames: 3,
  lat: 4,
  lon: 5,
  featureCode: 7,
  countryCode: 8,
  regionCode: 10,
  population: 14,
};

// Districts, arrondissements, and historical, abandoned or destroyed places.
const EXCLUDED_FEATURE_CODES = ["PPLX", "PPLA5", "PPLH", "PPLQ", "PPLW"];

function parsePlace(line) {
  const fields = line.split("\t");
  return {
    id: fields[COLUMNS.id],
    name: fields[COLUMNS.name],
    alternateNames: fields[COLUMNS.alternateNames].split(","),
    lat: Number(fields[COLUMNS.lat]),
    lon: Number(fields[COLUMNS.lon]),
    featureCode: fields[COLUMNS.featureCode],
    countryCode: fields[COLUMNS.countryCode],
    regionCode: fields[COLUMNS.regionCode],
    population: Number(fields[COLUMNS.population]),
  };
}

function isCity(place) {
  return (
    place.population >= MIN_POPULATION &&
    !EXCLUDED_FEATURE_CODES.includes(place.featureCode)
  );
}

/** Returns the dump's cities merged with additions.json, most populous first. */
export function readCities(dumpPath) {
  const lines = readFileSync(dumpPath, "utf8").trimEnd().split("\n");
  const places = new Map(
    lines.map(parsePlace).map((place) => [place.id, place]),
  );
  const additions = JSON.parse(readFileSync(ADDITIONS_URL, "utf8"));
  for (const [id, addition] of Object.entries(additions)) {
    const place = { id, alternateNames: [], ...places.get(id), ...addition };
    if (!isCity(place)) {
      throw new Error(
        `additions.json: id ${id} is unknown, or excluded by population or featureCode`,
      );
    }
    places.set(id, place);
  }
  return [...places.values()]
    .filter(isCity)
    .sort((first, second) => second.population - first.population);
}
