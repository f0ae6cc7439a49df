import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import { LANGUAGES } from "../../apps/mobile/src/utils/languages.js";

const PROCESS_OPTIONS = { encoding: "utf8", maxBuffer: 64 * 1024 * 1024 };
const CATALOG_ENTRY = /^msgid "(.+)"\nmsgstr (".+")$/gm;

function getCatalogPath(localeDirectory, language) {
  return path.join(localeDirectory, language, "LC_MESSAGES/geonames.mo");
}

function readCatalog(localeDirectory, language) {
  const catalogPath = getCatalogPath(localeDirectory, language);
  const text = execFileSync(
    "msgunfmt",
    ["--no-wrap", catalogPath],
    PROCESS_OPTIONS,
  );
  return new Map(
    [...text.matchAll(CATALOG_ENTRY)].map(([, id, name]) => [
      id,
      JSON.parse(name),
    ]),
  );
}

/**
 * Returns a Map from a GeoNames id or a region id ("KR.13") to its names by
 * language.
 */
export function readTranslations(localeDirectory) {
  const translations = new Map();
  for (const language of LANGUAGES) {
    for (const [id, name] of readCatalog(localeDirectory, language)) {
      translations.set(id, { ...translations.get(id), [language]: name });
    }
  }
  return translations;
}

function getLocalLanguage({ countryCode }) {
  return new Intl.Locale(`und-${countryCode}`).maximize().language;
}

/** Adds `localName`, the name in the country's main language ("Firenze"). */
export function addLocalNames(cities, localeDirectory) {
  const catalogs = new Map(
    [...new Set(cities.map(getLocalLanguage))]
      .filter((language) =>
        existsSync(getCatalogPath(localeDirectory, language)),
      )
      .map((language) => [language, readCatalog(localeDirectory, language)]),
  );
  return cities.map((city) => ({
    ...city,
    localName: catalogs.get(getLocalLanguage(city))?.get(city.id),
  }));
}

/** Returns a Map from each of `names` to its form in Simplified Chinese. */
export function simplifyChinese(names) {
  const lines = execFileSync(
    "uconv",
    ["-f", "utf-8", "-t", "utf-8", "-x", "Hant-Hans"],
    { ...PROCESS_OPTIONS, input: names.join("\n") },
  ).split("\n");
  return new Map(names.map((name, index) => [name, lines[index]]));
}
