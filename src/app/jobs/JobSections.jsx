import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import CalendarItemLink from "@/app/calendar/CalendarItemLink";
import AssignmentSections from "@/app/handover/AssignmentSections";
import ReportSections from "@/app/handover/ReportSections";
import ApplicantSection from "@/app/jobs/ApplicantSection";
import JobVenueRow from "@/app/jobs/JobVenueRow";
import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import SectionHeader from "@/components/common/SectionHeader";
import EndedAssignmentNotice from "@/components/handover/EndedAssignmentNotice";
import JobDescriptionCard from "@/components/jobs/JobDescriptionCard";
import JobOwnerCard from "@/components/jobs/JobOwnerCard";
import JobStatusNotice from "@/components/jobs/JobStatusNotice";
import JobStatusSteps from "@/components/jobs/JobStatusSteps";
import JobTimeRow from "@/components/jobs/JobTimeRow";
import MyApplicationCard from "@/components/jobs/MyApplicationCard";
import MyReviewCard from "@/components/jobs/MyReviewCard";
import ScheduleHintNotice from "@/components/jobs/ScheduleHintNotice";
import { hasActiveAssignment } from "@/utils/jobStatus";

/** What the owner and the assignee see from the assignment on. */
function AssignedJobSections({ job }) {
  const navigation = useNavigation();
  // Once done is claimed, the report matters more than the start time.
  const isStartProminent = job.status === "assigned";

  return (
    <>
      {job.myReview && (
        <MyReviewCard
          review={job.myReview}
          onEdit={() => navigation.navigate("Rate", { jobId: job.id })}
        />
      )}
      <AssignmentSections
        job={job}
        statusSteps={<JobStatusSteps status={job.status} />}
        scheduleRow={isStartProminent && <JobTimeRow job={job} hasVenueName />}
      />
      <Card variant="list">
        {!isStartProminent && <JobTimeRow job={job} />}
        <JobVenueRow job={job} />
        {job.isOnCalendar && <CalendarItemLink jobId={job.id} />}
      </Card>
      <JobDescriptionCard description={job.description} />
    </>
  );
}

function OpenJobProgress({ job }) {
  const { t } = useTranslation();

  return (
    <Card variant="list">
      <JobStatusSteps status={job.status} />
      {job.applicantCount === 0 && (
        <ListRow
          icon="people-outline"
          title={t("jobs.applicants.emptyTitle")}
          subtitle={t("jobs.applicants.emptyMessage")}
        />
      )}
    </Card>
  );
}

/** The post itself, for any user who is not a party to an active assignment. */
function PostedJobSections({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = job.role === "owner";
  const isOwnOpenJob = isOwner && job.status === "open";
  const hasApplicants = isOwnOpenJob && job.applicantCount > 0;

  return (
    <>
      {job.assignment && (
        <EndedAssignmentNotice
          job={job}
          onOpenHistory={() => navigation.navigate("JobHistory", { jobId: job.id })}
        />
      )}
      {isOwnOpenJob && !job.isExpired && <OpenJobProgress job={job} />}
      {hasApplicants && <ApplicantSection job={job} />}
      <ReportSections job={job} />
      {hasApplicants && <SectionHeader title={t("jobs.detail.details")} className="mt-1" />}
      {job.myApplication && job.status !== "cancelled" && <MyApplicationCard job={job} />}
      <Card variant="list">
        <JobTimeRow job={job} />
        <JobVenueRow job={job} />
        {job.isOnCalendar && <CalendarItemLink jobId={job.id} />}
      </Card>
      {job.scheduleHint && <ScheduleHintNotice hint={job.scheduleHint} />}
      <JobDescriptionCard description={job.description} />
      {!isOwner && (
        <JobOwnerCard
          owner={job.owner}
          onPress={() => navigation.navigate("UserProfile", { userId: job.ownerId })}
        />
      )}
    </>
  );
}

/** The scrolling content of Job Detail. */
export default function JobSections({ job }) {
  return (
    <>
      <JobStatusNotice job={job} />
      {hasActiveAssignment(job) ? (
        <AssignedJobSections job={job} />
      ) : (
        <PostedJobSections job={job} />
      )}
    </>
  );
}
