import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import DayCell from "@/components/calendar/DayCell";
import MonthHeader from "@/components/calendar/MonthHeader";
import { useTodayKey } from "@/contexts/CurrentTimeContext";
import {
  addMonthsToKey,
  getFirstDateKey,
  getMonthKey,
  listMonthWeeks,
} from "@/utils/calendarDates";

const SWIPE_MIN_DISTANCE = 32;
const SWIPE_MAX_VERTICAL_DISTANCE = 20;

/** Shows the month of `selectedDateKey`. The arrows and a horizontal swipe change the month. */
export default function MonthGrid({ selectedDateKey, itemsByDate, onSelect }) {
  const { t } = useTranslation();
  const todayKey = useTodayKey();
  const monthKey = getMonthKey(selectedDateKey);

  function handleMonthShift(monthCount) {
    const nextMonthKey = addMonthsToKey(monthKey, monthCount);
    onSelect(nextMonthKey === getMonthKey(todayKey) ? todayKey : getFirstDateKey(nextMonthKey));
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_MIN_DISTANCE, SWIPE_MIN_DISTANCE])
    .failOffsetY([-SWIPE_MAX_VERTICAL_DISTANCE, SWIPE_MAX_VERTICAL_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) handleMonthShift(translationX < 0 ? 1 : -1);
    });

  function renderDay(dateKey) {
    if (getMonthKey(dateKey) !== monthKey) return <View key={dateKey} className="flex-1" />;
    return (
      <DayCell
        key={dateKey}
        dateKey={dateKey}
        items={itemsByDate[dateKey]}
        isToday={dateKey === todayKey}
        isSelected={dateKey === selectedDateKey}
        onSelect={onSelect}
      />
    );
  }

  return (
    <View className="rounded-card bg-surface p-1 pb-2">
      <MonthHeader
        monthKey={monthKey}
        onMonthShift={handleMonthShift}
        onTodayPress={() => onSelect(todayKey)}
      />
      <GestureDetector gesture={swipeGesture}>
        <View role="radiogroup" aria-label={t("calendar.month.days")} collapsable={false}>
          {listMonthWeeks(monthKey).map((dateKeys) => (
            <View key={dateKeys[0]} className="flex-row">
              {dateKeys.map(renderDay)}
            </View>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}
