import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import { useServices } from "@/contexts/ServicesContext";

// Yoga widens a row to all the available space if any of its children can grow.
const VARIANTS = {
  full: { segmentClassName: "flex-1", labelClassName: "px-2" },
  compact: { segmentClassName: "shrink", labelClassName: "px-4" },
};

/** Equal segments that fill their container. The `compact` variant is as wide as its labels. */
export default function SegmentedControl({ options, value, onChange, label, variant = "full" }) {
  const { haptics } = useServices();
  const { segmentClassName, labelClassName } = VARIANTS[variant];

  function handleSelect(optionValue) {
    haptics.playSelection();
    onChange(optionValue);
  }

  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-full bg-surface-muted">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handleSelect(option.value)}
            className={`min-h-11 p-[3px] active:opacity-70 ${segmentClassName}`}
          >
            <View
              className={`grow justify-center rounded-full py-1 ${labelClassName} ${isSelected ? "bg-foreground" : "bg-surface-muted"}`}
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
