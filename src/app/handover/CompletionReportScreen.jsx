import { useTranslation } from "react-i18next";

import CompletionReportForm from "@/app/handover/CompletionReportForm";
import HandoverScreenLoader from "@/app/handover/HandoverScreenLoader";
import { hasActiveAssignment } from "@/utils/jobStatus";

export default function CompletionReportScreen({ route }) {
  const { t } = useTranslation();

  return (
    <HandoverScreenLoader
      jobId={route.params.jobId}
      title={t("handover.report.title")}
      isAvailable={hasActiveAssignment}
    >
      {(screenProps) => <CompletionReportForm {...screenProps} />}
    </HandoverScreenLoader>
  );
}
