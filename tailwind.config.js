import nativewindPreset from "nativewind/preset";

import { getColorName, getColorVariable, palettes } from "./src/styles/palette";
import { fontFamilies } from "./src/styles/typography";

const tokenColors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [
    getColorName(token),
    `var(${getColorVariable(token)})`,
  ]),
);

/** @type {import("tailwindcss").Config} */
export default {
  content: { relative: true, files: ["./src/**/*.{js,jsx}", "./dev/**/*.jsx"] },
  presets: [nativewindPreset],
  // `font-semibold` selects a font family instead of a numeric weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...tokenColors,
      // Tailwind's base styles take the colour of an empty input from this entry.
      gray: { 400: tokenColors["foreground-muted"] },
    },
    fontFamily: fontFamilies,
    fontSize: {
      display: ["28px", "34px"],
      title: ["20px", "26px"],
      heading: ["16px", "22px"],
      body: ["15px", "21px"],
      control: ["14px", "20px"],
      caption: ["13px", "18px"],
      badge: ["12px", "18px"],
      // A line height misaligns the text of a single-line TextInput on iOS.
      input: "15px",
    },
    extend: {
      borderRadius: { field: "14px", card: "16px", sheet: "28px" },
    },
  },
};
