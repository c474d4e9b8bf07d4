import { View } from "react-native";

import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";

export default function FormSkeleton({ fieldCount }) {
  return (
    <View className="flex-1 bg-surface">
      <SkeletonGroup className="gap-5 p-4">
        {Array.from({ length: fieldCount }, (_, index) => (
          <View key={index} className="gap-2.5">
            <Skeleton className="h-3 w-1/4" />
            <View className="h-[50px] rounded-field bg-outline" />
          </View>
        ))}
      </SkeletonGroup>
    </View>
  );
}
