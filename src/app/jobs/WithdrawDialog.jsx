import { useTranslation } from "react-i18next";

import JobActionDialog from "@/app/jobs/JobActionDialog";
import { useWithdrawApplicationMutation } from "@/store/jobsApi";

export default function WithdrawDialog({ jobId, isVisible, onClose }) {
  const { t } = useTranslation();
  const [withdrawApplication] = useWithdrawApplicationMutation();

  return (
    <JobActionDialog
      isVisible={isVisible}
      onClose={onClose}
      title={t("jobs.withdraw.title")}
      message={t("jobs.application.applyAgainHint")}
      confirmLabel={t("jobs.actions.withdraw")}
      cancelLabel={t("jobs.withdraw.dismiss")}
      successMessage={t("jobs.withdraw.success")}
      sendRequest={() => withdrawApplication({ jobId })}
      isDestructive
    />
  );
}
