import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AlarmPresets from "@/app/calendar/AlarmPresets";
import AlarmRow from "@/app/calendar/AlarmRow";
import NotificationsDeniedBanner from "@/app/notifications/NotificationsDeniedBanner";
import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import SectionHeader from "@/components/common/SectionHeader";
import { useNow } from "@/contexts/CurrentTimeContext";
import { CALENDAR_ITEM_LIMITS } from "@/generated/fieldLimits";
import { useAlarmLabel } from "@/hooks/useAlarmLabel";
import { useFormatters } from "@/hooks/useFormatters";
import { selectDefaultReminderMinutes } from "@/store/defaultReminderSlice";
import { getAlarmTime, isAlarmPending } from "@/utils/alarmSchedule";

const MAX_ALARM_COUNT = CALENDAR_ITEM_LIMITS.alarms.maxItems;

/** Returns why no alarm can be added to `item`, or null if one can. */
function getUnavailableReason(item, alarmCount, now) {
  if (item.state !== "active") return item.state;
  if (item.status === "completed") return "completed";
  if (new Date(item.startAt) <= now) return "started";
  return alarmCount >= MAX_ALARM_COUNT ? "limitReached" : null;
}

export default function AlarmSection({ item }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const getAlarmLabel = useAlarmLabel();
  const now = useNow();
  const reminderMinutes = useSelector(selectDefaultReminderMinutes);

  const alarms = item.alarms.filter(({ minutesBefore }) =>
    isAlarmPending(item, minutesBefore, now),
  );
  // In firing order. An alarm at the default reminder's offset replaces that reminder.
  const usedOffsets = [...new Set([reminderMinutes, ...alarms.map((alarm) => alarm.minutesBefore)])]
    .filter((minutesBefore) => isAlarmPending(item, minutesBefore, now))
    .sort((first, second) => second - first);
  const unavailableReason = getUnavailableReason(item, alarms.length, now);
  const canRing = isAlarmPending(item, 0, now);

  function renderRow(minutesBefore) {
    const alarm = alarms.find((candidate) => candidate.minutesBefore === minutesBefore);
    if (alarm) return <AlarmRow key={alarm.id} item={item} alarm={alarm} />;
    return (
      <ListRow
        key="defaultReminder"
        icon="notifications-outline"
        title={getAlarmLabel(minutesBefore)}
        subtitle={`${formatDateTime(getAlarmTime(item, minutesBefore))} · ${t("calendar.defaultReminder.title")}`}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title={t("calendar.alarms.title")}
        caption={
          canRing
            ? t("calendar.alarms.usage", { used: alarms.length, max: MAX_ALARM_COUNT })
            : undefined
        }
      />
      {canRing ? <NotificationsDeniedBanner message={t("calendar.alarms.denied")} /> : null}
      <Card variant="list">
        {usedOffsets.map(renderRow)}
        {unavailableReason ? (
          <AppText variant="caption" className="py-3.5">
            {t(`calendar.alarms.unavailable.${unavailableReason}`, { max: MAX_ALARM_COUNT })}
          </AppText>
        ) : (
          <AlarmPresets item={item} usedOffsets={usedOffsets} />
        )}
      </Card>
    </>
  );
}
