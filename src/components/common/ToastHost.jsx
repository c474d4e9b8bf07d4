import { Pressable, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { shadows } from "@/styles/shadows";

// A success toast is narrow, so that the app bar's back button stays reachable after a save.
const TOAST_TYPES = {
  success: { icon: "checkmark-circle", color: "success", widthClassName: "max-w-[72%]" },
  error: { icon: "alert-circle", color: "accent", widthClassName: "max-w-[92%]" },
  info: { icon: "information-circle", color: "info", widthClassName: "max-w-[92%]" },
};
const TOP_MARGIN = 6;
const INSTANT_ANIMATION = { type: "timing", duration: 0 };

function renderToast({ type, isVisible, text1, text2, onPress }) {
  const { icon, color, widthClassName } = TOAST_TYPES[type];

  if (!text1) return null;
  return (
    <Pressable
      role="alert"
      aria-hidden={!isVisible}
      tabIndex={-1}
      onPress={onPress}
      className={`min-h-11 flex-row items-center gap-2.5 rounded-[22px] border border-outline-strong bg-surface py-2.5 pl-3 pr-4 ${widthClassName}`}
      style={shadows.floating}
    >
      <Icon name={icon} size={22} color={color} />
      <View className="shrink">
        <AppText variant="control">{text1}</AppText>
        {text2 ? (
          <AppText variant="caption" numberOfLines={2}>
            {text2}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}

const TOAST_CONFIG = { success: renderToast, error: renderToast, info: renderToast };

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + TOP_MARGIN}
      animationConfig={isMotionReduced ? INSTANT_ANIMATION : undefined}
    />
  );
}
