import { View } from "react-native";

import Card from "@/components/common/Card";
import ListRowSkeleton from "@/components/common/ListRowSkeleton";
import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";

const ROW_COUNT = 5;

export default function NotificationListSkeleton() {
  return (
    <SkeletonGroup className="gap-3 pt-4">
      <View className="h-[22px] justify-center">
        <Skeleton className="h-4 w-16" />
      </View>
      <Card variant="list">
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <ListRowSkeleton key={index} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}
