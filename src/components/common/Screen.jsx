import { View } from "react-native";

const VARIANTS = { background: "bg-background", surface: "bg-surface" };

export default function Screen({ variant = "background", children }) {
  return <View className={`flex-1 ${VARIANTS[variant]}`}>{children}</View>;
}
