import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { useIsOffline } from "@/contexts/OfflineContext";

/** Renders nothing while the API is reachable. */
export default function OfflineBar({ message, className = "" }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (!isOffline) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className={`flex-row items-center justify-center gap-2 bg-warning-subtle px-4 py-[7px] ${className}`}
    >
      <Icon name="cloud-offline" size={16} color="warning" />
      <AppText variant="label" color="warning" className="shrink">
        {message ?? t("common.offline")}
      </AppText>
    </View>
  );
}
