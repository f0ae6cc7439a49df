import { useRecyclingState } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/common/AppText";
import { Touchable } from "@/components/common/Touchable";
import { createThemedStyles } from "@/hooks/useTheme";
import { centeredContent, spacing } from "@/theme/tokens";

/**
 * Reveals one action on a swipe to the left. The list recycles it between items.
 * `isSwipedRef` is true from the start of the drag until the row has closed.
 */
export function SwipeRow({
  itemId,
  isSwipedRef,
  actionLabel,
  onAction,
  children,
}) {
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [itemId]);

  useEffect(() => {
    if (!isSwiped) return;
    const swipeable = swipeableRef.current;
    return () => {
      isSwipedRef.current = false;
      swipeable.reset();
      // reset() leaves the tap gesture on, which cancels the row's presses.
      swipeable.close();
    };
  }, [isSwiped, isSwipedRef]);

  function startSwipe() {
    isSwipedRef.current = true;
    setIsSwiped(true);
  }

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
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  actionArea: { width: 124, backgroundColor: colors.accentFill },
  action: { ...centeredContent, flex: 1, padding: spacing.sm },
}));
