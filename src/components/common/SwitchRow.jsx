import { Pressable, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import IconTile from "@/components/common/IconTile";
import RowText from "@/components/common/RowText";
import { useServices } from "@/contexts/ServicesContext";
import { shadows } from "@/styles/shadows";

const THUMB_OFFSET = 20;
const THUMB_DURATION_MS = 150;

/** A row that is one switch: its whole width is the touch target. */
export default function SwitchRow({
  title,
  subtitle,
  icon,
  value,
  onChange,
  disabled = false,
  className = "",
}) {
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));

  function handlePress() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      disabled={disabled}
      onPress={handlePress}
      className={`flex-row items-center gap-3 py-3 active:opacity-70 ${className}`}
    >
      {icon ? <IconTile icon={icon} /> : null}
      <RowText title={title} subtitle={subtitle} />
      <View
        className={`w-[50px] items-start rounded-full p-[3px] ${value ? "bg-success" : "bg-outline-strong"} ${disabled ? "opacity-40" : ""}`}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-on-brand" style={shadows.raised} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
