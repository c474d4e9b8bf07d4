import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import Spinner from "@/components/common/Spinner";
import { useServices } from "@/contexts/ServicesContext";

const VARIANTS = {
  primary: { fillClassName: "bg-foreground", color: "onForeground" },
  secondary: { fillClassName: "bg-surface-muted", color: "foreground" },
  destructive: { fillClassName: "bg-accent-subtle", color: "accent" },
  surface: { fillClassName: "bg-surface", color: "foreground" },
  text: { fillClassName: "bg-transparent", color: "foreground" },
};

const SIZES = {
  large: { sizeClassName: "min-h-[52px] px-4", textVariant: "heading", iconSize: 20 },
  small: { sizeClassName: "min-h-11 px-4", textVariant: "control", iconSize: 16 },
};

/** While `isLoading`, the button keeps its size, shows a spinner and ignores presses. */
export default function PillButton({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isLoading = false,
  disabled = false,
  className = "",
  ...pressableProps
}) {
  const { haptics } = useServices();
  const { fillClassName, color } = VARIANTS[variant];
  const { sizeClassName, textVariant, iconSize } = SIZES[size];

  function handlePress() {
    if (variant === "primary") haptics.playImpact();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={handlePress}
      className={`max-w-full justify-center rounded-full py-2 active:opacity-70 ${fillClassName} ${sizeClassName} ${disabled ? "opacity-40" : ""} ${className}`}
      {...pressableProps}
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 ${isLoading ? "opacity-0" : ""}`}
      >
        {icon ? <Icon name={icon} size={iconSize} color={color} /> : null}
        <AppText variant={textVariant} color={color} className="shrink text-center">
          {label}
        </AppText>
      </View>
      {isLoading ? <Spinner color={color} className="absolute inset-0" /> : null}
    </Pressable>
  );
}
