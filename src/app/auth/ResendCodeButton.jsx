import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import PillButton from "@/components/common/PillButton";
import { useCountdown } from "@/hooks/useCountdown";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useRequestSignInCodeMutation } from "@/store/authApi";

const RESEND_DELAY_SECONDS = 60;

export default function ResendCodeButton({ email, onResent }) {
  const { t } = useTranslation();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const { runMutation, isRunning } = useMutationRunner();
  const [requestSignInCode] = useRequestSignInCodeMutation();

  function handlePress() {
    runMutation(() => requestSignInCode(email), {
      successMessage: t("auth.code.resent"),
      onSuccess: () => {
        restart();
        onResent();
      },
    });
  }

  if (remainingSeconds > 0) {
    return (
      <AppText variant="control" color="foregroundMuted" className="py-3">
        {t("auth.code.resendIn", { seconds: remainingSeconds })}
      </AppText>
    );
  }
  return (
    <PillButton
      variant="secondary"
      size="small"
      icon="refresh"
      label={t("auth.code.resend")}
      isLoading={isRunning}
      onPress={handlePress}
      className="self-start"
    />
  );
}
