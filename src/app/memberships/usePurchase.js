import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useMutationRunner } from "@/hooks/useMutationRunner";
import { REFUSAL_CODES } from "@/services/billing/createBilling";
import { STORE_ERROR_CODE, usePurchaseProductMutation } from "@/store/membershipsApi";
import { showSuccessToast } from "@/utils/toasts";

// By result or error code. While `isAwaitingResult`, buying again could charge the user twice.
const NOTICES = {
  pending: { tone: "warning", messageKey: "pending", isAwaitingResult: true },
  unconfirmed: { tone: "warning", messageKey: "unconfirmed", isAwaitingResult: true },
  cancelled: { tone: "info", messageKey: "cancelled" },
  [STORE_ERROR_CODE]: { tone: "accent", messageKey: "purchaseFailed" },
  receipt_invalid: { tone: "accent", messageKey: "receiptInvalid" },
  purchase_owned_by_other_user: { tone: "accent", messageKey: "otherAccount" },
};

/** `notices` holds, by entitlement, the outcome of a purchase that has not granted it. */
export function usePurchase({ onPurchased }) {
  const { t } = useTranslation();
  const [purchaseProduct] = usePurchaseProductMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const [notices, setNotices] = useState({});

  function purchase({ id, entitlement }) {
    const setNotice = (notice) => setNotices((current) => ({ ...current, [entitlement]: notice }));

    function handleResult(result) {
      setNotice(NOTICES[result]);
      if (result !== "purchased") return;

      const name = t(`memberships.products.${entitlement}.name`);
      showSuccessToast(t("memberships.outcomes.purchased", { name }));
      onPurchased();
    }

    setNotice(undefined);
    return runMutation(() => purchaseProduct(id), {
      onSuccess: handleResult,
      onError: (error) => setNotice(NOTICES[error.code]),
      silentCodes: [STORE_ERROR_CODE, ...REFUSAL_CODES],
    });
  }

  return { purchase, isPurchasing: isRunning, notices };
}
