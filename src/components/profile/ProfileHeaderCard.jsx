import { View } from "react-native";

import Card from "@/components/common/Card";
import ProfileIdentity from "@/components/profile/ProfileIdentity";
import ProfileStatistics from "@/components/profile/ProfileStatistics";

/** The header of a profile in a short window, where it scrolls instead of filling the app bar. */
export default function ProfileHeaderCard({ user }) {
  return (
    <Card className="gap-2">
      <ProfileIdentity user={user} />
      <View className="-mx-2">
        <ProfileStatistics user={user} />
      </View>
    </Card>
  );
}
