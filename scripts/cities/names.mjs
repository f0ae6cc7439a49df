import { LANGUAGES } from "../../apps/mobile/src/utils/languages.js";
import { simplifyChinese } from "./translations.mjs";

export const SCRIPT_PATTERNS = {
  ko: /^[가-힣 ]+$/,
  ja: /^[ぁ-ヿ]+$/,
  zh: /^\p{Script=Han}+$/u,
  ru: /^[а-яё -]+$/i,
};

// Administrative designations, which people leave out of a name.
const DISPLAY_AFFIXES = {
  en: /^(City|Borough|State) of |-(si|shi)$| (Municipality|Province)$/,
  ko: /( 시|특별시|광역시)$/,
  ja: /(特別市|広域市)$/,
  zh: /(特别市|广域市)$/,
  vi: /^thành phố /i,
};

/** Alternate names have no language tag, so their script identifies them. */
function inferNames({ alternateNames, countryCode }) {
  const findName = (pattern) =>
    alternateNames.find((name) => pattern.test(name));
  const hanName = findName(SCRIPT_PATTERNS.zh);
  const kanaName = findName(SCRIPT_PATTERNS.ja);
  return {
    ko: findName(SCRIPT_PATTERNS.ko),
    ja: countryCode === "JP" ? (hanName ?? kanaName) : kanaName,
    zh: hanName,
    // Elsewhere a Cyrillic name is as likely to be Serbian or Bulgarian.
    ru: countryCode === "RU" ? findName(SCRIPT_PATTERNS.ru) : undefined,
  };
}

/** Some Korean, Japanese, Chinese and Russian entries are romanizations. */
function omitRomanizations(names = {}) {
  return Object.fromEntries(
    Object.entries(names).filter(
      ([language, name]) =>
        !(language in SCRIPT_PATTERNS && /^\p{Script=Latin}/u.test(name)),
    ),
  );
}

function getDisplayName(name, language, countryCode) {
  const affix = DISPLAY_AFFIXES[language];
  // A comma in a query starts the region, so a name must not contain one.
  const [baseName] = name.split(",");
  const shortName = affix ? baseName.replace(affix, "") : baseName;
  if (countryCode === "KR") return shortName.replace(/(?<=..)시$/, "");
  // GeoNames often has the Icelandic eth in place of the Vietnamese letter.
  if (countryCode === "VN") return shortName.replaceAll("\u00d0", "\u0110");
  return shortName;
}

function getDisplayNames(sourceNames, countryCode) {
  return Object.fromEntries(
    LANGUAGES.filter((language) => sourceNames[language]).map((language) => [
      language,
      getDisplayName(sourceNames[language], language, countryCode),
    ]),
  );
}

/** Adds `names` and `regionNames` by language, and all known `spellings`. */
export function addNames(cities, translations) {
  const entries = cities.map((city) => ({
    city,
    cityNames: {
      en: city.name,
      ...inferNames(city),
      ...omitRomanizations(translations.get(city.id)),
    },
    regionNames: omitRomanizations(
      translations.get(`${city.countryCode}.${city.regionCode}`),
    ),
  }));
  // GeoNames mixes Traditional and Simplified Chinese under one language tag.
  const simplifiedNames = simplifyChinese(
    entries
      .flatMap(({ cityNames, regionNames }) => [cityNames.zh, regionNames.zh])
      .filter(Boolean),
  );
  const simplifyNames = (names) => ({
    ...names,
    zh: simplifiedNames.get(names.zh),
  });

  return entries.map(({ city, cityNames, regionNames }) => {
    const names = {
      ...getDisplayNames(simplifyNames(cityNames), city.countryCode),
      ...city.names,
    };
    const spellings = [
      city.name,
      city.localName,
      ...Object.values(names),
      // The official and Traditional Chinese forms stay searchable.
      cityNames.ko,
      cityNames.ja,
      cityNames.zh,
      ...(city.spellings ?? []),
    ].filter(Boolean);
    return {
      ...city,
      names,
      spellings,
      regionNames: getDisplayNames(
        simplifyNames(regionNames),
        city.countryCode,
      ),
    };
  });
}
