import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/common/AppText";
import { EmojiDisc } from "@/components/common/EmojiDisc";
import { Touchable } from "@/components/common/Touchable";
import { useOpenLink } from "@/hooks/useExternalApps";
import { useText } from "@/hooks/useText";
import { spacing } from "@/theme/tokens";
import { getWeatherKind, WEATHER_PROVIDER_URL } from "@/utils/weather";

const EMOJIS_BY_KIND = {
  clear: "☀️",
  partlyCloudy: "⛅",
  cloudy: "☁️",
  fog: "🌫️",
  drizzle: "🌦️",
  rain: "🌧️",
  snow: "🌨️",
  thunderstorm: "⛈️",
};

function WeatherLink({ emoji, summary, linkLabel, ...touchableProps }) {
  return (
    <Touchable role="link" style={styles.line} {...touchableProps}>
      <EmojiDisc emoji={emoji} />
      <View style={styles.texts}>
        <AppText variant="smallLabel">{summary}</AppText>
        <AppText variant="caption" tone="accent">
          {linkLabel}
        </AppText>
      </View>
    </Touchable>
  );
}

export const WeatherLine = memo(function WeatherLine({
  city,
  weather,
  isLoading,
}) {
  const { t, formatTemperature } = useText();
  const navigation = useNavigation();
  const openLink = useOpenLink();

  if (!weather) {
    return (
      <WeatherLink
        emoji="🌡️"
        summary={isLoading ? t("weather.loading") : t("weather.unavailable")}
        linkLabel={city ? city.name : t("weather.chooseCity")}
        onPress={() => navigation.navigate("city")}
      />
    );
  }

  const kind = getWeatherKind(weather.weatherCode);
  return (
    <WeatherLink
      emoji={EMOJIS_BY_KIND[kind]}
      summary={[
        t(`weather.kinds.${kind}`),
        formatTemperature(weather.temperatureC),
        city.name,
      ].join(" · ")}
      linkLabel={t("weather.credit")}
      onPress={() => openLink(WEATHER_PROVIDER_URL)}
    />
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 },
});
