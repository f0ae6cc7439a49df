import { useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/theme/tokens";

// Scroll anchoring would hide an item that is inserted at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

/** The virtualized list of a tab. Each of `items` has a `key` and a `type`. */
export function ItemList({ items, ...listProps }) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
