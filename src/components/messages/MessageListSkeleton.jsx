import { View } from "react-native";

import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";

export default function MessageListSkeleton({ className = "" }) {
  return (
    <View className={`grow justify-end ${className}`}>
      <SkeletonGroup className="gap-2 px-4 pb-2">
        <Skeleton className="h-11 w-1/2" />
        <Skeleton className="h-11 w-2/3 self-end" />
        <Skeleton className="h-11 w-3/4" />
        <Skeleton className="h-11 w-2/5 self-end" />
      </SkeletonGroup>
    </View>
  );
}
