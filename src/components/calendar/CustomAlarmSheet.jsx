import { useFormik } from "formik";
import { useTranslation } from "react-i18next";

import ActionFooter from "@/components/common/ActionFooter";
import PillButton from "@/components/common/PillButton";
import SegmentedControl from "@/components/common/SegmentedControl";
import Sheet from "@/components/common/Sheet";
import TextField from "@/components/common/TextField";
import { useNow } from "@/contexts/CurrentTimeContext";
import { ALARM_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useFormatters } from "@/hooks/useFormatters";
import { getAlarmTime, isAlarmPending } from "@/utils/alarmSchedule";
import { bindField } from "@/utils/bindField";

const MINUTES_BY_UNIT = { minutes: 1, hours: 60, days: 24 * 60 };
const MAX_MINUTES_BEFORE = ALARM_INPUT_LIMITS.minutesBefore.maximum;

/** Returns the offset in minutes, or null unless `amount` is a whole number. */
function parseOffset({ amount, unit }) {
  return /^\d+$/.test(amount.trim()) ? Number(amount) * MINUTES_BY_UNIT[unit] : null;
}

/** `onSubmit(minutesBefore)` returns a promise, which the button's spinner waits for. */
export default function CustomAlarmSheet({ item, usedOffsets, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatters();
  const now = useNow();

  function getOffsetError(minutesBefore) {
    if (minutesBefore === null) return t("calendar.customAlarm.notWholeNumber");
    if (minutesBefore > MAX_MINUTES_BEFORE) {
      return t("calendar.customAlarm.tooEarly", { max: formatDuration(MAX_MINUTES_BEFORE) });
    }
    if (!isAlarmPending(item, minutesBefore, now)) return t("errors.codes.alarm_in_past");
    return usedOffsets.includes(minutesBefore) ? t("errors.codes.alarm_duplicate") : null;
  }

  const formik = useFormik({
    initialValues: { amount: "", unit: "minutes" },
    validate(values) {
      const error = getOffsetError(parseOffset(values));
      return error ? { amount: error } : {};
    },
    onSubmit: (values) => onSubmit(parseOffset(values)),
  });

  const minutesBefore = parseOffset(formik.values);
  const hint = getOffsetError(minutesBefore)
    ? t("calendar.customAlarm.jobStart", { time: formatDateTime(item.startAt) })
    : t("calendar.customAlarm.alarmTime", {
        time: formatDateTime(getAlarmTime(item, minutesBefore)),
      });
  const unitOptions = Object.keys(MINUTES_BY_UNIT).map((value) => ({
    value,
    label: t(`calendar.customAlarm.units.${value}`),
  }));

  const footer = (
    <ActionFooter>
      <PillButton
        label={t("calendar.customAlarm.submit")}
        isLoading={formik.isSubmitting}
        onPress={formik.handleSubmit}
      />
    </ActionFooter>
  );

  return (
    <Sheet isVisible onClose={onClose} title={t("calendar.customAlarm.title")} footer={footer}>
      <SegmentedControl
        label={t("calendar.customAlarm.unit")}
        options={unitOptions}
        value={formik.values.unit}
        onChange={(unit) => formik.setFieldValue("unit", unit)}
      />
      <TextField
        {...bindField(formik, "amount")}
        label={t(`calendar.customAlarm.amount.${formik.values.unit}`)}
        hint={hint}
        inputMode="numeric"
        autoFocus
        onSubmitEditing={() => formik.handleSubmit()}
      />
    </Sheet>
  );
}
