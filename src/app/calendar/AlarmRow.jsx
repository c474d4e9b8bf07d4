import { useTranslation } from "react-i18next";

import IconButton from "@/components/common/IconButton";
import ListRow from "@/components/common/ListRow";
import { useAlarmLabel } from "@/hooks/useAlarmLabel";
import { useFormatters } from "@/hooks/useFormatters";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useDeleteAlarmMutation } from "@/store/calendarApi";
import { getAlarmTime } from "@/utils/alarmSchedule";

export default function AlarmRow({ item, alarm }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const getAlarmLabel = useAlarmLabel();
  const [deleteAlarm] = useDeleteAlarmMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const label = getAlarmLabel(alarm.minutesBefore);

  function handleDelete() {
    runMutation(() => deleteAlarm({ jobId: item.id, alarmId: alarm.id }), {
      successMessage: t("calendar.alarms.deleted"),
    });
  }

  return (
    <ListRow
      icon="alarm-outline"
      title={label}
      subtitle={formatDateTime(getAlarmTime(item, alarm.minutesBefore))}
      action={
        <IconButton
          icon="trash-outline"
          color="foregroundMuted"
          label={t("calendar.alarms.delete", { label })}
          isLoading={isRunning}
          onPress={handleDelete}
          className="-mr-3"
        />
      }
    />
  );
}
