import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import JobForm from "@/app/jobs/JobForm";
import JobLoader from "@/app/jobs/JobLoader";
import AppBar from "@/components/common/AppBar";
import FormSkeleton from "@/components/common/FormSkeleton";
import { useFormatters } from "@/hooks/useFormatters";
import { selectCurrentUser } from "@/store/sessionSlice";
import { getEditedJobValues, getNewJobValues, getRepeatedJobValues } from "@/utils/jobFormValues";

/**
 * Posts a job, edits the job `jobId`, or posts the job `sourceJobId` again. With `startAt`, the
 * new post is the next hearing of that job.
 */
export default function JobFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const homeCity = useSelector(selectCurrentUser)?.homeCity ?? "";
  const { jobId, sourceJobId, startAt } = route.params ?? {};
  const title = jobId ? t("jobs.form.editTitle") : t("jobs.form.postTitle");
  const appBar = (
    <AppBar title={title} offlineMessage={t("jobs.form.offline")} onClose={navigation.goBack} />
  );

  if (!jobId && !sourceJobId) {
    return <JobForm appBar={appBar} initialValues={getNewJobValues(homeCity)} />;
  }
  return (
    <JobLoader
      jobId={jobId ?? sourceJobId}
      appBar={appBar}
      skeleton={<FormSkeleton fieldCount={5} />}
    >
      {(job) => (
        <JobForm
          appBar={appBar}
          editedJob={jobId ? job : undefined}
          initialValues={
            jobId
              ? getEditedJobValues(job, formatAmount)
              : getRepeatedJobValues(job, formatAmount, startAt)
          }
        />
      )}
    </JobLoader>
  );
}
