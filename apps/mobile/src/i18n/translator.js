import { I18n } from "i18n-js";
import { de, en, es, fr, ja, ko, pt_PT as pt, ru, vi, zh } from "make-plural";

// CLDR's Brazilian rule gives "0 foto", but everyday usage is "0 fotos".
export const PLURAL_RULES = { de, en, es, fr, ja, ko, pt, ru, vi, zh };

/** Returns t(key, params). `params.count` selects the plural form. */
export function createTranslator(language, catalog, formatNumber) {
  const i18n = new I18n({ [language]: catalog }, { locale: language });

  i18n.pluralization.register(language, (_i18n, count) => [
    PLURAL_RULES[language](count),
    "other",
  ]);
  // One pass: the default would substitute placeholders inside users' text.
  i18n.interpolate = (_i18n, message, params) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name) =>
      name === "count" ? formatNumber(params.count) : params[name],
    );

  return (key, params) => i18n.t(key, params);
}
