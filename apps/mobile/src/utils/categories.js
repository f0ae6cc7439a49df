import { TIMES_OF_DAY } from "./model";

const DELETED_CATEGORY_EMOJI = "💌";

// In display order.
const CATEGORY_GROUPS = ["favorites", "active", "disabled", "blacklisted"];

export function getCategoryLabel(category, t) {
  return category.name || t(`builtIns.${category.builtInKey}.name`);
}

export function getCategoryTags({ budget, setting, times }, t) {
  const timeTags =
    times.length === TIMES_OF_DAY.length
      ? [t("time.any")]
      : times.map((time) => t(`time.${time}`));
  return [
    t(`budgetTags.${budget}`),
    setting === "either" ? t("setting.eitherTag") : t(`setting.${setting}`),
    ...timeTags,
  ];
}

export function getCategoryGroup(category) {
  if (category.blacklisted) return "blacklisted";
  if (!category.enabled) return "disabled";
  return category.favorite ? "favorites" : "active";
}

export function groupCategories(categories) {
  return CATEGORY_GROUPS.map((group) => ({
    group,
    categories: categories.filter(
      (category) => getCategoryGroup(category) === group,
    ),
  }));
}

/** Returns the record's live category, or its snapshot after a deletion. */
export function getRecordCategory(record, labeledCategories) {
  return (
    labeledCategories.find(({ id }) => id === record.categoryId) ?? {
      id: record.categoryId,
      label: record.categoryNameSnapshot,
      emoji: DELETED_CATEGORY_EMOJI,
    }
  );
}

export function toCategoryOption({ id, label, emoji }) {
  return { value: id, label, emoji };
}
