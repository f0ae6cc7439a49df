import { useRecyclingState } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { createThemedStyles } from "@/hooks/useTheme";
import { centeredContent, spacing } from "@/theme/tokens";

/** Reveals one action on a swipe to the left. The list recycles it between items. */
export function SwipeRow({ itemId, actionLabel, onAction, children }) {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [itemId]);

  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => {
      swipeable.reset();
      // reset() leaves the tap gesture on, which cancels the row's presses.
      swipeable.close();
    };
  }, [isSwiped]);

  function runAction() {
    setIsSwiped(false);
    onAction();
  }

  function renderAction() {
    return (
      <View style={styles.actionArea}>
        {isSwiped && (
          <Touchable style={styles.action} onPress={runAction}>
            <AppText variant="smallLabel" tone="onAccent" isCentered>
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      {children}
      {/* Keeps the end of a swipe from pressing a control of the row. */}
      {isSwiped && <View style={StyleSheet.absoluteFill} />}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actionArea: { width: 124, backgroundColor: colors.accentFill },
  action: { ...centeredContent, flex: 1, padding: spacing.sm },
}));
