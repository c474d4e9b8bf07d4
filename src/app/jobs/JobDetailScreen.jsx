import { useTranslation } from "react-i18next";

import JobDetail from "@/app/jobs/JobDetail";
import JobLoader from "@/app/jobs/JobLoader";
import AppBar from "@/components/common/AppBar";
import JobDetailSkeleton from "@/components/jobs/JobDetailSkeleton";
import { useLiveJob } from "@/hooks/useLiveJob";

export default function JobDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  useLiveJob(jobId);

  return (
    <JobLoader
      jobId={jobId}
      appBar={<AppBar title={t("jobs.detail.title")} onBack={navigation.goBack} />}
      skeleton={<JobDetailSkeleton />}
    >
      {(job, refetch) => <JobDetail key={job.id} job={job} onRefresh={refetch} />}
    </JobLoader>
  );
}
