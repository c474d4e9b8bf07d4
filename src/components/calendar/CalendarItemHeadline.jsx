import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Badge from "@/components/common/Badge";
import { useFormatters } from "@/hooks/useFormatters";
import { getCalendarAppearance } from "@/styles/calendarAppearance";

export default function CalendarItemHeadline({ item }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const { labelKey, tone } = getCalendarAppearance(item);
  const isActive = item.state === "active";

  return (
    <View>
      <Badge label={t(labelKey)} tone={tone} className="mb-2 self-start" />
      <AppText
        variant="display"
        color={isActive ? "foreground" : "foregroundMuted"}
        className={isActive ? "no-underline" : "line-through"}
      >
        {formatTimeRange(item.startAt, item.durationMin)}
      </AppText>
      <AppText color="foregroundMuted" numberOfLines={2}>
        {`${item.venueName} · ${item.district}, ${item.city}`}
      </AppText>
    </View>
  );
}
