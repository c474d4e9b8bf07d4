import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import JobLoader from "@/app/jobs/JobLoader";
import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SkeletonList from "@/components/common/SkeletonList";

/**
 * Loads `jobId` and renders `children({ job, appBar })` while `isAvailable(job)` holds. The other
 * party can end the assignment at any moment, which replaces the screen's content.
 */
export default function HandoverScreenLoader({ jobId, title, isAvailable, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appBar = <AppBar title={title} onBack={navigation.goBack} />;

  function renderScreen(job) {
    if (isAvailable(job)) return children({ job, appBar });
    return (
      <Screen>
        {appBar}
        <ScrollContent hasBottomInset>
          <EmptyState
            icon="lock-closed-outline"
            title={t("handover.unavailable.title")}
            message={t("handover.unavailable.message")}
            actionLabel={t("handover.unavailable.action")}
            onAction={navigation.goBack}
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <JobLoader jobId={jobId} appBar={appBar} skeleton={<SkeletonList count={2} className="p-4" />}>
      {renderScreen}
    </JobLoader>
  );
}
