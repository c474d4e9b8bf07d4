import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import OptionRow from "@/components/common/OptionRow";
import SearchField from "@/components/common/SearchField";
import Sheet from "@/components/common/Sheet";
import { matchesSearch } from "@/utils/turkishText";

const MAX_UNSEARCHABLE_OPTION_COUNT = 12;

/** A single-choice sheet that closes on selection. A long list gets a search field. */
export default function OptionSheet({ isVisible, onClose, title, options, value, onChange }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");

  if (!isVisible) return null;

  const isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT;
  const matchingOptions = options.filter((option) => matchesSearch(option.label, query));

  function handleClose() {
    setQuery("");
    onClose();
  }

  function handleSelect(optionValue) {
    handleClose();
    onChange(optionValue);
  }

  return (
    <Sheet
      isVisible
      onClose={handleClose}
      title={title}
      isFullHeight={isSearchable}
      header={
        isSearchable ? (
          <SearchField value={query} onChange={setQuery} placeholder={t("common.search")} />
        ) : null
      }
    >
      {matchingOptions.length > 0 ? (
        <View role="radiogroup">
          {matchingOptions.map(({ value: optionValue, ...rowProps }) => (
            <OptionRow
              key={String(optionValue)}
              isSelected={optionValue === value}
              onPress={() => handleSelect(optionValue)}
              {...rowProps}
            />
          ))}
        </View>
      ) : (
        <AppText color="foregroundMuted" className="py-8 text-center">
          {t("common.noMatches")}
        </AppText>
      )}
    </Sheet>
  );
}
