import { readFileSync } from "node:fs";
import path from "node:path";
import { LANGUAGES } from "@/utils/languages";
import { APP_DIRECTORY, getResolvedConfig } from "./expoCli";

const PNG_COLOR_TYPE_RGB = 2;

const { config, infoPlist } = getResolvedConfig();

function getPluginOptions(pluginName) {
  const [, options] = config.plugins.find(([name]) => name === pluginName);
  return options;
}

function readPngHeader(relativePath) {
  const bytes = readFileSync(path.join(APP_DIRECTORY, relativePath));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    colorType: bytes.readUInt8(25),
  };
}

test("disables over-the-air updates", () => {
  expect(config.updates).toEqual({ enabled: false });
});

test.each([
  "extra.eas",
  "android.googleServicesFile",
  "ios.googleServicesFile",
])("configures no hosted service in %s", (propertyPath) => {
  expect(config).not.toHaveProperty(propertyPath);
});

test.each(["ios", "android"])(
  "declares the app's languages on %s",
  (platform) => {
    const { supportedLocales } = getPluginOptions("expo-localization");

    const languages = supportedLocales[platform].map(
      (locale) => locale.split("-")[0],
    );

    expect(languages).toEqual(LANGUAGES);
  },
);

test("embeds the same font files on both platforms", () => {
  const [{ fontDefinitions }] = getPluginOptions("expo-font").android.fonts;

  const androidFileNames = fontDefinitions.map((definition) =>
    path.basename(definition.path),
  );

  expect(infoPlist.UIAppFonts).toEqual(androidFileNames);
});

test("the icon has the App Store's size and no alpha channel", () => {
  expect(readPngHeader(config.icon)).toEqual({
    width: 1024,
    height: 1024,
    colorType: PNG_COLOR_TYPE_RGB,
  });
});
