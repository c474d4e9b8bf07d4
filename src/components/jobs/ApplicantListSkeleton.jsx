import { View } from "react-native";

import Card from "@/components/common/Card";
import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";

const MAX_CARD_COUNT = 3;

export default function ApplicantListSkeleton({ applicantCount }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: Math.min(applicantCount, MAX_CARD_COUNT) }, (_, index) => (
        <Card key={index} className="gap-3.5">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-11 w-11" />
            <View className="flex-1 gap-2.5">
              <Skeleton className="h-3.5 w-1/2" />
              <Skeleton className="h-3 w-2/5" />
            </View>
          </View>
          <Skeleton className="h-3.5 w-4/5" />
          <View className="flex-row gap-2">
            <Skeleton className="h-11 flex-1" />
            <Skeleton className="h-11 flex-1" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
