import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";

/** @param {{ items: { value: string | number, label: string, icon?: string }[] }} props */
export default function StatisticsRow({ items, className = "" }) {
  return (
    <View className={`flex-row gap-0.5 ${className}`}>
      {items.map(({ value, label, icon }) => (
        <View key={label} accessible className="flex-1 items-center gap-0.5">
          <View className="flex-row items-center gap-1">
            {icon ? <Icon name={icon} size={18} color="rating" /> : null}
            <AppText variant="title" className="shrink text-center">
              {value}
            </AppText>
          </View>
          <AppText variant="caption" className="text-center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
