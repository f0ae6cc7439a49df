import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import {
  countRecordsByDay,
  getOnThisDayCard,
  HISTORY_PAGE_SIZE,
  listDeletedCategories,
  listPlaceSuggestions,
  listRecordCards,
} from "@/db/history";
import { getRecordCategory } from "@/utils/categories";
import { createSearchTerms } from "@/utils/history";
import { useToday } from "./useClock";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useServices } from "./useServices";

function flattenPages({ pages }) {
  return pages.flat();
}

/** `filters` are those of listRecordCards(), with `query` as typed. */
export function useRecordCards({ query = "", ...filters }, categories) {
  const { database } = useServices();
  const cardFilters = {
    ...filters,
    searchTerms: createSearchTerms(query, categories),
  };
  return useInfiniteQuery({
    queryKey: ["records", "cards", cardFilters],
    queryFn: ({ pageParam }) =>
      listRecordCards(database, cardFilters, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) =>
      page.length === HISTORY_PAGE_SIZE ? page.at(-1) : null,
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** Returns the deleted categories that still have records. */
export function useDeletedCategories() {
  const { data = [] } = useDatabaseQuery(
    ["records", "deletedCategories"],
    listDeletedCategories,
  );
  return data.map((row) => getRecordCategory(row, []));
}

export function useRecordCountsByDay(month) {
  return useDatabaseQuery(["records", "countsByDay", month], (database) =>
    countRecordsByDay(database, month),
  ).data;
}

export function useOnThisDayCard() {
  const today = useToday();
  return useDatabaseQuery(["records", "onThisDay", today], (database) =>
    getOnThisDayCard(database, today),
  ).data;
}

export function usePlaceSuggestions(query) {
  const { data = [] } = useDatabaseQuery(
    ["placeSuggestions", query],
    (database) => listPlaceSuggestions(database, query),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  return data.filter((placeName) => placeName !== query.trim());
}
