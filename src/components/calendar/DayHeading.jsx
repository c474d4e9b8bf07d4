import { memo } from "react";
import { useTranslation } from "react-i18next";

import SectionHeader from "@/components/common/SectionHeader";
import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { useFormatters } from "@/hooks/useFormatters";

/** The date and the number of its active `items`. */
function DayHeading({ dateKey, items = [] }) {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormatters();
  const isToday = dateKey === useTodayKey();
  const date = formatDayHeading(dateKey);
  const activeCount = items.filter(({ state }) => state === "active").length;

  return (
    <SectionHeader
      title={isToday ? `${t("common.days.today")} · ${date}` : date}
      caption={activeCount > 0 ? t("calendar.jobCount", { count: activeCount }) : undefined}
    />
  );
}

export default memo(DayHeading);
