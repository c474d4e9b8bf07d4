import { Children } from "react";
import { View } from "react-native";

import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";

/** Lays fields out side by side, and stacks them on a narrow screen or with large text. */
export default function FieldRow({ children }) {
  const isSideBySide = !useIsNarrowWindow();

  return (
    <View className={isSideBySide ? "flex-row gap-3" : "gap-4"}>
      {Children.map(children, (field) => (
        <View className={isSideBySide ? "flex-1" : ""}>{field}</View>
      ))}
    </View>
  );
}
