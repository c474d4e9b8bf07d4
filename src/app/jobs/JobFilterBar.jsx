import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Chip from "@/components/common/Chip";
import ChipRow from "@/components/common/ChipRow";
import DateFilterChip from "@/components/jobs/DateFilterChip";
import OptionFilterChip from "@/components/jobs/OptionFilterChip";
import { useProvinces } from "@/hooks/useProvinces";
import { selectCurrentUser } from "@/store/sessionSlice";
import { getCityOptions, getDistrictOptions, getJobTypeOptions } from "@/utils/jobOptions";
import { showErrorToast } from "@/utils/toasts";

/** Moves the option of `homeCity` to the front and gives it `description`. */
function promoteHomeCity(options, homeCity, description) {
  const homeOption = options.find(({ value }) => value === homeCity);
  return homeOption
    ? [{ ...homeOption, description }, ...options.filter((option) => option !== homeOption)]
    : options;
}

/** The filter chips of Open jobs. A `venue` from the map replaces the city and the district. */
export default function JobFilterBar({ filters, venue, onChange, onClearVenue }) {
  const { t } = useTranslation();
  const { provinces, error, retry } = useProvinces();
  const homeCity = useSelector(selectCurrentUser)?.homeCity;

  async function handleCitySheetOpen() {
    if (!error) return;
    const { isError } = await retry();
    if (isError) showErrorToast(t("jobs.citiesUnavailable"));
  }

  return (
    <ChipRow className="py-2">
      {venue ? (
        <Chip
          label={venue.name}
          icon="location"
          isSelected
          onPress={onClearVenue}
          onClear={onClearVenue}
        />
      ) : (
        <OptionFilterChip
          title={t("jobs.filters.city")}
          unfilteredOption={{ label: t("jobs.filters.allCities") }}
          options={promoteHomeCity(getCityOptions(provinces), homeCity, t("jobs.filters.homeCity"))}
          value={filters.city}
          onOpen={handleCitySheetOpen}
          onChange={(city) => onChange({ city, district: "" })}
        />
      )}
      {filters.city ? (
        <OptionFilterChip
          title={t("jobs.filters.district")}
          unfilteredOption={{ label: t("jobs.filters.allDistricts") }}
          options={getDistrictOptions(provinces, filters.city)}
          value={filters.district}
          onChange={(district) => onChange({ district })}
        />
      ) : null}
      <OptionFilterChip
        title={t("jobs.filters.type")}
        unfilteredOption={{ label: t("jobs.filters.allTypes"), icon: "apps" }}
        options={getJobTypeOptions(t)}
        value={filters.type}
        onChange={(type) => onChange({ type })}
      />
      <DateFilterChip
        dateRange={filters.dateRange}
        onChange={(dateRange) => onChange({ dateRange })}
      />
    </ChipRow>
  );
}
