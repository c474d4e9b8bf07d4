import { useTranslation } from "react-i18next";

import ApplicantCard from "@/app/jobs/ApplicantCard";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import SectionHeader from "@/components/common/SectionHeader";
import ApplicantListSkeleton from "@/components/jobs/ApplicantListSkeleton";
import { useFormatters } from "@/hooks/useFormatters";
import { usePagedItems } from "@/hooks/usePagedItems";
import { useListPendingApplicationsInfiniteQuery } from "@/store/jobsApi";
import { getErrorMessage } from "@/utils/errorMessages";

function ApplicantList({ job }) {
  const { t } = useTranslation();
  const query = useListPendingApplicationsInfiniteQuery(job.id);
  const applications = usePagedItems(query);
  const hasFailed = applications ? query.isFetchNextPageError : query.isError;

  if (!applications && !hasFailed) {
    return <ApplicantListSkeleton applicantCount={job.applicantCount} />;
  }
  return (
    <>
      {applications?.map((application) => (
        <ApplicantCard
          key={application.id}
          application={application}
          canAssign={job.allowedActions.includes("assign")}
          hasOtherApplicants={job.applicantCount > 1}
        />
      ))}
      {hasFailed && (
        <NoticeBanner
          message={getErrorMessage(query.error, t)}
          actionLabel={t("common.actions.retry")}
          onAction={applications ? query.fetchNextPage : query.refetch}
        />
      )}
      {query.hasNextPage && !hasFailed && (
        <PillButton
          variant="surface"
          label={t("jobs.applicants.showMore")}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}

/** The pending applications of an open `job`, for its owner. */
export default function ApplicantSection({ job }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  return (
    <>
      <SectionHeader
        title={t("jobs.applicants.title", { count: job.applicantCount })}
        caption={`${formatDateTime(job.startAt)} · ${job.venueName}`}
      />
      <ApplicantList job={job} />
    </>
  );
}
