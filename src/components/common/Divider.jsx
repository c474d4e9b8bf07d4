import { View } from "react-native";

export default function Divider({ className = "" }) {
  return <View className={`h-px bg-outline ${className}`} />;
}
