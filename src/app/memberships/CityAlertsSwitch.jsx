import { useTranslation } from "react-i18next";
import { View } from "react-native";

import NotificationsDeniedBanner from "@/app/notifications/NotificationsDeniedBanner";
import SwitchRow from "@/components/common/SwitchRow";

function getSubtitleKey({ isEntitled, isOn, hasCities }) {
  if (!isEntitled) return "memberships.cities.alertsLocked";
  if (!isOn) return "memberships.cities.alertsOff";
  return hasCities ? "memberships.cities.alertsOn" : "memberships.cities.alertsNoCity";
}

export default function CityAlertsSwitch({ isEntitled, isOn, hasCities, onChange, disabled }) {
  const { t } = useTranslation();

  return (
    <View className="gap-3 pt-4">
      <NotificationsDeniedBanner message={t("memberships.cities.notificationsDenied")} />
      <SwitchRow
        icon={isEntitled ? "notifications-outline" : "lock-closed-outline"}
        title={t("memberships.cities.alerts")}
        subtitle={t(getSubtitleKey({ isEntitled, isOn, hasCities }))}
        value={isOn}
        onChange={onChange}
        disabled={disabled}
        className="rounded-card border border-outline px-3.5"
      />
    </View>
  );
}
