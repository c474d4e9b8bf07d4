import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { shadows } from "@/styles/shadows";

const SNAP_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const FLING_DURATION_SECONDS = 0.2;
const DRAG_THRESHOLD = 8;

function findNearestSize(heights, height) {
  const getDistance = (size) => Math.abs(heights[size] - height);
  return Object.keys(heights).sort((first, second) => getDistance(first) - getDistance(second))[0];
}

/**
 * A permanent bottom sheet. Dragging `header` or pressing the handle resizes it.
 *
 * @param {object} props
 * @param {{ collapsed: number, half: number, full: number }} props.heights
 * @param {"collapsed" | "half" | "full"} props.size
 */
export default function MapSheet({ heights, size, onSizeChange, header, children }) {
  const { t } = useTranslation();
  const restingHeight = heights[size];
  const height = useSharedValue(restingHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const isFull = size === "full";

  useEffect(() => {
    height.set(withTiming(restingHeight, SNAP_TIMING));
  }, [height, restingHeight]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) => {
      height.set(clamp(restingHeight - translationY, heights.collapsed, heights.full));
    })
    .onEnd(({ velocityY }) => {
      const nextSize = findNearestSize(heights, height.get() - velocityY * FLING_DURATION_SECONDS);
      height.set(withTiming(heights[nextSize], SNAP_TIMING));
      onSizeChange(nextSize);
    });

  return (
    <Animated.View style={heightStyle}>
      <View className="flex-1 rounded-t-sheet bg-surface" style={shadows.floating}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <Pressable
              role="button"
              aria-label={t(isFull ? "map.sheet.collapse" : "map.sheet.expand")}
              aria-expanded={isFull}
              onPress={() => onSizeChange(size === "half" ? "full" : "half")}
              className="-mt-6 h-11 w-24 items-center justify-end self-center pb-1.5 active:opacity-60"
            >
              <View className="h-1 w-9 rounded-full bg-outline-strong" />
            </Pressable>
            {header}
          </View>
        </GestureDetector>
        <View className="flex-1">{children}</View>
      </View>
    </Animated.View>
  );
}
