import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import JobStatusBadge from "@/components/common/JobStatusBadge";
import SectionHeader from "@/components/common/SectionHeader";
import { getApplicationDisplayStatus } from "@/utils/jobStatus";

function getHint(job, status, t) {
  if (job.allowedActions.includes("apply")) return t("jobs.application.applyAgainHint");
  if (status === "pending") return t("jobs.application.pendingHint");
  if (status === "rejected") return t("jobs.application.rejectedHint");
  return null;
}

/** The user's own application to `job`. */
export default function MyApplicationCard({ job }) {
  const { t } = useTranslation();
  const { message } = job.myApplication;
  const status = getApplicationDisplayStatus(job, job.myApplication.status);
  const hint = getHint(job, status, t);

  return (
    <Card className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <SectionHeader title={t("jobs.application.title")} />
        <JobStatusBadge status={status} />
      </View>
      {message ? <AppText>{message}</AppText> : null}
      {hint && <AppText variant="caption">{hint}</AppText>}
    </Card>
  );
}
