import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import { useServices } from "@/contexts/ServicesContext";

export default function SegmentedControl({ options, value, onChange, label, className = "" }) {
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
            className="min-h-11 shrink grow p-[3px] active:opacity-70"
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
