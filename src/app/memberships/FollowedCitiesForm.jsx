import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import CityAlertsSwitch from "@/app/memberships/CityAlertsSwitch";
import ActionFooter from "@/components/common/ActionFooter";
import DiscardDialog from "@/components/common/DiscardDialog";
import PillButton from "@/components/common/PillButton";
import CityFilterSheet from "@/components/memberships/CityFilterSheet";
import ProvinceList from "@/components/memberships/ProvinceList";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { getKeyboardOverlap } from "@/styles/spacing";
import { areFollowsEqual, buildProvinceRows, toggleCity } from "@/utils/cityFollows";

/** Edits a draft of the followed cities. `cityFollows` is the loaded result of `useCityFollows`. */
export default function FollowedCitiesForm({ cityFollows, provinces, searchText, onClearSearch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isSaving, saveFollows } = cityFollows;
  const savedFollows = cityFollows.follows.cities;
  const [draft, setDraft] = useState(null);
  const [filteredCity, setFilteredCity] = useState(null);

  const cities = draft ?? savedFollows;
  const hasChanges = !areFollowsEqual(cities, savedFollows);
  const discardGuard = useDiscardGuard(hasChanges);
  const filteredFollow = cities.find((follow) => follow.city === filteredCity);
  const rows = useMemo(
    () => buildProvinceRows({ provinces, savedFollows, searchText }),
    [provinces, savedFollows, searchText],
  );

  const handleToggle = useCallback(
    (city) => setDraft((current) => toggleCity(current ?? savedFollows, city)),
    [savedFollows],
  );

  function handleFilterChange(changedFollow) {
    setDraft(cities.map((follow) => (follow === filteredFollow ? changedFollow : follow)));
  }

  function handleAlertsChange(isOn) {
    if (isOn) cityFollows.enableAlerts({ cities });
    else saveFollows({ cities, alertsEnabled: false });
  }

  async function handleSave() {
    const isSaved = await saveFollows(
      { cities },
      { successMessage: t("memberships.cities.saved") },
    );
    if (isSaved && navigation.isFocused()) discardGuard.leaveScreen(navigation.goBack);
  }

  const alertsSwitch = (
    <CityAlertsSwitch
      isEntitled={cityFollows.isEntitled}
      isOn={cityFollows.areAlertsOn}
      hasCities={cities.length > 0}
      onChange={handleAlertsChange}
      disabled={isSaving}
    />
  );
  return (
    <>
      <ProvinceList
        rows={rows}
        follows={cities}
        header={searchText ? null : alertsSwitch}
        onToggle={handleToggle}
        onFilter={setFilteredCity}
        onClearSearch={onClearSearch}
        disabled={isSaving}
      />
      <KeyboardStickyView offset={{ opened: getKeyboardOverlap(insets) }}>
        <ActionFooter>
          <PillButton
            label={t("common.actions.save")}
            onPress={handleSave}
            isLoading={isSaving && hasChanges}
            disabled={!hasChanges}
          />
        </ActionFooter>
      </KeyboardStickyView>
      {filteredFollow ? (
        <CityFilterSheet
          follow={filteredFollow}
          districts={provinces.find((province) => province.name === filteredCity).districts}
          onChange={handleFilterChange}
          onClose={() => setFilteredCity(null)}
        />
      ) : null}
      <DiscardDialog {...discardGuard.dialogProps} />
    </>
  );
}
