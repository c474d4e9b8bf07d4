import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import { useFormatters } from "@/hooks/useFormatters";
import { getCalendarAppearance } from "@/styles/calendarAppearance";

const MAX_MARKER_COUNT = 4;
// Seven columns leave no room for larger digits.
const MAX_FONT_SCALE = 1.3;

function getTextColor({ isSelected, isToday }) {
  if (isSelected) return "onForeground";
  return isToday ? "accent" : "foreground";
}

function DayCell({ dateKey, items = [], isToday, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const activeItems = items.filter(({ state }) => state === "active");
  const markedItems = (activeItems.length > 0 ? activeItems : items).slice(0, MAX_MARKER_COUNT);
  const labelParts = [
    formatDayHeading(dateKey),
    isToday && t("common.days.today"),
    activeItems.length > 0 && t("calendar.jobCount", { count: activeItems.length }),
  ];

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(", ")}
      onPress={() => onSelect(dateKey)}
      className="h-11 flex-1 items-center gap-0.5 active:opacity-60"
    >
      <View
        className={`h-[34px] w-[34px] items-center justify-center overflow-hidden rounded-full ${isSelected ? "bg-foreground" : "bg-surface"}`}
      >
        <AppText
          weight={isToday || isSelected ? "bold" : "medium"}
          color={getTextColor({ isSelected, isToday })}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {Number(dateKey.slice(-2))}
        </AppText>
      </View>
      <View className="flex-row gap-0.5">
        {markedItems.map((item) => (
          <View
            key={item.id}
            className={`h-1.5 w-1.5 rounded-full ${getCalendarAppearance(item).markerClassName}`}
          />
        ))}
      </View>
    </Pressable>
  );
}

export default memo(DayCell);
