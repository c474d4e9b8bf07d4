import { Text } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";
import { fontFamilies, MAX_FONT_SCALE } from "@/styles/typography";

// Text that is already large scales less, as it does in the system text styles.
const VARIANTS = {
  display: { className: "text-display tracking-[-0.5px]", weight: "bold", maxFontScale: 1.3 },
  title: { className: "text-title tracking-[-0.2px]", weight: "bold", maxFontScale: 1.5 },
  heading: { className: "text-heading", weight: "semibold" },
  body: { className: "text-body", weight: "regular" },
  control: { className: "text-control", weight: "semibold" },
  label: { className: "text-caption", weight: "semibold" },
  caption: { className: "text-caption", weight: "regular", color: "foregroundMuted" },
  badge: { className: "text-badge", weight: "semibold" },
};

/** All text of the app. `color` is a palette token and `weight` a key of `fontFamilies`. */
export default function AppText({
  variant = "body",
  color,
  weight,
  className = "",
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const defaults = VARIANTS[variant];
  const textStyle = {
    color: colors[color ?? defaults.color ?? "foreground"],
    fontFamily: fontFamilies[weight ?? defaults.weight],
  };

  return (
    <Text
      className={`${defaults.className} ${className}`}
      style={[textStyle, style]}
      maxFontSizeMultiplier={defaults.maxFontScale ?? MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
