import { useRef } from "react";
import { KeyboardController } from "react-native-keyboard-controller";

import { GUTTER } from "@/styles/spacing";

/**
 * Scrolls a FormScreen to a field. `trackFields(...names)` returns the `onLayout` handler of the
 * direct child of the form that holds those fields.
 */
export function useFieldScroll() {
  const scrollViewRef = useRef(null);
  const offsetsByName = useRef({});

  function trackFields(...names) {
    return ({ nativeEvent }) => {
      for (const name of names) offsetsByName.current[name] = nativeEvent.layout.y;
    };
  }

  async function scrollToFirstField(names) {
    // The form restores its scroll position while the keyboard closes.
    await KeyboardController.dismiss();
    const offset = Math.min(...names.map((name) => offsetsByName.current[name] ?? 0));
    scrollViewRef.current?.scrollTo({ y: Math.max(offset - GUTTER, 0) });
  }

  return { scrollViewRef, trackFields, scrollToFirstField };
}
