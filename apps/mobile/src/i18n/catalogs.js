// Each language is evaluated only when it is selected.
const CATALOG_IMPORTS = {
  en: () => [import("./messages/en.json"), import("./builtIns/en.json")],
  ko: () => [import("./messages/ko.json"), import("./builtIns/ko.json")],
  ja: () => [import("./messages/ja.json"), import("./builtIns/ja.json")],
  zh: () => [import("./messages/zh.json"), import("./builtIns/zh.json")],
  es: () => [import("./messages/es.json"), import("./builtIns/es.json")],
  fr: () => [import("./messages/fr.json"), import("./builtIns/fr.json")],
  de: () => [import("./messages/de.json"), import("./builtIns/de.json")],
  pt: () => [import("./messages/pt.json"), import("./builtIns/pt.json")],
  ru: () => [import("./messages/ru.json"), import("./builtIns/ru.json")],
  vi: () => [import("./messages/vi.json"), import("./builtIns/vi.json")],
};

export async function loadCatalog(language) {
  const [messages, builtIns] = await Promise.all(CATALOG_IMPORTS[language]());
  return { ...messages.default, builtIns: builtIns.default };
}
