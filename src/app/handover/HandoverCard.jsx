import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import CaseDetailsSummary from "@/components/handover/CaseDetailsSummary";
import CertificateStatusRow from "@/components/handover/CertificateStatusRow";
import { useGetCaseDetailsQuery } from "@/store/handoverApi";
import { selectJobUploads } from "@/store/uploadsSlice";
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

/** Links to the private records. The case details are expanded only while the work is ahead. */
export default function HandoverCard({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const caseDetailsQuery = useGetCaseDetailsQuery(job.id);
  const openScreen = (routeName) => navigation.navigate(routeName, { jobId: job.id });

  return (
    <Card variant="list">
      {job.status === "assigned" ? (
        <CaseDetailsSummary
          query={caseDetailsQuery}
          jobRole={job.role}
          onPress={() => openScreen("CaseDetails")}
        />
      ) : (
        <ListRow
          icon="lock-closed-outline"
          title={t("handover.caseDetails.title")}
          subtitle={caseDetailsQuery.currentData?.fileNumber}
          onPress={() => openScreen("CaseDetails")}
        />
      )}
      <CertificateStatusRow
        status={job.assignment.certificateStatus}
        onPress={() => openScreen("Certificate")}
      />
      <FilesRow job={job} onPress={() => openScreen("Attachments")} />
    </Card>
  );
}
