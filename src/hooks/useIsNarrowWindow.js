import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 350;

/** Returns whether a small phone or large text leaves no room for a label beside an icon. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < MIN_REGULAR_WIDTH;
}
