import { View } from "react-native";

import AppText from "@/components/common/AppText";

const MAX_DISPLAYED_COUNT = 99;

/** An unread count. Renders nothing when `count` is zero. */
export default function CountBadge({ count, className = "" }) {
  if (!count) return null;
  return (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-brand px-1.5 ${className}`}
    >
      <AppText variant="badge" color="onBrand" maxFontSizeMultiplier={1.2}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}
