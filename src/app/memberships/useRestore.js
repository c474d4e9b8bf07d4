import { useTranslation } from "react-i18next";

import { useMutationRunner } from "@/hooks/useMutationRunner";
import { STORE_ERROR_CODE, useRestorePurchasesMutation } from "@/store/membershipsApi";
import { showErrorToast, showInfoToast, showSuccessToast } from "@/utils/toasts";

/** Restores the store account's purchases and reports the outcome as a toast. */
export function useRestore({ isAwaitingResult = false, onRestored } = {}) {
  const { t } = useTranslation();
  const [restorePurchases] = useRestorePurchasesMutation();
  const { runMutation, isRunning } = useMutationRunner();

  function handleResult(result) {
    if (result === "nothingToRestore") {
      showInfoToast(t(`memberships.outcomes.${isAwaitingResult ? "stillPending" : result}`));
      return;
    }
    showSuccessToast(t("memberships.outcomes.restored"));
    onRestored?.();
  }

  function handleError(error) {
    if (error.code === STORE_ERROR_CODE) showErrorToast(t("memberships.outcomes.restoreFailed"));
  }

  const options = {
    onSuccess: handleResult,
    onError: handleError,
    silentCodes: [STORE_ERROR_CODE],
  };
  return { restore: () => runMutation(restorePurchases, options), isRestoring: isRunning };
}
