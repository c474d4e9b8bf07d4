import { Children } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/common/AppText";
import ButtonRow from "@/components/common/ButtonRow";
import { GAP } from "@/styles/spacing";

/** The buttons of a screen, pinned above the bottom safe area. A single button fills the width. */
export default function ActionFooter({ caption, footnote, children }) {
  const insets = useSafeAreaInsets();
  const hasSeveralButtons = Children.toArray(children).length > 1;

  return (
    <View
      className="gap-2 border-t border-outline bg-surface px-4 pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, GAP) }}
    >
      {caption ? (
        <AppText variant="caption" className="text-center">
          {caption}
        </AppText>
      ) : null}
      {hasSeveralButtons ? <ButtonRow>{children}</ButtonRow> : children}
      {footnote}
    </View>
  );
}
