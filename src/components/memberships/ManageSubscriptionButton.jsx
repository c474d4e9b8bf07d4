import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import PillButton from "@/components/common/PillButton";
import { showErrorToast } from "@/utils/toasts";

const SUBSCRIPTION_URLS = {
  ios: "https://apps.apple.com/account/subscriptions",
  android: "https://play.google.com/store/account/subscriptions",
};

/** Opens the store that bills the entitlement. Renders nothing for an operator's grant. */
export default function ManageSubscriptionButton({ source }) {
  const { t } = useTranslation();
  const url = SUBSCRIPTION_URLS[source];
  if (!url) return null;

  return (
    <PillButton
      variant="secondary"
      size="small"
      icon="open-outline"
      label={t(`memberships.manage.${source}`)}
      onPress={() =>
        Linking.openURL(url).catch(() => showErrorToast(t("memberships.manage.failed")))
      }
    />
  );
}
