import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { centeredColumn, spacing } from "@/theme/tokens";
import { Backdrop } from "./Backdrop";
import { FormScrollView } from "./FormScrollView";
import { PageHeader } from "./PageHeader";
import { QueryContent } from "./QueryContent";

/**
 * With `query`, `children` is a function of its data. `footer` stays above the
 * keyboard. `hasOwnList` is for content that scrolls by itself.
 */
export function Page({
  title,
  hasBackButton = false,
  actions,
  query,
  footer,
  hasOwnList = false,
  isCompact = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  const content = query ? (
    <QueryContent query={query}>{children}</QueryContent>
  ) : (
    children
  );

  return (
    <View style={[styles.fill, safeAreaPadding]}>
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {(Boolean(title) || hasBackButton) && (
          <PageHeader
            title={title}
            hasBackButton={hasBackButton}
            actions={actions}
          />
        )}
        {hasOwnList ? (
          <View style={styles.list}>{content}</View>
        ) : (
          <FormScrollView
            contentContainerStyle={[
              styles.content,
              isCompact && styles.compact,
            ]}
          >
            {content}
          </FormScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { ...centeredColumn, flex: 1 },
  content: {
    ...centeredColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  compact: { gap: 6, paddingTop: spacing.sm, paddingBottom: 0 },
  footer: {
    ...centeredColumn,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
