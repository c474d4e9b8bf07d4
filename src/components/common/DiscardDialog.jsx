import { useTranslation } from "react-i18next";

import ConfirmDialog from "@/components/common/ConfirmDialog";

/** Takes the `dialogProps` of `useDiscardGuard`. */
export default function DiscardDialog(dialogProps) {
  const { t } = useTranslation();

  return (
    <ConfirmDialog
      title={t("common.discard.title")}
      message={t("common.discard.message")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      isDestructive
      {...dialogProps}
    />
  );
}
