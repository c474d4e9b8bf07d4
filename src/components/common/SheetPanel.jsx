import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import { useFocusedInputScroll } from "@/hooks/useFocusedInputScroll";
import { GAP, GUTTER } from "@/styles/spacing";

const ENTRY_OFFSET = 240;
const TOP_MARGIN = 16;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

function useSheetMotion(onClose) {
  const offset = useSharedValue(ENTRY_OFFSET);
  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) onClose();
      offset.set(withTiming(0, SLIDE_TIMING));
    });

  return { motionStyle, dragGesture };
}

/**
 * The panel of a Sheet: as tall as its content unless `isFullHeight`, and dismissed by dragging
 * its title down. `header` and `footer` stay fixed around the scrolling `children`.
 */
export default function SheetPanel({
  title,
  subtitle,
  header,
  footer,
  isFullHeight = false,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { motionStyle, dragGesture } = useSheetMotion(onClose);
  const scrollViewRef = useFocusedInputScroll();
  const bottomPadding = Math.max(insets.bottom, GUTTER);
  const layoutStyle = {
    flexGrow: isFullHeight ? 1 : 0,
    flexShrink: 1,
    marginTop: insets.top + TOP_MARGIN,
  };

  return (
    <Animated.View style={[layoutStyle, motionStyle]}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="shrink grow rounded-t-sheet bg-surface"
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} className="px-4 pb-0.5 pt-2.5">
            <View className="mb-3.5 h-1 w-9 self-center rounded-full bg-outline-strong" />
            <AppText
              variant="title"
              role="heading"
              aria-level={2}
              numberOfLines={3}
              className="pr-11"
            >
              {title}
            </AppText>
          </View>
        </GestureDetector>
        <IconButton
          icon="close"
          color="foregroundMuted"
          label={t("common.actions.close")}
          onPress={onClose}
          className="absolute right-1.5 top-[18px]"
        />
        {header ? <View className="px-4 pt-2.5">{header}</View> : null}
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            gap: GAP,
            paddingTop: subtitle ? 0 : GAP,
            paddingHorizontal: GUTTER,
            paddingBottom: footer ? GUTTER : bottomPadding,
          }}
        >
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
          {children}
        </ScrollView>
        {footer}
      </View>
    </Animated.View>
  );
}
