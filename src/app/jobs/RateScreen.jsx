import { useTranslation } from "react-i18next";

import JobLoader from "@/app/jobs/JobLoader";
import RateForm from "@/app/jobs/RateForm";
import AppBar from "@/components/common/AppBar";
import FormSkeleton from "@/components/common/FormSkeleton";

/** Rates the other party of the job `jobId`, or edits the user's rating of them. */
export default function RateScreen({ navigation, route }) {
  const { t } = useTranslation();
  const appBar = (
    <AppBar
      title={t("jobs.rate.title")}
      offlineMessage={t("jobs.form.offline")}
      onClose={navigation.goBack}
    />
  );

  return (
    <JobLoader
      jobId={route.params.jobId}
      appBar={appBar}
      skeleton={<FormSkeleton fieldCount={2} />}
    >
      {(job) => <RateForm appBar={appBar} job={job} />}
    </JobLoader>
  );
}
