import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import ConfirmDialog from "@/components/common/ConfirmDialog";
import NoticeBanner from "@/components/common/NoticeBanner";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { selectUnsentMessageCount } from "@/store/outboxSlice";
import { signOut } from "@/store/sessionThunks";

export default function SignOutDialog({ isVisible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const unsentMessageCount = useSelector(selectUnsentMessageCount);
  const { runMutation, isRunning } = useMutationRunner();

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      title={t("auth.signOut.question")}
      message={t("auth.signOut.message")}
      confirmLabel={t("auth.signOut.action")}
      isLoading={isRunning}
      onConfirm={() => runMutation(() => dispatch(signOut()))}
      onClose={onClose}
    >
      {unsentMessageCount > 0 ? (
        <NoticeBanner message={t("auth.signOut.unsentMessages", { count: unsentMessageCount })} />
      ) : null}
    </ConfirmDialog>
  );
}
