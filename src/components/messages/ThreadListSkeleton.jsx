import { View } from "react-native";

import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";

const ROW_COUNT = 5;

export default function ThreadListSkeleton() {
  return (
    <SkeletonGroup className="gap-px">
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row gap-3 py-4">
          <Skeleton className="h-11 w-11" />
          <View className="flex-1 gap-2 pt-px">
            <Skeleton className="h-3.5 w-1/2" />
            <Skeleton className="h-3 w-2/5" />
            <Skeleton className="h-3.5 w-4/5" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
