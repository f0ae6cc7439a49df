// A phone build embeds these files through the expo-font config plugin.
const FONT_URLS_BY_WEIGHT = {
  600: require("@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf"),
  700: require("@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf"),
  900: require("@expo-google-fonts/nunito/900Black/Nunito_900Black.ttf"),
};

export function registerFonts() {
  // The browser's equivalent of lineBreakStrategyIOS="hangul-word".
  document.styleSheets[0].insertRule(":lang(ko) { word-break: keep-all }");
  for (const [weight, url] of Object.entries(FONT_URLS_BY_WEIGHT)) {
    const fontFace = new FontFace("Nunito", `url("${url}")`, { weight });
    document.fonts.add(fontFace);
    fontFace.load();
  }
}
