import { useTranslation } from "react-i18next";

import NoticeBanner from "@/components/common/NoticeBanner";
import { useFormatters } from "@/hooks/useFormatters";
import { isFormerAssignee } from "@/utils/assignments";

/** Tells the former assignee what they have lost, and the owner that `job` has no substitute. */
export default function EndedAssignmentNotice({ job, onOpenHistory }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const actionProps = { actionLabel: t("handover.history.title"), onAction: onOpenHistory };

  if (isFormerAssignee(job)) {
    const message = t("handover.notices.assignee.ended");
    return <NoticeBanner tone="info" icon="lock-closed" message={message} {...actionProps} />;
  }
  if (job.status !== "open") return null;

  const name = formatUserName(job.assignment.assignee);
  const message = t("handover.notices.owner.ended", { name });
  return <NoticeBanner icon="person-remove" message={message} {...actionProps} />;
}
