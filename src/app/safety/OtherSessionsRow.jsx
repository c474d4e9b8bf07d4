import { useTranslation } from "react-i18next";

import ConfirmDialog from "@/components/common/ConfirmDialog";
import ListRow from "@/components/common/ListRow";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useDeleteOtherSessionsMutation } from "@/store/authApi";

export default function OtherSessionsRow() {
  const { t } = useTranslation();
  const dialog = useDisclosure();
  const { runMutation, isRunning } = useMutationRunner();
  const [deleteOtherSessions] = useDeleteOtherSessionsMutation();

  function handleConfirm() {
    runMutation(deleteOtherSessions, {
      successMessage: t("safety.otherSessions.success"),
      onSuccess: dialog.close,
    });
  }

  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title={t("safety.otherSessions.title")}
        onPress={dialog.open}
      />
      <ConfirmDialog
        isVisible={dialog.isVisible}
        title={t("safety.otherSessions.question")}
        message={t("safety.otherSessions.message")}
        confirmLabel={t("safety.otherSessions.confirm")}
        isLoading={isRunning}
        onConfirm={handleConfirm}
        onClose={dialog.close}
      />
    </>
  );
}
