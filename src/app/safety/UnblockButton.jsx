import { useTranslation } from "react-i18next";

import PillButton from "@/components/common/PillButton";
import { useFormatters } from "@/hooks/useFormatters";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useUnblockUserMutation } from "@/store/safetyApi";

/** The remaining props are those of PillButton. */
export default function UnblockButton({ user, ...buttonProps }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const { runMutation, isRunning } = useMutationRunner();
  const [unblockUser] = useUnblockUserMutation();

  function handlePress() {
    runMutation(() => unblockUser(user.id), { successMessage: t("safety.unblock.success") });
  }

  return (
    <PillButton
      label={t("safety.unblock.action")}
      aria-label={t("safety.unblock.actionFor", { name: formatUserName(user) })}
      isLoading={isRunning}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
