import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/common/EmptyState";
import ErrorState from "@/components/common/ErrorState";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import { useGetJobQuery } from "@/store/jobsApi";

// A malformed id in a deep link fails validation.
const UNAVAILABLE_CODES = ["not_found", "forbidden", "validation_failed"];

function JobLoadError({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!UNAVAILABLE_CODES.includes(error.code)) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon="briefcase-outline"
      title={t("jobs.detail.unavailableTitle")}
      message={t("jobs.detail.unavailableMessage")}
      actionLabel={t("jobs.detail.backToJobs")}
      onAction={() => navigation.popTo("Tabs", { screen: "Jobs" })}
    />
  );
}

/**
 * Renders the screen `children(job, refetch)` once `jobId` is loaded or cached. Until then it
 * renders `appBar` above `skeleton` or the error.
 */
export default function JobLoader({ jobId, appBar, skeleton, children }) {
  const { currentData: job, isError, error, refetch } = useGetJobQuery(jobId);

  if (job) {
    return children(job, refetch);
  }
  return (
    <Screen>
      {appBar}
      {isError ? (
        <ScrollContent hasBottomInset>
          <JobLoadError error={error} onRetry={refetch} />
        </ScrollContent>
      ) : (
        skeleton
      )}
    </Screen>
  );
}
