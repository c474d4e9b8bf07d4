import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import ConfirmDialog from "@/components/common/ConfirmDialog";
import NoticeBanner from "@/components/common/NoticeBanner";
import { useFormatters } from "@/hooks/useFormatters";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useBlockUserMutation } from "@/store/safetyApi";
import { useGetUserQuery } from "@/store/usersApi";

function getAssignmentWarning({ currentData, isError }, t) {
  if (isError) return t("safety.block.mayEndAssignments");
  const count = currentData?.activeAssignmentCount;
  return count ? t("safety.block.endsAssignments", { count }) : null;
}

/** Confirms a block. The button waits until it is known whether the block ends an assignment. */
export default function BlockUserDialog({ user, onBlocked, onClose }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const { runMutation, isRunning } = useMutationRunner();
  const [blockUser] = useBlockUserMutation();
  const userQuery = useGetUserQuery(user.id);
  const assignmentWarning = getAssignmentWarning(userQuery, t);

  function handleConfirm() {
    runMutation(() => blockUser(user.id), {
      successMessage: t("safety.block.success"),
      onSuccess: () => {
        onClose();
        onBlocked?.();
      },
    });
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={t("safety.block.title", { name: formatUserName(user) })}
      confirmLabel={t("safety.block.confirm")}
      isLoading={isRunning || userQuery.isFetching}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {assignmentWarning ? <NoticeBanner message={assignmentWarning} /> : null}
      <AppText color="foregroundMuted">{t("safety.block.message")}</AppText>
    </ConfirmDialog>
  );
}
