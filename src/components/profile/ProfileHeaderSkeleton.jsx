import { View } from "react-native";

import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";

/** The placeholder of ProfileIdentity and ProfileStatistics. */
export default function ProfileHeaderSkeleton() {
  return (
    <SkeletonGroup className="gap-5 py-1">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-16 w-16" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-5 w-3/5" />
          <Skeleton className="h-3 w-2/5" />
        </View>
      </View>
      <View className="flex-row justify-around">
        <Skeleton className="h-9 w-16" />
        <Skeleton className="h-9 w-16" />
        <Skeleton className="h-9 w-16" />
      </View>
    </SkeletonGroup>
  );
}
