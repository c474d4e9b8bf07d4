import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import Chip from "@/components/common/Chip";
import IconButton from "@/components/common/IconButton";
import RowText from "@/components/common/RowText";
import SelectionMark from "@/components/common/SelectionMark";
import { useServices } from "@/contexts/ServicesContext";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { summarizeNames } from "@/utils/summarizeNames";

function describeFilters({ districts, types }, t) {
  const typeNames = types.map((type) => t(`common.jobTypes.${type}`));
  const summaries = [districts, typeNames].map(summarizeNames).filter(Boolean);
  return summaries.join("\n") || t("memberships.filter.allJobs");
}

function FilterButton({ city, ...buttonProps }) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const label = t("memberships.filter.actionFor", { city });

  if (isNarrowWindow) {
    return <IconButton variant="filled" icon="options-outline" label={label} {...buttonProps} />;
  }
  return (
    <Chip
      icon="options-outline"
      label={t("memberships.filter.action")}
      aria-label={label}
      {...buttonProps}
    />
  );
}

/** `follow` is undefined for a city that is not followed. Both callbacks receive `city`. */
function ProvinceRow({ city, follow, onToggle, onFilter, disabled }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const filterSummary = follow && describeFilters(follow, t);

  function handlePress() {
    haptics.playSelection();
    onToggle(city);
  }

  return (
    <View className="flex-row items-center gap-2 border-b border-outline">
      <Pressable
        role="checkbox"
        aria-label={city}
        aria-checked={Boolean(follow)}
        accessibilityHint={filterSummary}
        disabled={disabled}
        onPress={handlePress}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <SelectionMark role="checkbox" isSelected={Boolean(follow)} />
        <RowText title={city} subtitle={filterSummary} />
      </Pressable>
      {follow ? (
        <FilterButton city={city} onPress={() => onFilter(city)} disabled={disabled} />
      ) : null}
    </View>
  );
}

export default memo(ProvinceRow);
