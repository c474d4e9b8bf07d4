import { useTranslation } from "react-i18next";

import NoticeBanner from "@/components/common/NoticeBanner";
import { useAutoCompleteCountdown } from "@/hooks/useAutoCompleteCountdown";
import { useFormatters } from "@/hooks/useFormatters";

/** Explains a status in which `job` is closed or waits for someone else. */
export default function JobStatusNotice({ job }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const countdown = useAutoCompleteCountdown(job.autoCompleteAt);
  const { role, status } = job;

  if (status === "cancelled") {
    return (
      <NoticeBanner
        tone="accent"
        icon="close-circle"
        message={t("jobs.detail.notices.cancelled")}
      />
    );
  }
  if (job.isExpired) {
    const message =
      role === "owner" ? t("jobs.detail.notices.expiredOwner") : t("jobs.detail.notices.expired");
    return <NoticeBanner icon="time" message={message} />;
  }
  if (role === "assignee" && status === "done_claimed") {
    const message = t("jobs.detail.notices.awaitingOwner", {
      name: formatUserName(job.owner),
      countdown,
    });
    return <NoticeBanner icon="hourglass" message={message} />;
  }
  if (role === "other" && status !== "open" && !job.myApplication) {
    return <NoticeBanner tone="info" message={t("jobs.detail.notices.closed")} />;
  }
  return null;
}
