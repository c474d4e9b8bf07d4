import { fontFamilies } from "@/styles/typography";

/** The argument of expo-font's `useFonts`. */
export const fontAssets = {
  [fontFamilies.regular]: require("../../assets/fonts/Inter-Regular.ttf"),
  [fontFamilies.medium]: require("../../assets/fonts/Inter-Medium.ttf"),
  [fontFamilies.semibold]: require("../../assets/fonts/Inter-SemiBold.ttf"),
  [fontFamilies.bold]: require("../../assets/fonts/Inter-Bold.ttf"),
};
