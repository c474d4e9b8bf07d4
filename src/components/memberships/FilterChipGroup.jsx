import { View } from "react-native";

import Chip from "@/components/common/Chip";
import ChipRow from "@/components/common/ChipRow";
import SectionHeader from "@/components/common/SectionHeader";

/** A multi-select in which an empty `values` means every option. */
export default function FilterChipGroup({ title, allLabel, options, values, onChange }) {
  function toggleValue(toggledValue) {
    const isSelected = (value) =>
      value === toggledValue ? !values.includes(value) : values.includes(value);
    onChange(options.map((option) => option.value).filter(isSelected));
  }

  return (
    <View className="gap-1">
      <SectionHeader title={title} />
      <ChipRow isWrapping>
        <Chip
          role="checkbox"
          label={allLabel}
          isSelected={values.length === 0}
          onPress={() => onChange([])}
        />
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="checkbox"
            label={label}
            isSelected={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
