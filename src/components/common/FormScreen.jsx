import { useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Screen from "@/components/common/Screen";
import { getKeyboardOverlap, GUTTER } from "@/styles/spacing";

/** Space under the caret for the rest of the focused field and its error or first suggestion. */
const FOCUSED_FIELD_MARGIN = 104;

/** A form whose focused field and `footer` stay above the keyboard. */
export default function FormScreen({ appBar, footer, scrollViewRef, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardOverlap = getKeyboardOverlap(insets);
  const paddingBottom = GUTTER + (footer ? 0 : insets.bottom);

  return (
    <Screen variant="surface">
      {appBar}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        style={{ flex: 1 }}
        contentContainerStyle={{
          flexGrow: 1,
          gap: GUTTER,
          paddingHorizontal: GUTTER,
          paddingTop: GUTTER,
          paddingBottom,
        }}
        bottomOffset={Math.max(footerHeight - keyboardOverlap, 0) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</View>
      </KeyboardStickyView>
    </Screen>
  );
}
