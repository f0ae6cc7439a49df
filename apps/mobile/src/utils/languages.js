export const LANGUAGE_NAMES = {
  en: "English",
  ko: "한국어",
  ja: "日本語",
  zh: "中文",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  pt: "Português",
  ru: "Русский",
  vi: "Tiếng Việt",
};

export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

const DEFAULT_LOCALE_TAGS = { pt: "pt-BR", zh: "zh-CN" };

/** `deviceLocales` is the result of expo-localization's getLocales(). */
export function getDeviceLanguage(deviceLocales) {
  const supportedLocale = deviceLocales.find((locale) =>
    LANGUAGES.includes(locale.languageCode),
  );
  return supportedLocale?.languageCode ?? "en";
}

/** Returns the BCP 47 tag for Intl: the device's when its language matches. */
export function getLocaleTag(language, deviceLocales) {
  const matchingLocale = deviceLocales.find(
    (locale) => locale.languageCode === language,
  );
  return (
    matchingLocale?.languageTag ?? DEFAULT_LOCALE_TAGS[language] ?? language
  );
}
