import { findRowIndexes, isInArea, readCity } from "./cityIndex";
import { getCityKey, splitCityWords } from "./cityKeys";

export { createCityIndex } from "./cityIndex";

const MAX_RESULTS = 12;
const MAX_CANDIDATES = 2 * MAX_RESULTS;
const MAX_AREA_WORDS = 2;
const COMMA = /[,，、]/;

/** Lines are sorted by population, so a scan can stop at MAX_CANDIDATES. */
function collectRowIndexes(index, { keyLists, pattern, areaKeys }) {
  const rowIndexes = new Set();
  for (const keys of keyLists) {
    for (const rowIndex of findRowIndexes(keys, pattern)) {
      if (areaKeys.every((areaKey) => isInArea(index, rowIndex, areaKey))) {
        rowIndexes.add(rowIndex);
      }
      if (rowIndexes.size === MAX_CANDIDATES) return [...rowIndexes];
    }
  }
  return [...rowIndexes];
}

function matchTerms(index, { cityKey, areaKeys }, language) {
  function findRows(pattern, ...keyLists) {
    return collectRowIndexes(index, { keyLists, pattern, areaKeys });
  }

  function hasFamiliarName(rowIndex) {
    return [language, "en"].some((code) =>
      getCityKey(readCity(index, rowIndex, code).name).includes(cityKey),
    );
  }

  const prefix = `\t${cityKey}`;
  const prefixRows = findRows(prefix, index.nameKeys, index.wordKeys);
  const rowIndexes = new Set([
    ...findRows(`${prefix}\t`, index.nameKeys, index.aliasKeys),
    // A match in a third language, like Shantou for "san", looks unrelated.
    ...prefixRows.filter(hasFamiliarName),
    ...prefixRows,
  ]);
  // So do prefixes of nicknames and former names.
  return rowIndexes.size > 0
    ? [...rowIndexes]
    : findRows(prefix, index.aliasKeys);
}

/**
 * Lists the ways to split `query` into a city and its areas (region, country),
 * most likely first: at commas, then as in "paris france" and "경기도 광주".
 */
function parseQuery(query) {
  const [cityText, ...areaTexts] = query.split(COMMA);
  const words = splitCityWords(cityText);
  if (words.length === 0) return [];

  const splits = [];
  for (let count = 1; count <= MAX_AREA_WORDS; count += 1) {
    splits.push([words.slice(0, -count), words.slice(-count)]);
  }
  splits.push([words.slice(1), words.slice(0, 1)]);

  const areaKeys = areaTexts.map(getCityKey);
  const splitTerms = splits
    .map(([cityWords, areaWords]) => ({
      cityKey: cityWords.join(""),
      areaKeys: [areaWords.join(""), ...areaKeys],
    }))
    .filter(({ cityKey }) => cityKey.length > 1);
  return [{ cityKey: words.join(""), areaKeys }, ...splitTerms];
}

/** Ranks exact matches, then prefixes, then later words, each by population. */
export function searchCities(index, query, language) {
  for (const terms of parseQuery(query)) {
    const rowIndexes = matchTerms(index, terms, language).slice(0, MAX_RESULTS);
    if (rowIndexes.length > 0) {
      return rowIndexes.map((rowIndex) => readCity(index, rowIndex, language));
    }
  }
  return [];
}
