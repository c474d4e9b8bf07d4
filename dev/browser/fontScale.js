import { Dimensions } from "react-native";

/** Returns the factor by which the page's `text-size-adjust` enlarges text. */
function readFontScale() {
  return parseFloat(document.body.style.textSizeAdjust || "100%") / 100;
}

/**
 * Makes `useWindowDimensions` report enlarged text as a phone does; react-native-web always reports
 * a `fontScale` of 1. Call it before the first render, so that its listener runs before the app's.
 */
export function reportFontScale() {
  Dimensions.addEventListener("change", ({ window: dimensions }) => {
    dimensions.fontScale = readFontScale();
  });
}
