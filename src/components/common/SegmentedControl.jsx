import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import { useServices } from "@/contexts/ServicesContext";

// Yoga widens a row to all the available space if any of its children can grow.
const VARIANTS = { full: "grow", compact: "grow-0" };

/** Fills its container, or with the `compact` variant is only as wide as its labels. */
export default function SegmentedControl({
  options,
  value,
  onChange,
  label,
  variant = "full",
  className = "",
}) {
  const { haptics } = useServices();

  function handleSelect(optionValue) {
    haptics.playSelection();
    onChange(optionValue);
  }

  return (
    <View
      role="tablist"
      aria-label={label}
      className={`flex-row rounded-full bg-surface-muted ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handleSelect(option.value)}
            className={`min-h-11 shrink p-[3px] active:opacity-70 ${VARIANTS[variant]}`}
          >
            <View
              className={`grow justify-center rounded-full px-4 py-1 ${isSelected ? "bg-foreground" : "bg-surface-muted"}`}
            >
              <AppText
                variant="control"
                color={isSelected ? "onForeground" : "foregroundMuted"}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
