import { View } from "react-native";

import Skeleton from "@/components/common/Skeleton";

/** The placeholder of a ListRow with an icon tile. Render it inside a SkeletonGroup. */
export default function ListRowSkeleton() {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="h-10 w-10 rounded-xl bg-outline" />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-3.5 w-3/4" />
        <Skeleton className="h-3 w-2/5" />
      </View>
    </View>
  );
}
