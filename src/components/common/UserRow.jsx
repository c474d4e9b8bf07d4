import { View } from "react-native";

import InitialsAvatar from "@/components/common/InitialsAvatar";
import RatingSummary from "@/components/common/RatingSummary";
import RowLayout from "@/components/common/RowLayout";
import UserName from "@/components/common/UserName";

/** A user's avatar, name and rating. The remaining props are those of RowLayout. */
export default function UserRow({ user, detail, ...layoutProps }) {
  return (
    <RowLayout {...layoutProps}>
      <InitialsAvatar user={user} />
      <View className="flex-1">
        <UserName user={user} />
        <RatingSummary user={user} suffix={detail} />
      </View>
    </RowLayout>
  );
}
