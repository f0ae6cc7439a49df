import { Children, Fragment } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/hooks/useTheme";
import { spacing } from "@/theme/tokens";
import { AppText } from "./AppText";
import { Card } from "./Card";

export function SectionHeading({ title, trailing, description }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {description ? (
        <AppText variant="small" tone="muted">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

export function RowGroup({ title, description, children }) {
  const styles = useStyles();
  return (
    <View>
      {title ? (
        <SectionHeading title={title} description={description} />
      ) : null}
      <Card isFlush>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  title: { flexShrink: 1 },
  divider: {
    height: 1,
    marginLeft: spacing.lg,
    backgroundColor: colors.hairline,
  },
}));
