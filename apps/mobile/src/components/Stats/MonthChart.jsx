import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { AppText } from "@/components/common/AppText";
import { Card } from "@/components/common/Card";
import { useContentWidth } from "@/hooks/useContentWidth";
import { useText } from "@/hooks/useText";
import { useTheme } from "@/hooks/useTheme";
import { spacing, typography } from "@/theme/tokens";
import { estimateTextWidth } from "@/utils/textWidth";

const PLOT_HEIGHT = 132;
const VALUE_LABEL_HEIGHT = 18;
const EMPTY_BAR_HEIGHT = 4;
const BAR_WIDTH_RATIO = 0.66;
const MIN_LABEL_GAP = 2;

export function MonthChart({ months }) {
  const { t, formatMonth } = useText();
  const { colors } = useTheme();
  const maxCount = Math.max(1, ...months.map(({ count }) => count));
  const columnPercent = 100 / months.length;

  const columnWidth = (useContentWidth() - 2 * spacing.lg) / months.length;
  const labels = months.map(({ month }) => formatMonth(month, "shortMonth"));
  const areLabelsSlanted = labels.some(
    (label) =>
      estimateTextWidth(label, typography.tab.fontSize) + MIN_LABEL_GAP >
      columnWidth,
  );

  function getBarTop(count) {
    const barHeight = ((PLOT_HEIGHT - VALUE_LABEL_HEIGHT) * count) / maxCount;
    return PLOT_HEIGHT - Math.max(EMPTY_BAR_HEIGHT, barHeight);
  }

  return (
    <Card title={t("stats.perMonth")}>
      <View style={styles.columns}>
        <Svg
          aria-hidden
          width="100%"
          height={PLOT_HEIGHT}
          style={StyleSheet.absoluteFill}
        >
          <Defs>
            <LinearGradient id="barFill" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.actionGradient[0]} />
              <Stop offset="1" stopColor={colors.actionGradient[1]} />
            </LinearGradient>
          </Defs>
          {months.map(({ month, count }, index) => (
            <Rect
              key={month}
              x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
              y={getBarTop(count)}
              width={`${BAR_WIDTH_RATIO * columnPercent}%`}
              height={PLOT_HEIGHT - getBarTop(count)}
              rx={5}
              fill={count > 0 ? "url(#barFill)" : colors.track}
            />
          ))}
        </Svg>
        {months.map(({ month, count }, index) => (
          <View
            key={month}
            accessible
            role="img"
            aria-label={`${formatMonth(month)}: ${t("units.dates", { count })}`}
            style={[styles.column, areLabelsSlanted && styles.tallColumn]}
          >
            <AppText
              variant="tab"
              allowFontScaling={false}
              style={[
                styles.label,
                { top: getBarTop(count) - VALUE_LABEL_HEIGHT },
              ]}
            >
              {count}
            </AppText>
            <AppText
              variant="tab"
              tone="muted"
              allowFontScaling={false}
              style={[
                styles.label,
                areLabelsSlanted ? styles.slantedLabel : styles.monthLabel,
              ]}
            >
              {labels[index]}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  column: { flex: 1, alignItems: "center", height: PLOT_HEIGHT + 22 },
  tallColumn: { height: PLOT_HEIGHT + 42 },
  label: { position: "absolute", width: 54, textAlign: "center" },
  monthLabel: { top: PLOT_HEIGHT + 6 },
  slantedLabel: { top: PLOT_HEIGHT + 17, transform: [{ rotate: "-55deg" }] },
});
