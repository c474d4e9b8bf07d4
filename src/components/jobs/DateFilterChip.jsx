import { useTranslation } from "react-i18next";

import Chip from "@/components/common/Chip";
import ChipRow from "@/components/common/ChipRow";
import Sheet from "@/components/common/Sheet";
import DateRangeForm from "@/components/jobs/DateRangeForm";
import FilterChip from "@/components/jobs/FilterChip";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFormatters } from "@/hooks/useFormatters";
import { DATE_PRESET_OFFSETS } from "@/utils/jobFilters";

/** The date filter: a preset or a range of days. `dateRange` is null when it is unset. */
export default function DateFilterChip({ dateRange, onChange }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const sheet = useDisclosure();

  function formatDateRange({ preset, firstDay, lastDay }) {
    if (preset) return t(`jobs.filters.datePresets.${preset}`);
    if (firstDay === lastDay) return formatShortDate(firstDay);
    return `${formatShortDate(firstDay)} – ${formatShortDate(lastDay)}`;
  }

  function handleSelect(selectedRange) {
    sheet.close();
    onChange(selectedRange);
  }

  return (
    <>
      <FilterChip
        title={t("jobs.filters.date")}
        valueLabel={dateRange && formatDateRange(dateRange)}
        onPress={sheet.open}
        onClear={() => onChange(null)}
      />
      <Sheet isVisible={sheet.isVisible} onClose={sheet.close} title={t("jobs.filters.date")}>
        <ChipRow isWrapping role="radiogroup" aria-label={t("jobs.filters.date")}>
          {Object.keys(DATE_PRESET_OFFSETS).map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={formatDateRange({ preset })}
              isSelected={preset === dateRange?.preset}
              onPress={() => handleSelect({ preset })}
            />
          ))}
        </ChipRow>
        <DateRangeForm initialRange={dateRange} onSubmit={handleSelect} />
      </Sheet>
    </>
  );
}
