import { execFileSync } from "node:child_process";
import path from "node:path";
import { LANGUAGES } from "../../apps/mobile/src/utils/languages.js";

const PROCESS_OPTIONS = { encoding: "utf8", maxBuffer: 64 * 1024 * 1024 };
const CATALOG_ENTRY = /^msgid "(.+)"\nmsgstr (".+")$/gm;

function readCatalog(localeDirectory, language) {
  const catalogPath = path.join(
    localeDirectory,
    language,
    "LC_MESSAGES/geonames.mo",
  );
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

/** Returns a Map from each of `names` to its form in Simplified Chinese. */
export function simplifyChinese(names) {
  const lines = execFileSync(
    "uconv",
    ["-f", "utf-8", "-t", "utf-8", "-x", "Hant-Hans"],
    { ...PROCESS_OPTIONS, input: names.join("\n") },
  ).split("\n");
  return new Map(names.map((name, index) => [name, lines[index]]));
}
