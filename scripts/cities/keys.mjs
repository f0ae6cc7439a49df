import {
  getCityKey,
  splitCityWords,
} from "../../apps/mobile/src/utils/cityKeys.js";
import { SCRIPT_PATTERNS } from "./names.mjs";

// Latin alternate names are numerous, so only the largest cities keep theirs.
const MIN_POPULATION_FOR_LATIN_ALIASES = 4_000_000;
const MIN_WORD_LENGTH = 3;

const UMLAUT_SPELLINGS = { ä: "ae", ö: "oe", ü: "ue" };

// Arguments of String.replace; each adds a variant of a lowercase name.
const VARIANT_RULES = [
  [/\b(saint|sankt)(?=[ -])/, "st"],
  [/\bst\.? /, "saint "],
  [/^fort /, "ft "],
  [/^mount /, "mt "],
  [/^(the|thành phố) | city$/, ""],
  [/(?<=.)(市|特区)$|(?<=..)都$/, ""],
  [/[äöü]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut]],
];
const HAN_SUFFIX_RULE = [/^(\p{Script=Han}+)(?<![市区县镇都])$/u, "$1市"];
const COUNTRY_RULES = {
  CN: [HAN_SUFFIX_RULE],
  JP: [HAN_SUFFIX_RULE],
  TW: [HAN_SUFFIX_RULE],
  KR: [[/^([가-힣]+)(?<![시군])$/, "$1시"]],
};

export function getUniqueKeys(names) {
  return [...new Set(names.map(getCityKey))].filter(Boolean);
}

function listVariants({ spellings, countryCode }) {
  const rules = [...VARIANT_RULES, ...(COUNTRY_RULES[countryCode] ?? [])];
  return spellings.flatMap((spelling) => [
    spelling,
    ...rules.map((rule) => spelling.toLowerCase().replace(...rule)),
  ]);
}

/** "Rio de Janeiro" gives "janeiro": short words such as "de" start no key. */
function listLaterWords(name) {
  const words = splitCityWords(name);
  return words.flatMap((word, index) =>
    index > 0 && word.length >= MIN_WORD_LENGTH
      ? [words.slice(index).join("")]
      : [],
  );
}

function listAliases({ alternateNames, countryCode, names, population }) {
  const { ko, ja, zh, ru } = SCRIPT_PATTERNS;
  const patterns = [ko, ja, zh];
  // Outside Russia, further Cyrillic names are mostly in other languages.
  if (countryCode === "RU" || !names.ru) patterns.push(ru);
  if (population >= MIN_POPULATION_FOR_LATIN_ALIASES) {
    // Skips machine transliterations (lowercase) and airport codes (uppercase).
    patterns.push(/^(?=\p{Lu}\p{Ll})[\p{Script=Latin} -]+$/u);
  }
  return alternateNames.filter((name) =>
    patterns.some((pattern) => pattern.test(name)),
  );
}

/** These are aliases, or "thanh" would list every city of Vietnam. */
function listVietnameseTitles({ countryCode, names }) {
  if (countryCode !== "VN") return [];
  const name = (names.vi ?? names.en).replace(/^thành phố /i, "");
  return [`TP ${name}`, `Thành phố ${name}`];
}

export function getSearchKeys(city) {
  const nameKeys = getUniqueKeys(listVariants(city));
  const aliases = [...listAliases(city), ...listVietnameseTitles(city)];
  return {
    nameKeys,
    wordKeys: [...new Set(Object.values(city.names).flatMap(listLaterWords))],
    aliasKeys: getUniqueKeys(aliases).filter(
      (aliasKey) => !nameKeys.includes(aliasKey),
    ),
  };
}
