import { Pressable } from "react-native";

import CountBadge from "@/components/common/CountBadge";
import Icon from "@/components/common/Icon";
import Spinner from "@/components/common/Spinner";
import { shadows } from "@/styles/shadows";

const VARIANTS = {
  plain: { fillClassName: "bg-transparent", iconSize: 22 },
  filled: { fillClassName: "bg-surface-muted", iconSize: 20 },
  primary: { fillClassName: "bg-foreground", iconSize: 22, iconColor: "onForeground" },
  floating: { fillClassName: "bg-surface", iconSize: 22, style: shadows.raised },
};

/** A round button. `label` is its accessible name. */
export default function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color,
  badgeCount = 0,
  isLoading = false,
  disabled = false,
  className = "",
}) {
  const { fillClassName, iconSize, iconColor = "foreground", style } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${fillClassName} ${disabled ? "opacity-40" : ""} ${className}`}
      style={style}
    >
      {isLoading ? (
        <Spinner color={color ?? iconColor} />
      ) : (
        <Icon name={icon} size={iconSize} color={color ?? iconColor} />
      )}
      <CountBadge count={badgeCount} className="absolute -right-1 -top-1" />
    </Pressable>
  );
}
