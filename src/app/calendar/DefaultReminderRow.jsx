import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import ChoiceRow from "@/components/settings/ChoiceRow";
import { useAlarmLabel } from "@/hooks/useAlarmLabel";
import { defaultReminderChanged, selectDefaultReminderMinutes } from "@/store/defaultReminderSlice";
import { ALARM_PRESET_MINUTES } from "@/utils/alarmSchedule";

/** The Settings row for the reminder that every calendar job gets. */
export default function DefaultReminderRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getAlarmLabel = useAlarmLabel();
  const minutesBefore = useSelector(selectDefaultReminderMinutes);
  const options = [
    ...ALARM_PRESET_MINUTES.map((value) => ({ value, label: getAlarmLabel(value) })),
    { value: null, label: t("calendar.defaultReminder.off") },
  ];

  return (
    <ChoiceRow
      icon="alarm-outline"
      title={t("calendar.defaultReminder.title")}
      options={options}
      value={minutesBefore}
      onChange={(value) => dispatch(defaultReminderChanged(value))}
    />
  );
}
