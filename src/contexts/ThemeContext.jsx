import { vars } from "nativewind";
import { createContext, useContext, useMemo } from "react";
import { useColorScheme, View } from "react-native";

import { getColorVariable, palettes } from "@/styles/palette";

const ThemeContext = createContext({ colorScheme: "light", colors: palettes.light });

/** @returns {{ colorScheme: "light" | "dark", colors: typeof palettes.light }} */
export function useTheme() {
  return useContext(ThemeContext);
}

function createColorVariables(colors) {
  const entries = Object.entries(colors).map(([token, value]) => [getColorVariable(token), value]);
  return vars(Object.fromEntries(entries));
}

/** A View that provides `colors` to its descendants, for both `useTheme()` and Tailwind classes. */
export function ThemeScope({ colorScheme, colors, className, children }) {
  const theme = useMemo(() => ({ colorScheme, colors }), [colorScheme, colors]);
  const colorVariables = useMemo(() => createColorVariables(colors), [colors]);

  return (
    <ThemeContext value={theme}>
      <View className={className} style={colorVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}

/** @param {{ preference: "system" | "light" | "dark", children: React.ReactNode }} props */
export function ThemeProvider({ preference = "system", children }) {
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorScheme = preference === "system" ? systemColorScheme : preference;

  return (
    <ThemeScope
      colorScheme={colorScheme}
      colors={palettes[colorScheme]}
      className="flex-1 bg-background"
    >
      {children}
    </ThemeScope>
  );
}
