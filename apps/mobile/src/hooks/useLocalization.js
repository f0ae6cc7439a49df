import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { getCalendars, useLocales } from "expo-localization";
import { loadCatalog } from "@/i18n/catalogs";
import { createFormatters } from "@/i18n/formatters";
import { createTranslator } from "@/i18n/translator";
import { getDeviceLanguage, getLocaleTag } from "@/utils/languages";

async function loadLocalization({ language, localeTag, temperatureUnit }) {
  const catalog = await loadCatalog(language);
  const formatters = createFormatters({
    localeTag,
    temperatureUnit,
    getUses24hourClock: () => getCalendars()[0].uses24hourClock,
  });
  const t = createTranslator(language, catalog, formatters.formatNumber);
  return { ...formatters, language, t };
}

export function getLocalizationQuery(selectedLanguage, deviceLocales) {
  const language = selectedLanguage ?? getDeviceLanguage(deviceLocales);
  const locale = {
    language,
    localeTag: getLocaleTag(language, deviceLocales),
    temperatureUnit: deviceLocales[0].temperatureUnit,
  };
  return {
    queryKey: ["localization", locale],
    queryFn: () => loadLocalization(locale),
    placeholderData: keepPreviousData,
  };
}

/** Returns the value of TextContext, or undefined until a catalog has loaded. */
export function useLocalization(selectedLanguage) {
  return useQuery(getLocalizationQuery(selectedLanguage, useLocales())).data;
}
