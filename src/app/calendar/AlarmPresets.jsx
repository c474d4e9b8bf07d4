import { useTranslation } from "react-i18next";

import CustomAlarmSheet from "@/components/calendar/CustomAlarmSheet";
import Chip from "@/components/common/Chip";
import ChipRow from "@/components/common/ChipRow";
import Spinner from "@/components/common/Spinner";
import { useAlarmLabel } from "@/hooks/useAlarmLabel";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFormatters } from "@/hooks/useFormatters";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { useCreateAlarmMutation } from "@/store/calendarApi";
import { ALARM_PRESET_MINUTES } from "@/utils/alarmSchedule";

/** Adds an alarm to `item`: at a preset offset that is not in `usedOffsets`, or at a custom one. */
export default function AlarmPresets({ item, usedOffsets }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const getAlarmLabel = useAlarmLabel();
  const customSheet = useDisclosure();
  const { requestPermission } = useNotificationPermission();
  const [createAlarm] = useCreateAlarmMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const presets = ALARM_PRESET_MINUTES.filter(
    (minutesBefore) => !usedOffsets.includes(minutesBefore),
  );

  function handleAdd(minutesBefore) {
    return runMutation(() => createAlarm({ jobId: item.id, minutesBefore }), {
      successMessage: t("calendar.alarms.added"),
      onSuccess() {
        customSheet.close();
        requestPermission();
      },
    });
  }

  return (
    <ChipRow isWrapping className="items-center py-2">
      {presets.map((minutesBefore) => (
        <Chip
          key={minutesBefore}
          icon="add"
          label={formatDuration(minutesBefore)}
          aria-label={t("calendar.alarms.addPreset", { label: getAlarmLabel(minutesBefore) })}
          disabled={isRunning}
          onPress={() => handleAdd(minutesBefore)}
        />
      ))}
      <Chip
        icon="add"
        label={t("calendar.alarms.other")}
        aria-label={t("calendar.alarms.addPreset", { label: t("calendar.alarms.other") })}
        disabled={isRunning}
        onPress={customSheet.open}
      />
      {isRunning ? <Spinner /> : null}
      {customSheet.isVisible ? (
        <CustomAlarmSheet
          item={item}
          usedOffsets={usedOffsets}
          onSubmit={handleAdd}
          onClose={customSheet.close}
        />
      ) : null}
    </ChipRow>
  );
}
