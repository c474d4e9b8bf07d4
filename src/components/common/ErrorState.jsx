import { useTranslation } from "react-i18next";

import EmptyState from "@/components/common/EmptyState";
import { useIsOffline } from "@/contexts/OfflineContext";
import { getErrorMessage } from "@/utils/errorMessages";

export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <EmptyState
      icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
      title={t("common.loadFailed")}
      message={getErrorMessage(error, t)}
      actionLabel={t("common.actions.retry")}
      onAction={onRetry}
    />
  );
}
