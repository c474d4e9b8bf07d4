import { useTranslation } from "react-i18next";

import JobActionDialog from "@/app/jobs/JobActionDialog";
import IconButton from "@/components/common/IconButton";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useDeleteAttachmentMutation } from "@/store/attachmentsApi";

export default function DeleteAttachmentButton({ attachment: { id, jobId, fileName } }) {
  const { t } = useTranslation();
  const [deleteAttachment] = useDeleteAttachmentMutation();
  const dialog = useDisclosure();

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="foregroundMuted"
        label={t("handover.files.delete", { fileName })}
        onPress={dialog.open}
        className="-mr-2.5"
      />
      <JobActionDialog
        isVisible={dialog.isVisible}
        onClose={dialog.close}
        title={t("handover.files.deleteTitle")}
        message={t("handover.files.deleteMessage", { fileName })}
        confirmLabel={t("common.actions.delete")}
        successMessage={t("handover.files.deleted")}
        sendRequest={() => deleteAttachment({ jobId, attachmentId: id })}
        isDestructive
      />
    </>
  );
}
