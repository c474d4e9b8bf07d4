import { useState } from "react";
import { useTranslation } from "react-i18next";

import DateTimeField from "@/components/common/DateTimeField";
import FieldRow from "@/components/common/FieldRow";
import PillButton from "@/components/common/PillButton";
import { useTodayKey } from "@/contexts/CurrentTimeContext";

/** Picks a range of days. Moving one end past the other moves both, so the range stays valid. */
export default function DateRangeForm({ initialRange, onSubmit }) {
  const { t } = useTranslation();
  const todayKey = useTodayKey();
  const [firstDay, setFirstDay] = useState(initialRange?.firstDay ?? todayKey);
  const [lastDay, setLastDay] = useState(initialRange?.lastDay ?? todayKey);

  function handleFirstDayChange(dateKey) {
    setFirstDay(dateKey);
    if (dateKey > lastDay) setLastDay(dateKey);
  }

  function handleLastDayChange(dateKey) {
    setLastDay(dateKey);
    if (dateKey < firstDay) setFirstDay(dateKey);
  }

  return (
    <>
      <FieldRow>
        <DateTimeField
          mode="date"
          label={t("jobs.filters.firstDay")}
          minimumDate={todayKey}
          value={firstDay}
          onChange={handleFirstDayChange}
        />
        <DateTimeField
          mode="date"
          label={t("jobs.filters.lastDay")}
          minimumDate={todayKey}
          value={lastDay}
          onChange={handleLastDayChange}
        />
      </FieldRow>
      <PillButton
        label={t("jobs.filters.applyRange")}
        onPress={() => onSubmit({ firstDay, lastDay })}
        className="mt-2"
      />
    </>
  );
}
