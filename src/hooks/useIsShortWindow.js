import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 640;

/** Whether the window has little height for its text size: a small phone, or large text. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();

  return height / fontScale < MIN_REGULAR_HEIGHT;
}
