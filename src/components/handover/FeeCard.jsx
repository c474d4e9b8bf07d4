import { memo } from "react";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import Divider from "@/components/common/Divider";
import Icon from "@/components/common/Icon";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import UserName from "@/components/common/UserName";
import PaymentBadge from "@/components/handover/PaymentBadge";
import { useFormatters } from "@/hooks/useFormatters";
import { getFeeTotal } from "@/utils/fees";

function FeeCard({ fee, onPress }) {
  const { formatMoney, formatShortDate } = useFormatters();
  const { job, counterpart } = fee;

  return (
    <Card onPress={() => onPress(fee.assignmentId)} className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <PaymentBadge fee={fee} />
        <AppText variant="heading" weight="bold">
          {formatMoney(getFeeTotal(fee))}
        </AppText>
      </View>
      <View className="gap-0.5">
        <AppText variant="heading" numberOfLines={2}>
          {job.title}
        </AppText>
        <AppText variant="caption" numberOfLines={1}>
          {`${formatShortDate(job.startAt)} · ${job.venueName}`}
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
        <Icon name="chevron-forward" size={18} color="foregroundMuted" />
      </View>
    </Card>
  );
}

export default memo(FeeCard);
