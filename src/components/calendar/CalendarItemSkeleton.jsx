import { View } from "react-native";

import Card from "@/components/common/Card";
import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";

function RowSkeleton() {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <Skeleton className="h-10 w-10" />
      <Skeleton className="h-3.5 w-3/5" />
    </View>
  );
}

export default function CalendarItemSkeleton() {
  return (
    <SkeletonGroup>
      <Card variant="list">
        <RowSkeleton />
      </Card>
      <Skeleton className="my-1 h-3.5 w-20" />
      <Card variant="list">
        <RowSkeleton />
        <RowSkeleton />
      </Card>
      <Skeleton className="my-1 h-3.5 w-16" />
      <Skeleton className="h-[52px] w-full" />
    </SkeletonGroup>
  );
}
