import { Pressable, View } from "react-native";

import Icon from "@/components/common/Icon";

const CONTENT_CLASS_NAME = "min-h-11 flex-1 flex-row items-center gap-3 py-3";

/**
 * The frame of ListRow and UserRow. `trailing` is part of the pressable area; `action` holds
 * buttons and stays outside it, because screen readers cannot reach nested controls.
 */
export default function RowLayout({
  label,
  onPress,
  trailing,
  action,
  hasChevron = !trailing && !action,
  className = "",
  children,
}) {
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          className={`${CONTENT_CLASS_NAME} active:opacity-60`}
        >
          {children}
          {trailing}
          {hasChevron ? <Icon name="chevron-forward" size={18} color="foregroundMuted" /> : null}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASS_NAME}>
          {children}
          {trailing}
        </View>
      )}
      {action}
    </View>
  );
}
