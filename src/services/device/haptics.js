import { impactAsync, ImpactFeedbackStyle, selectionAsync } from "expo-haptics";

export const haptics = {
  playImpact: () => impactAsync(ImpactFeedbackStyle.Light),
  playSelection: () => selectionAsync(),
};
