import { View } from "react-native";

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export default function ButtonRow({ children }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
