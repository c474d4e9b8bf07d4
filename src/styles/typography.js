/** One family per weight: Android ignores `fontWeight` for fonts loaded at run time. */
export const fontFamilies = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
};

/** Upper bound of the system text scale. */
export const MAX_FONT_SCALE = 2;
