import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCityFollows } from "@/app/memberships/useCityFollows";
import ListRow from "@/components/common/ListRow";
import { listCityNames } from "@/utils/cityFollows";
import { summarizeNames } from "@/utils/summarizeNames";

export default function FollowedCitiesRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { follows, areAlertsOn } = useCityFollows();
  const cities = summarizeNames(listCityNames(follows?.cities ?? []));
  const summaryKey = areAlertsOn ? "memberships.cities.summaryOn" : "memberships.cities.summaryOff";

  return (
    <ListRow
      icon="notifications-outline"
      title={t("memberships.cities.title")}
      subtitle={cities ? t(summaryKey, { cities }) : t("memberships.cities.summaryEmpty")}
      onPress={() => navigation.navigate("FollowedCities")}
    />
  );
}
