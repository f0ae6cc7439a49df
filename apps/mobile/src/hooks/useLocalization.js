import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useCalendars, useLocales } from "expo-localization";
import { useMemo } from "react";
import { loadCatalog } from "@/i18n/catalogs";
import { createFormatters } from "@/i18n/formatters";
import { createTranslator } from "@/i18n/translator";
import { getDeviceLanguage, getLocaleTag } from "@/utils/languages";

export function getCatalogQuery(selectedLanguage, deviceLocales) {
  const language = selectedLanguage ?? getDeviceLanguage(deviceLocales);
  return {
    queryKey: ["catalog", language],
    queryFn: async () => ({ language, catalog: await loadCatalog(language) }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  };
}

// expo-localization numbers Sunday 1; the app numbers Monday 1.
function toIsoWeekday(deviceWeekday) {
  return deviceWeekday === 1 ? 7 : deviceWeekday - 1;
}

/** Returns the value of TextContext, or null until the first catalog is loaded. */
export function useLocalization(selectedLanguage) {
  const deviceLocales = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  const { data } = useQuery(getCatalogQuery(selectedLanguage, deviceLocales));

  return useMemo(() => {
    if (!data) return null;
    const { language, catalog } = data;
    const formatters = createFormatters({
      localeTag: getLocaleTag(language, deviceLocales),
      temperatureUnit: deviceLocales[0].temperatureUnit,
      uses24hourClock,
    });
    return {
      ...formatters,
      language,
      firstWeekday: firstWeekday ? toIsoWeekday(firstWeekday) : 1,
      t: createTranslator(language, catalog, formatters.formatNumber),
    };
  }, [data, deviceLocales, firstWeekday, uses24hourClock]);
}
