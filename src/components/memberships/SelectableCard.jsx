import { Pressable } from "react-native";

import { useServices } from "@/contexts/ServicesContext";

/** A card that acts as a radio button. `label` is its accessible name. */
export default function SelectableCard({
  label,
  isSelected,
  onPress,
  disabled,
  className = "",
  children,
}) {
  const { haptics } = useServices();
  const borderClassName = isSelected ? "border-foreground" : "border-surface";

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={handlePress}
      className={`rounded-card border-2 bg-surface px-3.5 py-3 active:opacity-70 ${borderClassName} ${className}`}
    >
      {children}
    </Pressable>
  );
}
