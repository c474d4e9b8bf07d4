import { addMinutes } from "date-fns/addMinutes";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Badge from "@/components/common/Badge";
import Card from "@/components/common/Card";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { getCalendarAppearance } from "@/styles/calendarAppearance";
import { canHaveAlarms } from "@/utils/alarmSchedule";
import { getTimeKey } from "@/utils/turkeyTime";

const TABULAR_DIGITS = { fontVariant: ["tabular-nums"] };

function listDetails(item, t) {
  const { state, status, alarms, notes } = item;
  return [
    state === "active" && status === "open" && t("calendar.item.notAssigned"),
    canHaveAlarms(item) &&
      alarms.length > 0 &&
      t("calendar.alarms.count", { count: alarms.length }),
    notes.length > 0 && t("calendar.notes.count", { count: notes.length }),
  ].filter(Boolean);
}

/** @param {{ item: import("@/utils/alarmSchedule").CalendarItem, onPress: (jobId: string) => void }} props */
function CalendarItemCard({ item, onPress }) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const { labelKey, tone, markerClassName } = getCalendarAppearance(item);
  const isActive = item.state === "active";
  const textColor = isActive ? "foreground" : "foregroundMuted";
  const startTime = getTimeKey(item.startAt);
  const endTime = getTimeKey(addMinutes(new Date(item.startAt), item.durationMin));
  const details = listDetails(item, t);
  const labelParts = [
    `${startTime} – ${endTime}`,
    item.title,
    t(labelKey),
    item.venueName,
    ...details,
  ];
  const badge = <Badge label={t(labelKey)} tone={tone} />;
  const detailsText =
    details.length > 0 ? (
      <AppText variant="caption" weight="medium" className="shrink">
        {details.join(" · ")}
      </AppText>
    ) : null;

  return (
    <Card
      aria-label={labelParts.join(", ")}
      onPress={() => onPress(item.id)}
      className="flex-row items-center gap-3"
    >
      <View className="self-start">
        <AppText weight="semibold" color={textColor} style={TABULAR_DIGITS}>
          {startTime}
        </AppText>
        <AppText variant="caption" style={TABULAR_DIGITS}>
          {endTime}
        </AppText>
      </View>
      <View className={`w-[3px] self-stretch rounded-full ${markerClassName}`} />
      <View className="flex-1">
        <AppText
          weight="semibold"
          color={textColor}
          numberOfLines={2}
          className={isActive ? "no-underline" : "line-through"}
        >
          {item.title}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {item.venueName}
        </AppText>
        {isNarrowWindow ? (
          <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {badge}
            {detailsText}
          </View>
        ) : (
          detailsText
        )}
      </View>
      {isNarrowWindow ? null : badge}
    </Card>
  );
}

export default memo(CalendarItemCard);
