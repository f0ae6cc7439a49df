import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { getCategoryHistory } from "@/db/records";
import { orderIdeaKeys } from "@/utils/ideas";
import { planRecord } from "@/workflows/records";
import { useAction } from "./useAction";
import { useChangeCategory } from "./useCategories";
import { useToday } from "./useClock";
import { useDatabaseQuery } from "./useDatabaseQuery";

export function useSpinResult({ winningSegment, randomValue }, onClose) {
  const { category } = winningSegment;
  const navigation = useNavigation();
  const today = useToday();
  const [ideaIndex, setIdeaIndex] = useState(0);
  const changeCategory = useChangeCategory(onClose);

  const { data: history } = useDatabaseQuery(
    ["records", "categoryHistory", category.id, today],
    (database) => getCategoryHistory(database, category.id, today),
  );
  const ideaKeys = orderIdeaKeys(
    category,
    history?.doneIdeaKeys ?? [],
    randomValue,
  );
  const ideaKey = ideaKeys[ideaIndex] ?? null;

  const plan = useAction({
    perform: planRecord,
    invalidates: ["records"],
    onSuccess(recordId) {
      onClose();
      navigation.navigate("recordEditor", { recordId });
    },
  });

  return {
    category,
    ideaKey,
    lastRecord: history?.lastRecord,
    isPlanning: plan.isPending || plan.isSuccess,
    showNextIdea: () => setIdeaIndex((ideaIndex + 1) % ideaKeys.length),
    planDate: () => plan.run({ category, ideaKey }),
    blacklistCategory: () =>
      changeCategory({ id: category.id, blacklisted: true }),
  };
}
