import { Children } from "react";
import { useWindowDimensions, View } from "react-native";

const MIN_SIDE_BY_SIDE_WIDTH = 340;

/** Lays fields out side by side, and stacks them on a narrow screen or with large text. */
export default function FieldRow({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <View className={isSideBySide ? "flex-row gap-3" : "gap-4"}>
      {Children.map(children, (field) => (
        <View className={isSideBySide ? "flex-1" : ""}>{field}</View>
      ))}
    </View>
  );
}
