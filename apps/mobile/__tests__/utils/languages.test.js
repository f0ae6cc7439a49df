import { getDeviceLanguage, getLocaleTag, LANGUAGES } from "@/utils/languages";

function buildLocales(languageTags) {
  return languageTags.map((languageTag) => ({
    languageTag,
    languageCode: languageTag.split("-")[0],
  }));
}

test("ten languages are offered", () => {
  expect(LANGUAGES.join(" ")).toBe("en ko ja zh es fr de pt ru vi");
});

test.each([
  [["pt-PT"], "pt"],
  [["zh-TW"], "zh"],
  [["zh-Hant-HK"], "zh"],
  [["it-IT"], "en"],
  [["ko-KR", "en-US"], "ko"],
  [["it-IT", "de-CH", "fr-CH"], "de"],
])("the device languages %j select %s", (tags, expectedLanguage) => {
  expect(getDeviceLanguage(buildLocales(tags))).toBe(expectedLanguage);
});

test("a device locale without a languageCode selects English", () => {
  const locales = [{ languageTag: "und", languageCode: null }];
  expect(getDeviceLanguage(locales)).toBe("en");
});

test.each([
  ["pt", ["pt-PT"], "pt-PT"],
  ["zh", ["zh-TW"], "zh-TW"],
  ["en", ["de-DE", "en-GB"], "en-GB"],
  ["en", ["it-IT"], "en"],
  ["ko", ["en-US"], "ko"],
  ["pt", ["en-US"], "pt-BR"],
  ["zh", ["en-US"], "zh-CN"],
])("%s on a device with %j formats as %s", (language, tags, expectedTag) => {
  expect(getLocaleTag(language, buildLocales(tags))).toBe(expectedTag);
});
