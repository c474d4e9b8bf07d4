import { useTranslation } from "react-i18next";

import CounterpartRow from "@/app/handover/CounterpartRow";
import HandoverCard from "@/app/handover/HandoverCard";
import PaymentCard from "@/app/handover/PaymentCard";
import ReportCard from "@/app/handover/ReportCard";
import Card from "@/components/common/Card";
import NoticeBanner from "@/components/common/NoticeBanner";
import AssignmentNotice from "@/components/handover/AssignmentNotice";
import { isFormerAssignee } from "@/utils/assignments";
import { hasActiveAssignment } from "@/utils/jobStatus";

/**
 * The sections of Job Detail that belong to `job.assignment`. Only the report and the payment
 * outlive an ended assignment.
 */
export default function AssignmentSections({ job, statusSteps, scheduleRow }) {
  const { t } = useTranslation();
  const isActive = hasActiveAssignment(job);

  return (
    <>
      {isFormerAssignee(job) ? (
        <NoticeBanner tone="info" icon="lock-closed" message={t("handover.notices.ended")} />
      ) : null}
      {isActive ? (
        <Card variant="list">
          {statusSteps}
          {scheduleRow}
          <CounterpartRow job={job} />
        </Card>
      ) : null}
      {isActive && job.status === "assigned" ? <AssignmentNotice job={job} /> : null}
      {job.assignment.report ? (
        <>
          <ReportCard job={job} />
          <PaymentCard job={job} />
        </>
      ) : null}
      {isActive ? <HandoverCard job={job} /> : null}
    </>
  );
}
