import { View } from "react-native";

import Card from "@/components/common/Card";
import Skeleton from "@/components/common/Skeleton";
import SkeletonGroup from "@/components/common/SkeletonGroup";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { TERM_MONTHS } from "@/services/billing/productCatalog";

export default function TermPickerSkeleton() {
  const widthClassName = useIsNarrowWindow() ? "w-full" : "grow basis-2/5";

  return (
    <SkeletonGroup>
      <Skeleton className="mt-0.5 h-4 w-1/3" />
      <View className="flex-row flex-wrap gap-2">
        {TERM_MONTHS.map((termMonths) => (
          <Card key={termMonths} className={`gap-2.5 ${widthClassName}`}>
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="h-5 w-2/3" />
            <Skeleton className="h-3 w-3/4" />
          </Card>
        ))}
      </View>
    </SkeletonGroup>
  );
}
