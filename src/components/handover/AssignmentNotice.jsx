import { useTranslation } from "react-i18next";

import NoticeBanner from "@/components/common/NoticeBanner";
import { useNow } from "@/contexts/CurrentTimeContext";
import { useFormatters } from "@/hooks/useFormatters";
import { getCounterpart, isAcknowledgementDue } from "@/utils/assignments";

const APPEARANCES = {
  rejected: { tone: "accent", icon: "alert-circle" },
  checkedIn: { tone: "success", icon: "location" },
  acknowledged: { tone: "success", icon: "checkmark-circle" },
  overdue: { tone: "warning", icon: "alert-circle" },
  unacknowledged: { tone: "info", icon: "hourglass" },
};

function getAssignmentStage(job, now) {
  const { completionRejectionNote, checkedInAt, acknowledgedAt } = job.assignment;
  if (completionRejectionNote) return "rejected";
  if (checkedInAt) return "checkedIn";
  if (acknowledgedAt) return "acknowledged";
  // The assignee's main button already asks for the acknowledgement.
  if (job.role !== "owner") return null;
  return isAcknowledgementDue(job, now) ? "overdue" : "unacknowledged";
}

/** The latest step of a job whose status is `assigned`. */
export default function AssignmentNotice({ job }) {
  const { t } = useTranslation();
  const { formatTime, formatUserName } = useFormatters();
  const stage = getAssignmentStage(job, useNow());
  const { checkedInAt, completionRejectionNote } = job.assignment;

  if (!stage) return null;
  const message = t(`handover.notices.${job.role}.${stage}`, {
    name: formatUserName(getCounterpart(job)),
    time: checkedInAt && formatTime(checkedInAt),
    note: completionRejectionNote,
  });
  return <NoticeBanner message={message} {...APPEARANCES[stage]} />;
}
