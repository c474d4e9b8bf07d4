import { useTranslation } from "react-i18next";

import ManageSubscriptionButton from "@/components/memberships/ManageSubscriptionButton";
import StatusCard from "@/components/memberships/StatusCard";
import TermPicker from "@/components/memberships/TermPicker";
import TermPickerSkeleton from "@/components/memberships/TermPickerSkeleton";
import { useIsOffline } from "@/contexts/OfflineContext";

/**
 * The terms of the selected membership, or the reason why there are none. `activeSource` is set
 * while the user has it. The remaining props are those of TermPicker.
 */
export default function PaywallOffer({ activeSource, isLoading, ...pickerProps }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  if (activeSource) {
    return (
      <StatusCard
        icon="checkmark"
        tone="success"
        title={t("memberships.paywall.alreadyActive")}
        message={t(`memberships.sources.${activeSource}`)}
      >
        <ManageSubscriptionButton source={activeSource} />
      </StatusCard>
    );
  }
  if (pickerProps.products.length > 0) return <TermPicker {...pickerProps} />;
  if (isLoading) return <TermPickerSkeleton />;

  const reason = isOffline ? "offline" : "unavailable";
  return (
    <StatusCard
      icon={isOffline ? "cloud-offline-outline" : "storefront-outline"}
      title={t(`memberships.paywall.${reason}Title`)}
      message={t(`memberships.paywall.${reason}Message`)}
    />
  );
}
