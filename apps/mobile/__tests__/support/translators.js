import { loadCatalog } from "@/i18n/catalogs";
import { createTranslator } from "@/i18n/translator";

export async function loadTranslator(language, formatNumber = String) {
  return createTranslator(language, await loadCatalog(language), formatNumber);
}
