import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import ListRow from "@/components/common/ListRow";
import OptionSheet from "@/components/common/OptionSheet";
import { useAlarmLabel } from "@/hooks/useAlarmLabel";
import { useDisclosure } from "@/hooks/useDisclosure";
import { defaultReminderChanged, selectDefaultReminderMinutes } from "@/store/defaultReminderSlice";
import { ALARM_PRESET_MINUTES } from "@/utils/alarmSchedule";

/** The Settings row for the reminder that every calendar job gets. */
export default function DefaultReminderRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const getAlarmLabel = useAlarmLabel();
  const sheet = useDisclosure();
  const minutesBefore = useSelector(selectDefaultReminderMinutes);

  const getLabel = (value) =>
    value === null ? t("calendar.defaultReminder.off") : getAlarmLabel(value);

  return (
    <>
      <ListRow
        icon="alarm-outline"
        title={t("calendar.defaultReminder.title")}
        subtitle={getLabel(minutesBefore)}
        onPress={sheet.open}
      />
      <OptionSheet
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        title={t("calendar.defaultReminder.title")}
        options={[...ALARM_PRESET_MINUTES, null].map((value) => ({
          value,
          label: getLabel(value),
        }))}
        value={minutesBefore}
        onChange={(value) => dispatch(defaultReminderChanged(value))}
      />
    </>
  );
}
