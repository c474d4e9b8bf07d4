const sharedColors = {
  navigationBar: "#181818",
  onNavigationBar: "#FFFFFF",
  onNavigationBarMuted: "#A3A9B3",
  brand: "#B3202C",
  onBrand: "#FFFFFF",
  position: "#2F7BF0",
  verified: "#3F82D9",
  scrim: "#00000099",
};

/** Colour tokens by colour scheme. Tailwind classes and `useTheme()` both read this table. */
export const palettes = {
  light: {
    ...sharedColors,
    background: "#F2F2F2",
    surface: "#FFFFFF",
    surfaceMuted: "#F2F2F2",
    outline: "#E7E7E7",
    outlineStrong: "#CFD1D5",
    foreground: "#181818",
    foregroundMuted: "#5F6672",
    onForeground: "#FFFFFF",
    accent: "#B3202C",
    accentSubtle: "#FBEAEC",
    success: "#17694A",
    successSubtle: "#E3F3EC",
    successOnForeground: "#6FD3A6",
    warning: "#845400",
    warningSubtle: "#FDF1D7",
    info: "#27548F",
    infoSubtle: "#E9F0F8",
    rating: "#C98A0B",
  },
  dark: {
    ...sharedColors,
    background: "#0E0E0F",
    surface: "#1D1D1F",
    surfaceMuted: "#2A2A2D",
    outline: "#303034",
    outlineStrong: "#4A4A50",
    foreground: "#F2F2F2",
    foregroundMuted: "#A3A9B3",
    onForeground: "#181818",
    accent: "#FF8D94",
    accentSubtle: "#3D1A1E",
    success: "#6FD3A6",
    successSubtle: "#143126",
    successOnForeground: "#17694A",
    warning: "#F0C064",
    warningSubtle: "#382B10",
    info: "#9CC1F5",
    infoSubtle: "#18283F",
    rating: "#F0B63C",
  },
};

/** Token overrides for content on the navigation bar, which is dark in both colour schemes. */
export const navigationBarColors = {
  surface: sharedColors.navigationBar,
  surfaceMuted: "#2C2C2E",
  outline: palettes.dark.outline,
  outlineStrong: palettes.dark.outlineStrong,
  foreground: sharedColors.onNavigationBar,
  foregroundMuted: sharedColors.onNavigationBarMuted,
  onForeground: sharedColors.navigationBar,
  rating: palettes.dark.rating,
};

/** Converts a token such as `surfaceMuted` to its Tailwind colour name, `surface-muted`. */
export function getColorName(token) {
  return token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

/** Returns the CSS variable that holds `token`. */
export function getColorVariable(token) {
  return `--color-${getColorName(token)}`;
}
