import { View } from "react-native";

import Card from "@/components/common/Card";
import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";

function CardSkeleton() {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center justify-between">
        <Skeleton className="h-6 w-20" />
        <Skeleton className="h-3.5 w-16" />
      </View>
      <Skeleton className="h-3.5 w-4/5" />
      <Skeleton className="h-3.5 w-3/5" />
      <Skeleton className="h-3.5 w-2/5" />
    </Card>
  );
}

function RowSkeleton() {
  return (
    <View className="flex-row items-center gap-3 pt-3">
      <Skeleton className="h-11 w-11" />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-3.5 w-1/2" />
        <Skeleton className="h-3 w-4/5" />
      </View>
    </View>
  );
}

const VARIANTS = { card: CardSkeleton, row: RowSkeleton };

export default function SkeletonList({ variant = "card", count = 3, className = "" }) {
  const ItemSkeleton = VARIANTS[variant];

  return (
    <SkeletonGroup className={`gap-3 ${className}`}>
      {Array.from({ length: count }, (_, index) => (
        <ItemSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}
