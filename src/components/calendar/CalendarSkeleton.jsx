import { View } from "react-native";

import Card from "@/components/common/Card";
import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";

export default function CalendarSkeleton({ rowCount }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <View className="gap-2.5">
            <Skeleton className="h-3.5 w-11" />
            <Skeleton className="h-3 w-9" />
          </View>
          <Skeleton className="h-10 w-[3px]" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-3.5 w-4/5" />
            <Skeleton className="h-3 w-3/5" />
          </View>
          <Skeleton className="h-6 w-14" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
