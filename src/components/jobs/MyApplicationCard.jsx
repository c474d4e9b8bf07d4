import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import JobStatusBadge from "@/components/common/JobStatusBadge";
import SectionHeader from "@/components/common/SectionHeader";
import { getApplicationDisplayStatus } from "@/utils/jobStatus";

/** The user's own application to `job`. */
export default function MyApplicationCard({ job }) {
  const { t } = useTranslation();
  const { message } = job.myApplication;
  const status = getApplicationDisplayStatus(job, job.myApplication.status);

  return (
    <Card className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <SectionHeader title={t("jobs.application.title")} />
        <JobStatusBadge status={status} />
      </View>
      {message ? <AppText>{message}</AppText> : null}
      {status === "pending" && (
        <AppText variant="caption">{t("jobs.application.pendingHint")}</AppText>
      )}
      {status === "rejected" && (
        <AppText variant="caption">{t("jobs.application.rejectedHint")}</AppText>
      )}
      {job.allowedActions.includes("apply") && (
        <AppText variant="caption">{t("jobs.application.applyAgainHint")}</AppText>
      )}
    </Card>
  );
}
