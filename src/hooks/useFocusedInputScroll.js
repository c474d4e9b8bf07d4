import { useEffect, useRef } from "react";
import { TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";

/** Space above the input for its label. */
const LABEL_MARGIN = 32;

/**
 * Returns a ref for a ScrollView that the keyboard shrinks. Once the keyboard is open, the view
 * scrolls to the focused input.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    // On Android, React Native's own event precedes the animation that shrinks the view.
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () => {
      const scrollView = scrollViewRef.current;
      const input = TextInput.State.currentlyFocusedInput();
      if (!scrollView || !input) return;

      input.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
        scrollView.scrollTo({ y: Math.max(y - LABEL_MARGIN, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return scrollViewRef;
}
