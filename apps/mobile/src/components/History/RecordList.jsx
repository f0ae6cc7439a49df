import { useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { ItemList } from "@/components/common/ItemList";
import { QueryContent } from "@/components/common/QueryContent";
import { SectionHeading } from "@/components/common/RowGroup";
import { useCategories } from "@/hooks/useCategories";
import { useRecordCards } from "@/hooks/useHistory";
import { useText } from "@/hooks/useText";
import { spacing } from "@/theme/tokens";
import { getRecordCategory } from "@/utils/categories";
import { insertMonthHeadings } from "@/utils/history";
import { RecordCard } from "./RecordCard";

export function RecordList({ filters, header, emptyState }) {
  const { formatMonth } = useText();
  const categories = useCategories();
  const cards = useRecordCards(filters, categories);
  const items = useMemo(
    () => insertMonthHeadings(cards.data ?? []),
    [cards.data],
  );

  const renderItem = useCallback(
    ({ item }) =>
      item.type === "month" ? (
        <SectionHeading title={formatMonth(item.month)} />
      ) : (
        <View style={styles.card}>
          <RecordCard
            card={item.card}
            category={getRecordCategory(item.card, categories)}
          />
        </View>
      ),
    [categories, formatMonth],
  );

  function loadNextPage() {
    if (cards.hasNextPage && !cards.isFetching) cards.fetchNextPage();
  }

  return (
    <ItemList
      items={items}
      renderItem={renderItem}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <QueryContent query={cards}>
          {() => items.length === 0 && emptyState}
        </QueryContent>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  card: { paddingBottom: spacing.sm },
});
