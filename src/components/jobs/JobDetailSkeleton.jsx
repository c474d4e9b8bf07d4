import { View } from "react-native";

import Card from "@/components/common/Card";
import ListRowSkeleton from "@/components/common/ListRowSkeleton";
import NavigationBarSurface from "@/components/common/NavigationBarSurface";
import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";

function HeadlineSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-6 w-36" />
      <Skeleton className="h-[18px] w-3/5" />
      <Skeleton className="h-[18px] w-2/5" />
    </View>
  );
}

export default function JobDetailSkeleton() {
  const isHeadlinePinned = !useIsShortWindow();

  return (
    <>
      {isHeadlinePinned && (
        <NavigationBarSurface className="px-4 pb-4">
          <HeadlineSkeleton />
        </NavigationBarSurface>
      )}
      <SkeletonGroup className="gap-3 px-4 pt-3">
        {!isHeadlinePinned && (
          <Card>
            <HeadlineSkeleton />
          </Card>
        )}
        <Card variant="list">
          <ListRowSkeleton />
          <ListRowSkeleton />
        </Card>
        <Card className="gap-3">
          <Skeleton className="h-4 w-1/3" />
          <Skeleton className="h-3.5 w-full" />
          <Skeleton className="h-3.5 w-4/5" />
        </Card>
        <Card variant="list">
          <ListRowSkeleton />
        </Card>
      </SkeletonGroup>
    </>
  );
}
