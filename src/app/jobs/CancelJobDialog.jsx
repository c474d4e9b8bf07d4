import { useTranslation } from "react-i18next";

import JobActionDialog from "@/app/jobs/JobActionDialog";
import { useFormatters } from "@/hooks/useFormatters";
import { useCancelJobMutation } from "@/store/jobsApi";
import { hasActiveAssignment } from "@/utils/jobStatus";

export default function CancelJobDialog({ job, isVisible, onClose }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const [cancelJob] = useCancelJobMutation();
  const message = hasActiveAssignment(job)
    ? t("jobs.cancel.assignedMessage", { name: formatUserName(job.assignment.assignee) })
    : t("jobs.cancel.openMessage");

  return (
    <JobActionDialog
      isVisible={isVisible}
      onClose={onClose}
      title={t("jobs.cancel.title")}
      message={message}
      confirmLabel={t("jobs.actions.cancel")}
      cancelLabel={t("jobs.cancel.dismiss")}
      successMessage={t("jobs.cancel.success")}
      sendRequest={() => cancelJob({ jobId: job.id })}
      isDestructive
    />
  );
}
