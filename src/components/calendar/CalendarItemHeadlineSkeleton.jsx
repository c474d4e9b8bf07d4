import { View } from "react-native";

import Skeleton from "@/components/common/Skeleton";

/** Has the height of CalendarItemHeadline, so the content does not move when the item arrives. */
export default function CalendarItemHeadlineSkeleton() {
  return (
    <View className="gap-3">
      <Skeleton className="h-6 w-16" />
      <Skeleton className="h-6 w-44" />
      <Skeleton className="h-[15px] w-3/5" />
    </View>
  );
}
