import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";

export default function JobTimeRow({ job, hasVenueName = false }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatLongDateTime } = useFormatters();
  const formatStart = useIsNarrowWindow() ? formatDateTime : formatLongDateTime;
  const duration = formatDuration(job.durationMin);

  return (
    <ListRow
      icon="time-outline"
      title={formatStart(job.startAt)}
      subtitle={
        hasVenueName ? `${job.venueName} · ${duration}` : t("jobs.detail.duration", { duration })
      }
    />
  );
}
