import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { useServices } from "@/contexts/ServicesContext";

/** A 36-point pill inside a 44-point touch target. `onClear` adds a separate clear button. */
export default function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  onClear,
  disabled = false,
  role = "button",
  className = "",
  ...pressableProps
}) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const color = isSelected ? "onForeground" : "foreground";
  const fillClassName = isSelected
    ? "border-foreground bg-foreground"
    : "border-outline bg-surface";

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <View className={`max-w-full flex-row ${disabled ? "opacity-40" : ""} ${className}`}>
      <View className={`absolute inset-x-0 inset-y-1 rounded-full border ${fillClassName}`} />
      <Pressable
        role={role}
        aria-label={label}
        aria-checked={role === "button" ? undefined : isSelected}
        disabled={disabled}
        onPress={handlePress}
        className={`min-h-11 min-w-11 shrink flex-row items-center justify-center gap-1.5 py-2.5 pl-3.5 active:opacity-60 ${onClear ? "" : "pr-3.5"}`}
        {...pressableProps}
      >
        {icon ? <Icon name={icon} size={15} color={color} /> : null}
        <AppText
          variant="control"
          weight="medium"
          color={color}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </AppText>
        {trailingIcon && !onClear ? <Icon name={trailingIcon} size={14} color={color} /> : null}
      </Pressable>
      {onClear ? (
        <Pressable
          role="button"
          aria-label={t("common.actions.clear", { label })}
          disabled={disabled}
          onPress={() => onClear()}
          className="-ml-2 w-11 items-center justify-center active:opacity-60"
        >
          <Icon name="close" size={16} color={color} />
        </Pressable>
      ) : null}
    </View>
  );
}
