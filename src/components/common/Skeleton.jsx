import { View } from "react-native";

/** One placeholder shape, sized by `className`. Render it inside a SkeletonGroup. */
export default function Skeleton({ className = "h-4 w-1/2" }) {
  return <View className={`rounded-full bg-outline ${className}`} />;
}
