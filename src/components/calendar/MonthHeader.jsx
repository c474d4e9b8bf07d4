import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import TextLink from "@/components/common/TextLink";
import { useFormatters } from "@/hooks/useFormatters";
import { getFirstDateKey, WEEKDAYS } from "@/utils/calendarDates";

const MAX_WEEKDAY_FONT_SCALE = 1.3;

export default function MonthHeader({ monthKey, onMonthShift, onTodayPress }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();

  return (
    <View>
      <View className="flex-row items-center pl-3">
        <AppText
          variant="heading"
          role="heading"
          aria-level={2}
          aria-live="polite"
          className="flex-1"
        >
          {formatMonth(getFirstDateKey(monthKey))}
        </AppText>
        <TextLink
          role="button"
          label={t("common.days.today")}
          onPress={onTodayPress}
          className="px-1"
        />
        <IconButton
          icon="chevron-back"
          label={t("calendar.month.previous")}
          onPress={() => onMonthShift(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label={t("calendar.month.next")}
          onPress={() => onMonthShift(1)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1.5">
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            maxFontSizeMultiplier={MAX_WEEKDAY_FONT_SCALE}
            className="flex-1 text-center"
          >
            {t(`calendar.weekdays.${weekday}`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}
