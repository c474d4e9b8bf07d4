import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Chip from "@/components/common/Chip";
import ChipRow from "@/components/common/ChipRow";
import DateTimeField from "@/components/common/DateTimeField";
import FieldError from "@/components/common/FieldError";
import FieldRow from "@/components/common/FieldRow";
import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { bindField } from "@/utils/bindField";
import { addDaysToKey } from "@/utils/turkeyTime";

const SUGGESTED_DAY_COUNT = 8;

function DateSuggestions({ value, onChange }) {
  const { t } = useTranslation();
  const todayKey = useTodayKey();
  const { formatRelativeDay } = useFormatters();
  const dateKeys = Array.from({ length: SUGGESTED_DAY_COUNT }, (_, offset) =>
    addDaysToKey(todayKey, offset),
  );

  return (
    <ChipRow role="radiogroup" aria-label={t("jobs.form.suggestedDates")} className="-mx-4">
      {dateKeys.map((dateKey) => (
        <Chip
          key={dateKey}
          role="radio"
          label={formatRelativeDay(dateKey)}
          isSelected={dateKey === value}
          onPress={() => onChange(dateKey)}
        />
      ))}
    </ChipRow>
  );
}

/** The date and time of the job form. A form that opens without a date suggests the next days. */
export default function JobStartFields({ formik }) {
  const { t } = useTranslation();
  const areFieldsStacked = useIsNarrowWindow();
  const { error: dateError, ...dateField } = bindField(formik, "date");
  const timeField = bindField(formik, "time");
  // A start in the past concerns both fields, and is reported as soon as it is picked.
  const startError = dateField.value ? formik.errors.date : undefined;

  const dateFooter = (
    <>
      <FieldError message={startError} />
      {formik.initialValues.date === "" && (
        <DateSuggestions value={dateField.value} onChange={dateField.onChange} />
      )}
    </>
  );

  return (
    <View className="gap-1.5">
      <FieldRow>
        <View className="gap-1.5">
          <DateTimeField
            {...dateField}
            mode="date"
            label={t("jobs.form.date")}
            error={startError ? undefined : dateError}
            isInvalid={Boolean(startError)}
          />
          {areFieldsStacked && dateFooter}
        </View>
        <DateTimeField {...timeField} mode="time" label={t("jobs.form.time")} />
      </FieldRow>
      {!areFieldsStacked && dateFooter}
    </View>
  );
}
