import { View } from "react-native";

import AppText from "@/components/common/AppText";

/** The title and subtitle column of a row. */
export default function RowText({ title, subtitle, color, numberOfLines }) {
  return (
    <View className="flex-1">
      <AppText weight="medium" color={color} numberOfLines={numberOfLines}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" numberOfLines={numberOfLines}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
