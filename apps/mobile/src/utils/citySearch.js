import { findRowIndexes, isInArea, readCity } from "./cityIndex";
import { getCityKey, splitCityWords } from "./cityKeys";

export { createCityIndex } from "./cityIndex";

const MAX_RESULTS = 12;
const MAX_AREA_WORDS = 2;
const COMMA = /[,，、]/;

/** Lines are sorted by population, so a scan can stop at MAX_RESULTS. */
function collectRowIndexes(index, scans, areaKeys) {
  const rowIndexes = new Set();
  for (const [keys, pattern] of scans) {
    for (const rowIndex of findRowIndexes(keys, pattern)) {
      if (areaKeys.every((areaKey) => isInArea(index, rowIndex, areaKey))) {
        rowIndexes.add(rowIndex);
      }
      if (rowIndexes.size === MAX_RESULTS) return [...rowIndexes];
    }
  }
  return [...rowIndexes];
}

function matchNames(index, { cityKey, areaKeys }) {
  const scans = [
    [index.nameKeys, `\t${cityKey}\t`],
    [index.nameKeys, `\t${cityKey}`],
    [index.wordKeys, `\t${cityKey}`],
  ];
  return collectRowIndexes(index, scans, areaKeys);
}

function matchAliases(index, { cityKey, areaKeys }) {
  const scans = [
    [index.aliasKeys, `\t${cityKey}\t`],
    [index.aliasKeys, `\t${cityKey}`],
  ];
  return collectRowIndexes(index, scans, areaKeys);
}

/**
 * Lists the ways to split `query` into a city and its areas (region, country),
 * most likely first: at commas, then as in "paris france" and "경기도 광주".
 */
function parseQuery(query) {
  const [cityText, ...areaTexts] = query.split(COMMA);
  const words = splitCityWords(cityText);
  const splits = [[words, []]];
  for (let count = 1; count <= MAX_AREA_WORDS; count += 1) {
    splits.push([words.slice(0, -count), words.slice(-count)]);
  }
  splits.push([words.slice(1), words.slice(0, 1)]);

  const explicitAreaKeys = areaTexts.map(getCityKey);
  return splits
    .filter(([cityWords]) => cityWords.length > 0)
    .map(([cityWords, areaWords]) => ({
      cityKey: cityWords.join(""),
      areaKeys: [areaWords.join(""), ...explicitAreaKeys].filter(Boolean),
    }));
}

function matchQuery(index, query) {
  for (const terms of parseQuery(query)) {
    // Aliases include nicknames and former names, so they never join a list of
    // name matches.
    for (const matchTerms of [matchNames, matchAliases]) {
      const rowIndexes = matchTerms(index, terms);
      if (rowIndexes.length > 0) return rowIndexes;
    }
  }
  return [];
}

/** Returns exact matches, then prefixes, then later words, each by population. */
export function searchCities(index, query, language) {
  return matchQuery(index, query).map((rowIndex) =>
    readCity(index, rowIndex, language),
  );
}
