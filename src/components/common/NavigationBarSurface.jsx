import { useMemo } from "react";

import { ThemeScope, useTheme } from "@/contexts/ThemeContext";
import { navigationBarColors } from "@/styles/palette";

/** A near-black surface that remaps the colour tokens, so any component is legible on it. */
export default function NavigationBarSurface({ className = "", children }) {
  const { colorScheme, colors } = useTheme();
  const scopeColors = useMemo(() => ({ ...colors, ...navigationBarColors }), [colors]);

  return (
    <ThemeScope
      colorScheme={colorScheme}
      colors={scopeColors}
      className={`bg-navigation-bar ${className}`}
    >
      {children}
    </ThemeScope>
  );
}
