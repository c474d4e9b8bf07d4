import { memo } from "react";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import Divider from "@/components/common/Divider";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import JobTypeTile from "@/components/common/JobTypeTile";
import RowText from "@/components/common/RowText";
import UserName from "@/components/common/UserName";
import PaymentBadge from "@/components/handover/PaymentBadge";
import { useFormatters } from "@/hooks/useFormatters";
import { getFeeTotal } from "@/utils/fees";

function FeeCard({ fee, onPress }) {
  const { formatMoney, formatShortDate } = useFormatters();
  const { job, counterpart } = fee;

  return (
    <Card onPress={() => onPress(fee.assignmentId)} className="gap-3">
      <View className="flex-row gap-3">
        <JobTypeTile type={job.type} />
        <RowText
          title={job.title}
          subtitle={`${formatShortDate(job.startAt)} · ${job.venueName}`}
        />
        <AppText variant="heading" weight="bold">
          {formatMoney(getFeeTotal(fee))}
        </AppText>
      </View>
      <Divider />
      <View className="flex-row items-center gap-2">
        <InitialsAvatar user={counterpart} size="small" />
        <UserName
          user={counterpart}
          variant="label"
          weight="medium"
          numberOfLines={1}
          className="grow"
        />
        <PaymentBadge fee={fee} />
      </View>
    </Card>
  );
}

export default memo(FeeCard);
