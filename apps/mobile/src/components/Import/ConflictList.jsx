import { useState } from "react";
import { AppText } from "@/components/common/AppText";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { RadioRow } from "@/components/common/OptionSheet";
import { RowGroup } from "@/components/common/RowGroup";
import { useCategories } from "@/hooks/useCategories";
import { useText } from "@/hooks/useText";
import { getRecordCategory } from "@/utils/categories";

const PAGE_SIZE = 20;
const SIDES = ["local", "incoming"];

function describeRecord(record, categories, { t, formatDay }) {
  const summaryParts = [
    getRecordCategory(record, categories).label,
    formatDay(record.date, "medium"),
    t(`status.${record.status}`),
    record.placeName,
    record.rating && t("units.stars", { count: record.rating }),
    record.photoCount && t("units.photos", { count: record.photoCount }),
  ];
  return [summaryParts.filter(Boolean).join(" · "), record.note]
    .filter(Boolean)
    .join("\n");
}

/** `choices` maps a record id to "local" or "incoming". */
export function ConflictList({ conflicts, choices, onChoose }) {
  const text = useText();
  const { t } = text;
  const categories = useCategories();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <>
      <Card title={t("import.conflicts", { count: conflicts.length })}>
        <AppText variant="small" tone="muted">
          {t("import.conflictsHint")}
        </AppText>
      </Card>
      {conflicts.slice(0, visibleCount).map((conflict) => (
        <RowGroup key={conflict.recordId}>
          {SIDES.map((side) => (
            <RadioRow
              key={side}
              label={t(`import.sides.${side}`)}
              detail={describeRecord(conflict[side], categories, text)}
              isSelected={choices.get(conflict.recordId) === side}
              onPress={() => onChoose(conflict.recordId, side)}
            />
          ))}
        </RowGroup>
      ))}
      {visibleCount < conflicts.length && (
        <Button
          variant="plain"
          label={t("import.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
