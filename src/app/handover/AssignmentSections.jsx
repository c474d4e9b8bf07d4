import CounterpartRow from "@/app/handover/CounterpartRow";
import HandoverCard from "@/app/handover/HandoverCard";
import ReportSections from "@/app/handover/ReportSections";
import Card from "@/components/common/Card";
import AssignmentNotice from "@/components/handover/AssignmentNotice";

/** The sections of Job Detail that belong to an active `job.assignment`. */
export default function AssignmentSections({ job, statusSteps, scheduleRow }) {
  return (
    <>
      <Card variant="list">
        {statusSteps}
        {scheduleRow}
        <CounterpartRow job={job} />
      </Card>
      {job.status === "assigned" ? <AssignmentNotice job={job} /> : null}
      <ReportSections job={job} />
      <HandoverCard job={job} />
    </>
  );
}
