import { useTranslation } from "react-i18next";

import ActionFooter from "@/components/common/ActionFooter";
import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import FilterChipGroup from "@/components/memberships/FilterChipGroup";
import { JOB_TYPES } from "@/generated/enums";

/** Narrows `follow` to some job types and some of `districts`. `onChange` receives the new follow. */
export default function CityFilterSheet({ follow, districts, onChange, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet
      isVisible
      title={follow.city}
      subtitle={t("memberships.filter.subtitle")}
      onClose={onClose}
      footer={
        <ActionFooter>
          <PillButton label={t("common.actions.done")} onPress={onClose} />
        </ActionFooter>
      }
    >
      <FilterChipGroup
        title={t("memberships.filter.types")}
        allLabel={t("memberships.filter.allTypes")}
        options={JOB_TYPES.map((type) => ({ value: type, label: t(`common.jobTypes.${type}`) }))}
        values={follow.types}
        onChange={(types) => onChange({ ...follow, types })}
      />
      <FilterChipGroup
        title={t("memberships.filter.districts")}
        allLabel={t("memberships.filter.allDistricts")}
        options={districts.map((district) => ({ value: district, label: district }))}
        values={follow.districts}
        onChange={(selectedDistricts) => onChange({ ...follow, districts: selectedDistricts })}
      />
    </Sheet>
  );
}
