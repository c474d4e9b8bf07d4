import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AddFilesButton from "@/app/handover/AddFilesButton";
import AttachmentCard from "@/app/handover/AttachmentCard";
import HandoverScreenLoader from "@/app/handover/HandoverScreenLoader";
import MessageOwnerFooter from "@/app/handover/MessageOwnerFooter";
import { useSharedAttachments } from "@/app/handover/useAttachments";
import ActionFooter from "@/components/common/ActionFooter";
import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import PillButton from "@/components/common/PillButton";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SwitchRow from "@/components/common/SwitchRow";
import CertificateStatusRow from "@/components/handover/CertificateStatusRow";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useUpdateCertificateMutation } from "@/store/handoverApi";
import { selectJobUploads } from "@/store/uploadsSlice";
import { canEditHandover, canRequestHandover } from "@/utils/assignments";
import { hasActiveAssignment } from "@/utils/jobStatus";

function FiledSwitch({ job }) {
  const { t } = useTranslation();
  const [updateCertificate] = useUpdateCertificateMutation();
  const { runMutation, isRunning } = useMutationRunner();

  return (
    <SwitchRow
      icon="bank"
      title={t("handover.certificate.filedSwitch")}
      subtitle={t("handover.certificate.filedHint")}
      value={job.assignment.certificateStatus === "filed"}
      disabled={isRunning}
      onChange={(isFiled) => runMutation(() => updateCertificate({ jobId: job.id, isFiled }))}
    />
  );
}

function CertificateOverview({ job, appBar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signedCopies = useSharedAttachments(job, "certificate");
  const uploads = useSelector((state) => selectJobUploads(state, job.id, "certificate"));
  const { certificateStatus } = job.assignment;
  const canEdit = canEditHandover(job);
  const canRequestCertificate = certificateStatus === "missing" && canRequestHandover(job);

  return (
    <Screen>
      {appBar}
      <ScrollContent hasBottomInset={!canEdit && !canRequestCertificate}>
        <Card variant="list">
          <CertificateStatusRow status={certificateStatus} />
          <AppText className="py-3.5">
            {t(`handover.certificate.guidance.${job.role}.${certificateStatus}`)}
          </AppText>
          {canEdit ? <FiledSwitch job={job} /> : null}
        </Card>
        <AttachmentCard attachments={signedCopies} uploads={uploads} />
        {canEdit ? (
          <AddFilesButton
            jobId={job.id}
            kind="certificate"
            variant="surface"
            label={t("handover.certificate.attach")}
          />
        ) : null}
      </ScrollContent>
      {canEdit ? (
        <ActionFooter>
          <PillButton
            label={t("handover.certificate.prepare")}
            onPress={() => navigation.navigate("CertificateForm", { jobId: job.id })}
          />
        </ActionFooter>
      ) : null}
      {canRequestCertificate ? <MessageOwnerFooter job={job} /> : null}
    </Screen>
  );
}

export default function CertificateScreen({ route }) {
  const { t } = useTranslation();

  return (
    <HandoverScreenLoader
      jobId={route.params.jobId}
      title={t("handover.certificate.shortTitle")}
      isAvailable={hasActiveAssignment}
    >
      {(screenProps) => <CertificateOverview {...screenProps} />}
    </HandoverScreenLoader>
  );
}
