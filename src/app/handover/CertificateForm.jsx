import { useFormik } from "formik";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import CertificatePreviewSheet from "@/app/handover/CertificatePreviewSheet";
import ActionFooter from "@/components/common/ActionFooter";
import DiscardDialog from "@/components/common/DiscardDialog";
import FormScreen from "@/components/common/FormScreen";
import PillButton from "@/components/common/PillButton";
import CertificateFields from "@/components/handover/CertificateFields";
import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { useServices } from "@/contexts/ServicesContext";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useDisclosure } from "@/hooks/useDisclosure";
import { createCertificate } from "@/utils/certificateContent";
import { CERTIFICATE_FIELD_LIMITS, getCertificateFormValues } from "@/utils/certificateForm";
import { buildTextFormSchema } from "@/utils/textFormSchema";

/** The values identify a client, so they exist only in this component's state and in the PDF. */
export default function CertificateForm({ job, owner, caseDetails, appBar }) {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const todayKey = useTodayKey();
  const preview = useDisclosure();
  const formik = useFormik({
    initialValues: getCertificateFormValues({ job, owner, caseDetails }),
    validationSchema: buildTextFormSchema(CERTIFICATE_FIELD_LIMITS, t),
    onSubmit: async () => preview.open(),
  });
  const discardGuard = useDiscardGuard(formik.dirty);
  const { values } = formik;
  const hasVisibleErrors = formik.submitCount > 0 && !formik.isValid;

  useEffect(() => () => fileSharing.deleteCachedFiles(), [fileSharing]);

  return (
    <FormScreen
      appBar={appBar}
      footer={
        <ActionFooter
          caption={t(
            hasVisibleErrors ? "errors.codes.validation_failed" : "handover.certificate.blankHint",
          )}
        >
          <PillButton label={t("handover.certificate.preview")} onPress={formik.submitForm} />
        </ActionFooter>
      }
    >
      <CertificateFields formik={formik} owner={owner} assignment={job.assignment} />
      {preview.isVisible ? (
        <CertificatePreviewSheet
          certificate={createCertificate({
            values,
            owner,
            assignee: job.assignment.assignee,
            issuedAt: todayKey,
          })}
          onClose={preview.close}
        />
      ) : null}
      <DiscardDialog
        {...discardGuard.dialogProps}
        message={t("handover.certificate.discardMessage")}
      />
    </FormScreen>
  );
}
