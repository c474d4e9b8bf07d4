import { Pressable } from "react-native";

import IconTile from "@/components/common/IconTile";
import RowText from "@/components/common/RowText";
import SelectionMark from "@/components/common/SelectionMark";
import { useServices } from "@/contexts/ServicesContext";

export default function OptionRow({
  label,
  description,
  icon,
  tone,
  isSelected,
  onPress,
  role = "radio",
  disabled = false,
  className = "",
}) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      disabled={disabled}
      onPress={handlePress}
      className={`min-h-12 flex-row items-center gap-3 py-2.5 active:opacity-60 ${disabled ? "opacity-40" : ""} ${className}`}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : null}
      <RowText title={label} subtitle={description} />
      <SelectionMark isSelected={isSelected} role={role} />
    </Pressable>
  );
}
