import { useTranslation } from "react-i18next";

import Chip from "@/components/common/Chip";
import ChipRow from "@/components/common/ChipRow";
import { JOB_RELATIONS } from "@/generated/enums";

/** The filter chips of My jobs. An undefined `relation` selects all jobs. */
export default function RelationFilterBar({ relation, onChange }) {
  const { t } = useTranslation();

  return (
    <ChipRow role="radiogroup" aria-label={t("jobs.list.segments.mine")} className="py-2">
      {[undefined, ...JOB_RELATIONS].map((value) => (
        <Chip
          key={value ?? "all"}
          role="radio"
          label={t(`jobs.mine.filters.${value ?? "all"}`)}
          isSelected={value === relation}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
