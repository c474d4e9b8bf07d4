import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCityFollows } from "@/app/memberships/useCityFollows";
import Badge from "@/components/common/Badge";
import PillButton from "@/components/common/PillButton";
import { toggleCity } from "@/utils/cityFollows";

/** Offers to follow `city`, and then to turn its alerts on. */
export default function FollowCityButton({ city }) {
  const { t } = useTranslation();
  const { follows, areAlertsOn, isSaving, saveFollows, enableAlerts } = useCityFollows();
  if (!follows) return null;

  if (!follows.cities.some((follow) => follow.city === city)) {
    return (
      <PillButton
        icon="notifications-outline"
        label={t("memberships.follow.action", { city })}
        onPress={() => saveFollows({ cities: toggleCity(follows.cities, city) })}
        isLoading={isSaving}
      />
    );
  }

  const statusKey = areAlertsOn ? "memberships.follow.alertsOn" : "memberships.follow.alertsOff";
  return (
    <View aria-live="polite" className="max-w-full items-center gap-3">
      <Badge icon="checkmark" tone="success" label={t(statusKey, { city })} />
      {areAlertsOn ? null : (
        <PillButton
          icon="notifications-outline"
          label={t("memberships.follow.turnOnAlerts")}
          onPress={enableAlerts}
          isLoading={isSaving}
        />
      )}
    </View>
  );
}
