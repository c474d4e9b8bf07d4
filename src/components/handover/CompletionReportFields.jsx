import { useTranslation } from "react-i18next";
import { View } from "react-native";

import DateTimeField from "@/components/common/DateTimeField";
import FieldError from "@/components/common/FieldError";
import FieldRow from "@/components/common/FieldRow";
import SectionHeader from "@/components/common/SectionHeader";
import TextField from "@/components/common/TextField";
import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { COMPLETION_REPORT_INPUT_LIMITS } from "@/generated/fieldLimits";
import { bindField } from "@/utils/bindField";

function NextHearingFields({ formik }) {
  const { t } = useTranslation();
  const todayKey = useTodayKey();
  const { error, ...dateProps } = bindField(formik, "nextHearingDate");
  const timeProps = bindField(formik, "nextHearingTime");
  const isEmpty = !dateProps.value && !timeProps.value;

  const handleClear = () =>
    formik.setValues({ ...formik.values, nextHearingDate: "", nextHearingTime: "" });

  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t("handover.report.nextHearing")}
        caption={isEmpty ? t("handover.report.optional") : null}
        actionLabel={t("handover.report.clearNextHearing")}
        onAction={isEmpty ? null : handleClear}
      />
      <FieldRow>
        <DateTimeField
          mode="date"
          label={t("handover.report.fields.date")}
          minimumDate={todayKey}
          isInvalid={Boolean(error)}
          {...dateProps}
        />
        <DateTimeField
          mode="time"
          label={t("handover.report.fields.time")}
          isInvalid={Boolean(error)}
          {...timeProps}
        />
      </FieldRow>
      <FieldError message={error} />
    </View>
  );
}

export default function CompletionReportFields({ formik }) {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        label={t("handover.report.fields.summary")}
        placeholder={t("handover.report.summaryPlaceholder")}
        maxLength={COMPLETION_REPORT_INPUT_LIMITS.summary.maxLength}
        multiline
        isOptional
        {...bindField(formik, "summary")}
      />
      <TextField
        label={t("handover.payment.expenses")}
        hint={t("handover.report.expensesHint")}
        inputMode="decimal"
        suffix="₺"
        isOptional
        {...bindField(formik, "expenses")}
      />
      <NextHearingFields formik={formik} />
    </>
  );
}
