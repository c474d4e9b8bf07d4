import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import CertificateForm from "@/app/handover/CertificateForm";
import HandoverScreenLoader from "@/app/handover/HandoverScreenLoader";
import ErrorState from "@/components/common/ErrorState";
import FormSkeleton from "@/components/common/FormSkeleton";
import Screen from "@/components/common/Screen";
import { useGetCaseDetailsQuery } from "@/store/handoverApi";
import { selectCurrentUser } from "@/store/sessionSlice";
import { canEditHandover } from "@/utils/assignments";
import { hasActiveAssignment } from "@/utils/jobStatus";

const canPrepareCertificate = (job) => canEditHandover(job) && hasActiveAssignment(job);

/** Waits for the data that prefills the form. */
function PrefilledCertificateForm({ job, appBar }) {
  const owner = useSelector(selectCurrentUser);
  const { currentData: caseDetails, isError, error, refetch } = useGetCaseDetailsQuery(job.id);

  if (owner && caseDetails) {
    return <CertificateForm job={job} owner={owner} caseDetails={caseDetails} appBar={appBar} />;
  }
  return (
    <Screen>
      {appBar}
      {isError ? <ErrorState error={error} onRetry={refetch} /> : <FormSkeleton fieldCount={5} />}
    </Screen>
  );
}

export default function CertificateFormScreen({ route }) {
  const { t } = useTranslation();

  return (
    <HandoverScreenLoader
      jobId={route.params.jobId}
      title={t("handover.certificate.prepare")}
      isAvailable={canPrepareCertificate}
    >
      {(screenProps) => <PrefilledCertificateForm {...screenProps} />}
    </HandoverScreenLoader>
  );
}
