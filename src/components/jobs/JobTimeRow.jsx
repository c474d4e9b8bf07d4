import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import { useFormatters } from "@/hooks/useFormatters";

export default function JobTimeRow({ job, hasVenueName = false }) {
  const { t } = useTranslation();
  const { formatDuration, formatLongDateTime } = useFormatters();
  const duration = formatDuration(job.durationMin);

  return (
    <ListRow
      icon="time-outline"
      title={formatLongDateTime(job.startAt)}
      subtitle={
        hasVenueName ? `${job.venueName} · ${duration}` : t("jobs.detail.duration", { duration })
      }
    />
  );
}
