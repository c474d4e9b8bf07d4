import { Pressable } from "react-native";

import AppText from "@/components/common/AppText";

const LABEL_STYLE = { fontSize: 9, lineHeight: 11 };

/** A tab on the right edge. It is narrower than the screens' gutter, so it covers no control. */
export default function PanelHandle({ onPress }) {
  return (
    <Pressable
      role="button"
      aria-label="Developer panel"
      testID="developer-panel-handle"
      onPress={onPress}
      className="absolute right-0 top-1/2 h-16 w-[15px] items-center justify-center rounded-l-lg bg-info active:opacity-70"
    >
      <AppText weight="bold" color="onForeground" allowFontScaling={false} style={LABEL_STYLE}>
        {"D\nE\nV"}
      </AppText>
    </Pressable>
  );
}
