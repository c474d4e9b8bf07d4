import { useNavigation } from "@react-navigation/native";

import CompletionReportCard from "@/app/handover/CompletionReportCard";
import CounterpartRow from "@/app/handover/CounterpartRow";
import HandoverCard from "@/app/handover/HandoverCard";
import PaymentCard from "@/app/handover/PaymentCard";
import Card from "@/components/common/Card";
import AssignmentNotice from "@/components/handover/AssignmentNotice";
import EndedAssignmentNotice from "@/components/handover/EndedAssignmentNotice";
import { hasActiveAssignment } from "@/utils/jobStatus";

/**
 * The sections of Job Detail that belong to `job.assignment`. Only the report and the payment
 * outlive an ended assignment.
 */
export default function AssignmentSections({ job, statusSteps, scheduleRow }) {
  const navigation = useNavigation();
  const isActive = hasActiveAssignment(job);

  return (
    <>
      {isActive ? (
        <Card variant="list">
          {statusSteps}
          {scheduleRow}
          <CounterpartRow job={job} />
        </Card>
      ) : (
        <EndedAssignmentNotice
          job={job}
          onOpenHistory={() => navigation.navigate("JobHistory", { jobId: job.id })}
        />
      )}
      {isActive && job.status === "assigned" ? <AssignmentNotice job={job} /> : null}
      {job.assignment.report ? (
        <>
          <CompletionReportCard job={job} />
          <PaymentCard job={job} />
        </>
      ) : null}
      {isActive ? <HandoverCard job={job} /> : null}
    </>
  );
}
