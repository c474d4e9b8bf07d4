import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chip from "@/components/common/Chip";
import ChipRow from "@/components/common/ChipRow";
import DateTimeField from "@/components/common/DateTimeField";
import FieldError from "@/components/common/FieldError";
import FieldRow from "@/components/common/FieldRow";
import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { useFormatters } from "@/hooks/useFormatters";
import { bindField } from "@/utils/bindField";
import { addDaysToKey } from "@/utils/turkeyTime";

const SUGGESTED_DAY_COUNT = 8;

function DateSuggestions({ onSelect }) {
  const todayKey = useTodayKey();
  const { formatRelativeDay } = useFormatters();
  const dateKeys = Array.from({ length: SUGGESTED_DAY_COUNT }, (_, offset) =>
    addDaysToKey(todayKey, offset),
  );

  return (
    <ChipRow className="-mx-4">
      {dateKeys.map((dateKey) => (
        <Chip key={dateKey} label={formatRelativeDay(dateKey)} onPress={() => onSelect(dateKey)} />
      ))}
    </ChipRow>
  );
}

/** The date and time of the job form. While the date is empty, one tap picks a near day. */
export default function JobStartFields({ formik }) {
  const { t } = useTranslation();
  const { error: dateError, ...dateField } = bindField(formik, "date");
  const timeField = bindField(formik, "time");
  // A start in the past concerns both fields, and is reported as soon as it is picked.
  const startError = dateField.value ? formik.errors.date : undefined;

  return (
    <View className="gap-1.5">
      <FieldRow>
        <DateTimeField
          {...dateField}
          mode="date"
          label={t("jobs.form.date")}
          error={startError ? undefined : dateError}
          isInvalid={Boolean(startError)}
        />
        <DateTimeField {...timeField} mode="time" label={t("jobs.form.time")} />
      </FieldRow>
      <FieldError message={startError} />
      {dateField.value === "" && <DateSuggestions onSelect={dateField.onChange} />}
    </View>
  );
}
