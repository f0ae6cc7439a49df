import { getMonth } from "./days";
import { foldText, splitSearchTerms } from "./text";

/** Category labels are translated, so they are matched here and not in SQL. */
export function createSearchTerms(query, labeledCategories) {
  return splitSearchTerms(query).map((text) => ({
    text,
    categoryIds: labeledCategories
      .filter((category) => foldText(category.label).includes(text))
      .map((category) => category.id),
  }));
}

/** Returns list items: { type: "month" } before each month's { type: "card" }. */
export function insertMonthHeadings(cards) {
  return cards.flatMap((card, index) => {
    const month = getMonth(card.date);
    const cardItem = { type: "card", key: `card:${card.id}`, card };
    const startsMonth =
      index === 0 || getMonth(cards[index - 1].date) !== month;
    return startsMonth
      ? [{ type: "month", key: `month:${month}`, month }, cardItem]
      : [cardItem];
  });
}
