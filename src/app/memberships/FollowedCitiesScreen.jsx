import { useState } from "react";
import { useTranslation } from "react-i18next";

import FollowedCitiesForm from "@/app/memberships/FollowedCitiesForm";
import { useCityFollows } from "@/app/memberships/useCityFollows";
import AppBar from "@/components/common/AppBar";
import ErrorState from "@/components/common/ErrorState";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SearchField from "@/components/common/SearchField";
import SkeletonList from "@/components/common/SkeletonList";
import { useProvinces } from "@/hooks/useProvinces";

export default function FollowedCitiesScreen({ navigation }) {
  const { t } = useTranslation();
  const cityFollows = useCityFollows();
  const { provinces, error: provincesError, retry: refetchProvinces } = useProvinces();
  const [searchText, setSearchText] = useState("");
  const isLoaded = cityFollows.follows !== undefined && provinces.length > 0;
  const error = provincesError ?? cityFollows.query.error;

  function handleRetry() {
    refetchProvinces();
    cityFollows.query.refetch();
  }

  return (
    <Screen variant="surface">
      <AppBar title={t("memberships.cities.title")} onBack={navigation.goBack}>
        <SearchField
          placeholder={t("memberships.cities.search")}
          value={searchText}
          onChange={setSearchText}
        />
      </AppBar>
      {isLoaded ? (
        <FollowedCitiesForm
          cityFollows={cityFollows}
          provinces={provinces}
          searchText={searchText}
          onClearSearch={() => setSearchText("")}
        />
      ) : (
        <ScrollContent hasBottomInset>
          {error ? (
            <ErrorState error={error} onRetry={handleRetry} />
          ) : (
            <SkeletonList variant="row" count={8} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
