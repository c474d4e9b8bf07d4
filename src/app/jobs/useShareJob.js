import { useTranslation } from "react-i18next";

import { useFormatters } from "@/hooks/useFormatters";
import { useSystemActions } from "@/hooks/useSystemActions";

/** Returns `shareJob(job)`, which shares the job's public fields and its deep link. */
export function useShareJob() {
  const { t } = useTranslation();
  const { shareText } = useSystemActions();
  const { formatDayHeading, formatTime, formatMoney } = useFormatters();

  return function shareJob(job) {
    const lines = [
      `${t(`common.jobTypes.${job.type}`)}: ${job.title}`,
      `${job.venueName} · ${job.district}, ${job.city}`,
      // An absolute date, because the message may be read on another day.
      `${formatDayHeading(job.startAt)} · ${formatTime(job.startAt)}`,
      `${t("handover.payment.fee")}: ${formatMoney(job.feeKurus)}`,
      t("handover.shareLink", { url: `yerime://jobs/${job.id}` }),
    ];
    return shareText(lines.join("\n"));
  };
}
