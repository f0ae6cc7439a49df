import { LANGUAGES } from "./languages";

/** Rows stay unparsed until they match. docs/cities.md describes the format. */
export function createCityIndex(text) {
  const [countries, regions, cities, nameKeys, wordKeys, aliasKeys] =
    text.split("\n\n");
  return {
    countryRows: countries.split("\n"),
    regionRows: regions.split("\n"),
    cityRows: cities.split("\n"),
    nameKeys,
    wordKeys,
    aliasKeys,
  };
}

/** Yields the city row index of each line of `keys` that contains `pattern`. */
export function* findRowIndexes(keys, pattern) {
  let offset = keys.indexOf(pattern);
  while (offset !== -1) {
    const lineStart = keys.lastIndexOf("\n", offset) + 1;
    yield Number(keys.slice(lineStart, keys.indexOf("\t", lineStart)));
    offset = keys.indexOf(pattern, offset + 1);
  }
}

/** Tests whether a key of the city's region or country starts with `areaKey`. */
export function isInArea(index, rowIndex, areaKey) {
  const [countryIndex, regionIndex] = index.cityRows[rowIndex].split("\t", 2);
  return (
    index.countryRows[countryIndex].includes(`\t${areaKey}`) ||
    index.regionRows[regionIndex].includes(`\t${areaKey}`)
  );
}

function getName(names, language) {
  const translations = names.split("|");
  return translations[LANGUAGES.indexOf(language)] || translations[0];
}

export function readCity(index, rowIndex, language) {
  const [countryIndex, regionIndex, id, lat, lon, names] =
    index.cityRows[rowIndex].split("\t");
  const [regionNames] = index.regionRows[regionIndex].split("\t", 1);
  const [countryNames] = index.countryRows[countryIndex].split("\t", 1);
  const isRegionRedundant = ["en", language].some(
    (code) => getName(regionNames, code) === getName(names, code),
  );
  return {
    id,
    name: getName(names, language),
    region: isRegionRedundant ? "" : getName(regionNames, language),
    country: getName(countryNames, language),
    lat: Number(lat),
    lon: Number(lon),
  };
}
