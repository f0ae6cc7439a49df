import { LANGUAGES } from "../../apps/mobile/src/utils/languages.js";
import { getSearchKeys, getUniqueKeys } from "./keys.mjs";

// Common names that CLDR lacks.
const COUNTRY_SPELLINGS = { AE: ["UAE"], KR: ["Korea", "한국"], US: ["USA"] };

// Their long form reads "Hong Kong SAR China".
const SHORT_NAME_COUNTRIES = ["HK", "MO"];

function getCountryNames(countryCode, style) {
  return Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      new Intl.DisplayNames(language, { type: "region", style }).of(
        countryCode,
      ),
    ]),
  );
}

/** A name equal to the English one is left empty. */
function formatNames(names) {
  return LANGUAGES.map((language) =>
    language !== "en" && names[language] === names.en ? "" : names[language],
  )
    .join("|")
    .replace(/\|+$/, "");
}

/** Areas match by prefix only, so a key that starts another one is redundant. */
function formatArea(names, spellings) {
  const keys = getUniqueKeys(
    [...Object.values(names), ...spellings].filter(Boolean),
  );
  const longestKeys = keys.filter(
    (key) => !keys.some((other) => other !== key && other.startsWith(key)),
  );
  return `${formatNames(names)}\t${longestKeys.join("\t")}`;
}

function formatCountry(countryCode) {
  const shortNames = getCountryNames(countryCode, "short");
  const names = SHORT_NAME_COUNTRIES.includes(countryCode)
    ? shortNames
    : getCountryNames(countryCode, "long");
  return formatArea(names, [
    countryCode,
    ...Object.values(shortNames),
    ...(COUNTRY_SPELLINGS[countryCode] ?? []),
  ]);
}

function formatRegion({ regionNames, regionCode }) {
  const isAbbreviation = /^[A-Z]+$/.test(regionCode);
  return formatArea(regionNames, isAbbreviation ? [regionCode] : []);
}

function formatKeyRows(keyLists) {
  return keyLists.flatMap((keys, rowIndex) =>
    keys.length > 0 ? [`${rowIndex}\t${keys.join("\t")}\t`] : [],
  );
}

/** Returns the text that createCityIndex reads. */
export function formatAsset(cities) {
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))];
  const regionRows = [...new Set(cities.map(formatRegion))];
  const cityRows = cities.map((city) =>
    [
      countryCodes.indexOf(city.countryCode),
      regionRows.indexOf(formatRegion(city)),
      city.id,
      Number(city.lat.toFixed(2)),
      Number(city.lon.toFixed(2)),
      formatNames(city.names),
    ].join("\t"),
  );
  const searchKeys = cities.map(getSearchKeys);
  const sections = [
    countryCodes.map(formatCountry),
    regionRows,
    cityRows,
    formatKeyRows(searchKeys.map((keys) => keys.nameKeys)),
    formatKeyRows(searchKeys.map((keys) => keys.wordKeys)),
    formatKeyRows(searchKeys.map((keys) => keys.aliasKeys)),
  ];
  return `${sections.map((rows) => rows.join("\n")).join("\n\n")}\n`;
}
