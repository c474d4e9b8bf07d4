import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import { useFormatters } from "@/hooks/useFormatters";
import { selectUpcomingJobs } from "@/store/upcomingJobsSlice";
import { getDateKey } from "@/utils/turkeyTime";

/** Leads from the empty day `dateKey` to the day of the next job or, without one, to open jobs. */
export default function EmptyDayCard({ dateKey, onSelectDate, onBrowseJobs }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const nextItem = useSelector(selectUpcomingJobs)?.find(
    ({ state, startAt }) => state === "active" && getDateKey(startAt) > dateKey,
  );
  const linkProps = nextItem
    ? {
        subtitle: t("calendar.month.nextJob", { time: formatDateTime(nextItem.startAt) }),
        onPress: () => onSelectDate(getDateKey(nextItem.startAt)),
      }
    : { subtitle: t("calendar.browseJobs"), onPress: onBrowseJobs };

  return (
    <Card variant="list">
      <ListRow icon="calendar-clear-outline" title={t("calendar.month.emptyDay")} {...linkProps} />
    </Card>
  );
}
