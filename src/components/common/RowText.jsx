import { View } from "react-native";

import AppText from "@/components/common/AppText";

/** The title and subtitle column of a row. */
export default function RowText({ title, subtitle, color }) {
  return (
    <View className="flex-1">
      <AppText weight="medium" color={color}>
        {title}
      </AppText>
      {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
    </View>
  );
}
