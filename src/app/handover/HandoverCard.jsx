import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import CaseDetailsSummary from "@/components/handover/CaseDetailsSummary";
import CertificateStatusRow from "@/components/handover/CertificateStatusRow";
import { useGetCaseDetailsQuery } from "@/store/handoverApi";
import { selectJobUploads } from "@/store/uploadsSlice";
import { hasCaseDetails } from "@/utils/assignments";
import { countFailedUploads, describeUploads } from "@/utils/attachmentFiles";

function FilesRow({ job, onPress }) {
  const { t } = useTranslation();
  const uploads = useSelector((state) => selectJobUploads(state, job.id));
  const { attachmentCount } = job.assignment;
  const countLabel =
    attachmentCount > 0
      ? t("handover.files.count", { count: attachmentCount })
      : t("handover.files.emptyTitle");

  return (
    <ListRow
      icon="document-attach-outline"
      tone={countFailedUploads(uploads) > 0 ? "accent" : "neutral"}
      title={t("handover.files.title")}
      subtitle={describeUploads(uploads, t) ?? countLabel}
      onPress={onPress}
    />
  );
}

/**
 * Links to the private records. The case details are expanded only while the work is ahead. A
 * completed job omits the records that were skipped, because nobody can add them any more.
 */
export default function HandoverCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caseDetailsQuery = useGetCaseDetailsQuery(job.id);
  const openScreen = (routeName) => navigation.navigate(routeName, { jobId: job.id });
  const caseDetails = caseDetailsQuery.currentData;
  const { certificateStatus } = job.assignment;
  const isAssigned = job.status === "assigned";
  const isCompleted = job.status === "completed";
  const hasSkippedCaseDetails = isCompleted && caseDetails && !hasCaseDetails(caseDetails);
  const hasSkippedCertificate = isCompleted && certificateStatus === "missing";

  return (
    <Card variant="list">
      {isAssigned ? (
        <CaseDetailsSummary
          query={caseDetailsQuery}
          jobRole={job.role}
          onPress={() => openScreen("CaseDetails")}
        />
      ) : null}
      {isAssigned || hasSkippedCaseDetails ? null : (
        <ListRow
          icon="lock-closed-outline"
          title={t("handover.caseDetails.title")}
          subtitle={caseDetails?.fileNumber}
          onPress={() => openScreen("CaseDetails")}
        />
      )}
      {hasSkippedCertificate ? null : (
        <CertificateStatusRow
          status={certificateStatus}
          onPress={() => openScreen("Certificate")}
        />
      )}
      <FilesRow job={job} onPress={() => openScreen("Attachments")} />
    </Card>
  );
}
