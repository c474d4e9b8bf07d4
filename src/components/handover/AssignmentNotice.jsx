import { useTranslation } from "react-i18next";

import NoticeBanner from "@/components/common/NoticeBanner";
import { useNow } from "@/contexts/CurrentTimeContext";
import { useFormatters } from "@/hooks/useFormatters";
import { getCounterpart, hasAttended, isAcknowledgementDue } from "@/utils/assignments";

const APPEARANCES = {
  rejected: { tone: "accent", icon: "alert-circle" },
  checkedIn: { tone: "success", icon: "location" },
  acknowledged: { tone: "success", icon: "checkmark-circle" },
  overdue: { tone: "warning", icon: "alert-circle" },
  unacknowledged: { tone: "info", icon: "hourglass" },
};

function getAttendanceStage(job, now) {
  const { checkedInAt, acknowledgedAt } = job.assignment;
  if (hasAttended(job.assignment)) return null;
  if (checkedInAt) return "checkedIn";
  if (acknowledgedAt) return "acknowledged";
  // The assignee's main button already asks for the acknowledgement.
  if (job.role !== "owner") return null;
  return isAcknowledgementDue(job, now) ? "overdue" : "unacknowledged";
}

/** The rejected claim and the attendance of a job whose status is `assigned`. */
export default function AssignmentNotice({ job }) {
  const { t } = useTranslation();
  const { formatTime, formatUserName } = useFormatters();
  const now = useNow();
  const { checkedInAt, completionRejectionNote } = job.assignment;
  const stages = [completionRejectionNote && "rejected", getAttendanceStage(job, now)];
  const values = {
    name: formatUserName(getCounterpart(job)),
    time: checkedInAt && formatTime(checkedInAt),
    note: completionRejectionNote,
  };

  return stages
    .filter(Boolean)
    .map((stage) => (
      <NoticeBanner
        key={stage}
        message={t(`handover.notices.${job.role}.${stage}`, values)}
        {...APPEARANCES[stage]}
      />
    ));
}
