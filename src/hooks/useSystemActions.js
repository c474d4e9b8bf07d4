import { useTranslation } from "react-i18next";

import { useServices } from "@/contexts/ServicesContext";
import { showErrorToast, showSuccessToast } from "@/utils/toasts";

async function reportOutcome(request, { successMessage, failureMessage }) {
  try {
    await request;
    if (successMessage) showSuccessToast(successMessage);
  } catch {
    showErrorToast(failureMessage);
  }
}

/** The `systemActions` service, with each outcome reported as a toast. */
export function useSystemActions() {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const failureMessage = t("errors.unknown");

  return {
    copyText: (text, successMessage) =>
      reportOutcome(systemActions.copyText(text), { successMessage, failureMessage }),
    shareText: (text) => reportOutcome(systemActions.shareText(text), { failureMessage }),
    dialNumber: (phone) =>
      reportOutcome(systemActions.dialNumber(phone), {
        failureMessage: t("handover.contact.callFailed", { phone }),
      }),
  };
}
