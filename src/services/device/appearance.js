import { Appearance } from "react-native";

export const appearance = {
  /**
   * Sets the colours of the views that the system draws, such as dialogs and pickers.
   *
   * @param {"system" | "light" | "dark"} theme
   */
  setTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
};
