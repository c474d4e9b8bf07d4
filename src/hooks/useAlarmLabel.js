import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";
import { formatAlarmOffset } from "@/utils/alarmSchedule";

/** Returns `getAlarmLabel(minutesBefore)`: "30 minutes before", or "At the start" for 0. */
export function useAlarmLabel() {
  const { t } = useTranslation();
  const formatters = useFormatters();

  return function getAlarmLabel(minutesBefore) {
    if (minutesBefore === 0) return t("calendar.alarms.atStart");
    return t("calendar.alarms.before", { offset: formatAlarmOffset(minutesBefore, formatters) });
  };
}
