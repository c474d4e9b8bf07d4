import { FlashList } from "@shopify/flash-list";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/common/EmptyState";
import ListCell from "@/components/common/ListCell";
import SectionHeader from "@/components/common/SectionHeader";
import ProvinceRow from "@/components/memberships/ProvinceRow";
import { GUTTER } from "@/styles/spacing";

const CONTENT_STYLE = { paddingHorizontal: GUTTER, paddingBottom: GUTTER };
// FlashList would otherwise keep the first visible row in place when the search changes.
const UNANCHORED_POSITION = { disabled: true };

const getRowId = (row) => row.id;
const getRowType = (row) => (row.section ? "section" : "city");

/** Lists the `rows` of `buildProvinceRows`, with the cities of `follows` checked. */
export default function ProvinceList({
  rows,
  follows,
  header,
  onToggle,
  onFilter,
  onClearSearch,
  disabled,
}) {
  const { t } = useTranslation();

  const renderRow = useCallback(
    ({ item: { section, city } }) =>
      section ? (
        <SectionHeader title={t(`memberships.cities.sections.${section}`)} className="pb-1 pt-5" />
      ) : (
        <ProvinceRow
          city={city}
          follow={follows.find((follow) => follow.city === city)}
          onToggle={onToggle}
          onFilter={onFilter}
          disabled={disabled}
        />
      ),
    [follows, onToggle, onFilter, disabled, t],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowId}
      getItemType={getRowType}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          title={t("memberships.cities.noMatchTitle")}
          message={t("memberships.cities.noMatchMessage")}
          actionLabel={t("memberships.cities.clearSearch")}
          onAction={onClearSearch}
        />
      }
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={UNANCHORED_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
