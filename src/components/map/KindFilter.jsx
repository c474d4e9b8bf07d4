import { useTranslation } from "react-i18next";

import Chip from "@/components/common/Chip";
import ChipRow from "@/components/common/ChipRow";
import { VENUE_KINDS } from "@/generated/enums";
import { VENUE_KIND_ICONS } from "@/styles/mapAppearance";

/** `value` is a venue kind, or null for all kinds. */
export default function KindFilter({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <ChipRow role="radiogroup" aria-label={t("map.filters.label")}>
      {[null, ...VENUE_KINDS].map((kind) => (
        <Chip
          key={String(kind)}
          role="radio"
          label={t(`map.filters.${kind ?? "all"}`)}
          icon={VENUE_KIND_ICONS[kind]}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipRow>
  );
}
