import {
  getCityKey,
  splitCityWords,
} from "../../apps/mobile/src/utils/cityKeys.js";
import { SCRIPT_PATTERNS } from "./names.mjs";

// Latin alternate names are numerous, so only the largest cities keep theirs.
const MIN_POPULATION_FOR_LATIN_ALIASES = 1_000_000;
const MIN_WORD_LENGTH = 3;

const UMLAUT_SPELLINGS = { ä: "ae", ö: "oe", ü: "ue" };

// Arguments of String.replace; each adds a variant of a lowercase name.
const VARIANT_RULES = [
  [/\b(saint|sankt)(?=[ -])/, "st"],
  [/\bst\.? /, "saint "],
  [/^fort /, "ft "],
  [/^mount /, "mt "],
  [/^the | city$/, ""],
  [/(?<=.)(市|特区)$|(?<=..)都$/, ""],
  [
    /ヴ[ァィェォ]?/g,
    (syllable) =>
      ({ ヴァ: "バ", ヴィ: "ビ", ヴ: "ブ", ヴェ: "ベ", ヴォ: "ボ" })[syllable],
  ],
];
const GERMAN_RULES = [[/[äöü]/g, (umlaut) => UMLAUT_SPELLINGS[umlaut]]];
const HAN_SUFFIX_RULE = [/^(\p{Script=Han}+)(?<![市区县镇都])$/u, "$1市"];
const COUNTRY_RULES = {
  CN: [HAN_SUFFIX_RULE],
  JP: [HAN_SUFFIX_RULE],
  TW: [HAN_SUFFIX_RULE],
  KR: [[/^([가-힣]+)(?<![시군])$/, "$1시"]],
  VN: [[/^(?!thành phố)(?=[a-zđ])/, "tp "]],
};

export function getUniqueKeys(names) {
  return [...new Set(names.map(getCityKey))].filter(Boolean);
}

function listVariants({ spellings, countryCode }) {
  const rules = [
    ...VARIANT_RULES,
    ...GERMAN_RULES,
    ...(COUNTRY_RULES[countryCode] ?? []),
  ];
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

function listAliases({ alternateNames, population }) {
  const patterns = Object.values(SCRIPT_PATTERNS);
  if (population >= MIN_POPULATION_FOR_LATIN_ALIASES) {
    // Lowercase entries are machine transliterations.
    patterns.push(/^(?=\p{Lu})[\p{Script=Latin} -]+$/u);
  }
  return alternateNames.filter((name) =>
    patterns.some((pattern) => pattern.test(name)),
  );
}

export function getSearchKeys(city) {
  const nameKeys = getUniqueKeys(listVariants(city));
  return {
    nameKeys,
    wordKeys: [...new Set(Object.values(city.names).flatMap(listLaterWords))],
    aliasKeys: getUniqueKeys(listAliases(city)).filter(
      (aliasKey) => !nameKeys.some((nameKey) => nameKey.startsWith(aliasKey)),
    ),
  };
}
