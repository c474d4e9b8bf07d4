import { View } from "react-native";

import IconTile from "@/components/common/IconTile";
import RowText from "@/components/common/RowText";

export default function AdBanner({ icon, tone, title, message }) {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <RowText title={title} subtitle={message} />
    </View>
  );
}
