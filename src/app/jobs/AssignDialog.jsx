import { useTranslation } from "react-i18next";

import JobActionDialog from "@/app/jobs/JobActionDialog";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import ListRow from "@/components/common/ListRow";
import NoticeBanner from "@/components/common/NoticeBanner";
import VerifiedBadge from "@/components/common/VerifiedBadge";
import { useFormatters } from "@/hooks/useFormatters";
import { useAssignJobMutation } from "@/store/jobsApi";

/** Confirms an assignment, showing the bar and registry number of the applicant. */
export default function AssignDialog({ application, hasOtherApplicants, isVisible, onClose }) {
  const { t } = useTranslation();
  const { formatBarName, formatUserName } = useFormatters();
  const [assignJob] = useAssignJobMutation();
  const { applicant, jobId, hasScheduleConflict } = application;
  const name = formatUserName(applicant);

  return (
    <JobActionDialog
      isVisible={isVisible}
      onClose={onClose}
      title={t("jobs.assign.title", { name })}
      message={hasOtherApplicants ? t("jobs.assign.messageWithOthers") : t("jobs.assign.message")}
      confirmLabel={t("jobs.assign.action")}
      successMessage={t("jobs.assign.success", { name })}
      sendRequest={() => assignJob({ jobId, applicationId: application.id })}
    >
      <ListRow
        leading={<InitialsAvatar user={applicant} />}
        title={formatBarName(applicant)}
        subtitle={t("jobs.assign.registryNumber", { number: applicant.barRegistryNo })}
        trailing={applicant.isVerified && <VerifiedBadge size={20} />}
        className="mt-1 rounded-field border border-outline px-3"
      />
      {hasScheduleConflict && <NoticeBanner message={t("jobs.applicants.scheduleConflict")} />}
    </JobActionDialog>
  );
}
