import { useTranslation } from "react-i18next";

import ActionFooter from "@/components/common/ActionFooter";
import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import CertificatePreview from "@/components/handover/CertificatePreview";
import { useServices } from "@/contexts/ServicesContext";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { renderCertificateHtml } from "@/utils/certificateHtml";

/** Open while it is mounted. */
export default function CertificatePreviewSheet({ certificate, onClose }) {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const { runMutation, isRunning } = useMutationRunner();

  async function sharePdf() {
    await fileSharing.sharePdf({
      fileName: `Yetki belgesi ${certificate.date}.pdf`,
      html: renderCertificateHtml(certificate),
    });
    return { data: null };
  }

  return (
    <Sheet
      isVisible
      isFullHeight
      onClose={onClose}
      title={t("handover.certificate.preview")}
      subtitle={t("handover.certificate.draftNotice")}
      footer={
        <ActionFooter>
          <PillButton
            icon="share-outline"
            label={t("handover.certificate.sharePdf")}
            isLoading={isRunning}
            onPress={() => runMutation(sharePdf)}
          />
        </ActionFooter>
      }
    >
      <CertificatePreview certificate={certificate} />
    </Sheet>
  );
}
